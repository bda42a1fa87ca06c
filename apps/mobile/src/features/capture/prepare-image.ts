import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { readBytes, type FileStore } from '../../platform/file-store';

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

async function saveAsJpeg(uri: string, { maxLongEdge, quality }: JpegOptions): Promise<ImageResult> {
  // The loader applies the EXIF orientation, and downsamples without decoding the full bitmap.
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxLongEdge, maxHeight: maxLongEdge });
  try {
    const image = await context.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}

/** Converts the temporary image at `uri` to an upright JPEG without metadata, and deletes `uri`, also on failure. */
export async function prepareImage(fileStore: FileStore, uri: string, options: JpegOptions): Promise<PreparedImage> {
  const temporaryUris = [uri];
  try {
    const { uri: jpegUri, base64 = '', width, height } = await saveAsJpeg(uri, options);
    temporaryUris.push(jpegUri);
    return { bytes: await readBytes(fileStore.openTemporaryFile(jpegUri)), base64, width, height };
  } finally {
    await Promise.allSettled(temporaryUris.map((temporaryUri) => fileStore.deleteTemporaryFile(temporaryUri)));
  }
}
