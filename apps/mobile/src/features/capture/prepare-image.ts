import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { readBytes, runAndDeleteTemporaryFile, type FileStore } from '../../platform/file-store';
import { flattenToJpeg } from './flatten-to-jpeg';

export interface PreparedImage {
  bytes: Uint8Array;
  base64: string;
  width: number;
  height: number;
}

interface JpegOptions {
  /** In pixels. A smaller image keeps its size. */
  maxLongEdge: number;
  /** From 0 to 1. */
  quality: number;
}

async function saveResizedImage(
  uri: string,
  format: SaveFormat,
  { maxLongEdge, quality }: JpegOptions,
): Promise<ImageResult> {
  // The loader applies the EXIF orientation, and downsamples without decoding the full bitmap.
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxLongEdge, maxHeight: maxLongEdge });
  try {
    const image = await context.renderAsync();
    return await image
      .saveAsync({ format, compress: quality, base64: format === SaveFormat.JPEG })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

/** Converts the temporary image at `uri` to an upright JPEG without metadata. The caller deletes `uri`. */
export async function prepareImage(fileStore: FileStore, uri: string, options: JpegOptions): Promise<PreparedImage> {
  // The manipulator's JPEG encoder turns transparent pixels black, which would hide black text.
  const mayHaveAlpha = /png|webp|gif/.test((await fileStore.openTemporaryFile(uri)).type);
  const format = mayHaveAlpha ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri: resizedUri, base64 = '', width, height } = await saveResizedImage(uri, format, options);
  const bytes = await runAndDeleteTemporaryFile(fileStore, resizedUri, () =>
    readBytes(fileStore.openTemporaryFile(resizedUri)),
  );
  return { width, height, ...(mayHaveAlpha ? flattenToJpeg(bytes, options.quality) : { bytes, base64 }) };
}
