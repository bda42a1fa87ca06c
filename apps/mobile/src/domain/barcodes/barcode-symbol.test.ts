import * as fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { decodeBarcodes } from '../../../../../dev/scripts/zxing.ts';
import { parseBarcodeContent } from './barcode-content';
import { computeBarcodeImageLayout } from './barcode-image-layout';

const ZXING_FORMATS = {
  code128: 'Code128',
  code39: 'Code39Std',
  ean13: 'EAN13',
  ean8: 'EAN8',
  upca: 'UPCA',
  qr: 'QRCode',
};
const createTextArbitrary = (characters, minLength, maxLength = minLength) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength, maxLength, size: 'max' });
const DIGITS = '0123456789';
const ASCII = Array.from({ length: 128 }, (_value, code) => String.fromCharCode(code));
const TEXT_ARBITRARIES = {
  ean13: createTextArbitrary(DIGITS, 12),
  ean8: createTextArbitrary(DIGITS, 7),
  upca: createTextArbitrary(DIGITS, 11),
  code39: createTextArbitrary(`${DIGITS}ABCDEFGHIJKLMNOPQRSTUVWXYZ -.$/+%`, 1, 43),
  code128: fc.oneof(createTextArbitrary(ASCII, 1, 80), createTextArbitrary(`${DIGITS}${DIGITS}Aa\t`, 1, 80)),
  qr: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 60, size: 'max' }),
};

async function expectRoundTrip(format, text) {
  const { barcode } = parseBarcodeContent(format, text);
  const { width, height, path, pathOffsetY, pathScaleY } = computeBarcodeImageLayout(barcode);
  const svg = `<svg width="${width * 2}" height="${height * 2}" viewBox="0 0 ${width} ${height}">
    <path transform="translate(0 ${pathOffsetY}) scale(1 ${pathScaleY})" d="${path}"/></svg>`;
  const png = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).png({ compressionLevel: 1 }).toBuffer();
  const [result] = await decodeBarcodes(png, { formats: [ZXING_FORMATS[format]], maxNumberOfSymbols: 1 });
  // ZXing reports a UPC-A in its 13-digit form.
  expect(Buffer.from(result.bytes).toString()).toBe(format === 'upca' ? `0${barcode.content}` : barcode.content);
}

describe('generated barcodes', () => {
  it.each(Object.keys(TEXT_ARBITRARIES))('%s decodes to its content', (format) =>
    fc.assert(
      fc.asyncProperty(
        TEXT_ARBITRARIES[format].filter((text) => text.trim() !== ''),
        (text) => expectRoundTrip(format, text),
      ),
      { seed: 6, numRuns: 60 },
    ),
  );

  it('encodes every Code 128 digit pair', async () => {
    const pairs = Array.from({ length: 100 }, (_value, pair) => String(pair).padStart(2, '0')).join('');
    for (const text of pairs.match(/.{1,80}/g)) await expectRoundTrip('code128', text);
  });

  it.each(['a'.repeat(1000), '价'.repeat(984)])('encodes a QR code at the length limit (%#)', (text) =>
    expectRoundTrip('qr', text),
  );
});
