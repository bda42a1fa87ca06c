import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS, type ReadImageRequest } from '@translator-scanner/contracts';
import sharp from 'sharp';
import { ApiError } from '../../api-error.ts';

const MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
// Checked before sharp sees the file, so that its SVG, TIFF, GIF and HEIF parsers never receive an upload.
const HEX_SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

/** Returns the image file after checking its encoding, format and size from the header alone. */
export async function parseImageUpload({ mimeType, data }: ReadImageRequest): Promise<Buffer> {
  if (!MIME_TYPES.includes(mimeType.toLowerCase())) {
    throw new ApiError('unsupported_media_type', `"mimeType" must be one of ${MIME_TYPES.join(', ')}`);
  }
  if (/[^\w+/=\r\n-]|=[\w+/-]/.test(data)) {
    throw new ApiError('invalid_image', '"data" must be base64 without a "data:" prefix');
  }
  const file = Buffer.from(data, 'base64');
  if (file.length > MAX_IMAGE_BYTES) {
    throw new ApiError('payload_too_large', `The image has ${file.length} bytes; the limit is ${MAX_IMAGE_BYTES}`);
  }
  if (!HEX_SIGNATURE_PATTERN.test(file.toString('hex', 0, 12))) {
    throw new ApiError('invalid_image', '"data" is not a JPEG, PNG or WebP file');
  }
  const { width, height } = await sharp(file, { failOn: 'truncated', limitInputPixels: false })
    .metadata()
    .catch((cause: unknown) => {
      throw new ApiError('invalid_image', 'The image in "data" has a corrupt header', { cause });
    });
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ApiError(
      'payload_too_large',
      `The image has ${width} × ${height} pixels; the limit is ${MAX_IMAGE_PIXELS}`,
    );
  }
  return file;
}
