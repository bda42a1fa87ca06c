import { MAX_IMAGE_PIXELS } from '@translator-scanner/contracts';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../api-error.ts';

const MAX_DECODED_SIDE_LENGTH = 3200;

/** Interleaved 8-bit red, green and blue. */
export interface RgbImage {
  data: Uint8Array;
  width: number;
  height: number;
}

interface DecodedImage {
  image: RgbImage;
  /** The file's size after EXIF orientation; `image` may be smaller. */
  originalSize: { width: number; height: number };
}

export async function decodeImage(file: Uint8Array): Promise<DecodedImage> {
  try {
    // Some phone cameras write JPEG files that decode correctly but raise warnings.
    const decoder = sharp(file, { autoOrient: true, failOn: 'truncated', limitInputPixels: MAX_IMAGE_PIXELS });
    const { autoOrient } = await decoder.metadata();
    const { data, info } = await decoder
      .resize(MAX_DECODED_SIDE_LENGTH, MAX_DECODED_SIDE_LENGTH, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#ffffff' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { image: { data, width: info.width, height: info.height }, originalSize: autoOrient };
  } catch (cause) {
    throw new ApiError('invalid_image', 'The image in "data" is truncated or corrupt', { cause });
  }
}

export function openImage({ data, width, height }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}
