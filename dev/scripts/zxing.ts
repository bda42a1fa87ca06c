import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import {
  prepareZXingModule,
  readBarcodes,
  writeBarcode,
  type ReaderOptions,
  type ReadResult,
  type WriterOptions,
} from 'zxing-wasm/full';

const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/full/zxing_full.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

/** Decodes a PNG or JPEG image with ZXing, which shares no code with the app's encoders. */
export function decodeBarcodes(image: Uint8Array, options?: ReaderOptions): Promise<ReadResult[]> {
  return readBarcodes(image, options);
}

interface FrameBarcode {
  text: string;
  format: WriterOptions['format'];
  /** The vertical position of the center, as a fraction of the frame height. */
  centerY?: number;
}

/** Returns a square camera frame that shows `barcodes`, encoded by ZXing. */
export async function renderBarcodeFrame(barcodes: FrameBarcode[]): Promise<Buffer> {
  const size = 960;
  const overlays = barcodes.map(async ({ text, format, centerY = 0.5 }) => {
    const { image, error } = await writeBarcode(text, { format, scale: format === 'QRCode' ? 6 : 3 });
    if (!image) throw new Error(error);
    const input = Buffer.from(await image.arrayBuffer());
    const { width, height } = await sharp(input).metadata();
    return { input, left: Math.round((size - width) / 2), top: Math.round(size * centerY - height / 2) };
  });
  return sharp({ create: { width: size, height: size, channels: 3, background: '#C9BBA5' } })
    .composite(await Promise.all(overlays))
    .png()
    .toBuffer();
}
