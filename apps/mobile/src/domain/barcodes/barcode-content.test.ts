import { describe, expect, it } from 'vitest';
import { parseBarcodeContent } from './barcode-content';

describe('parseBarcodeContent', () => {
  it.each([
    ['ean13', '400638133393', '4006381333931'],
    ['ean13', '4 006381 333931', '4006381333931'],
    ['ean8', '9638507', '96385074'],
    ['upca', '03600029145', '036000291452'],
    ['code39', 'A-1 .$/+%', 'A-1 .$/+%'],
    ['qr', '🙂'.repeat(600), '🙂'.repeat(600)],
  ])('accepts %s input (%#)', (format, text, content) => {
    expect(parseBarcodeContent(format, text)).toEqual({ barcode: { format, content } });
  });

  it.each([
    ['ean13', '4006381333932', { reason: 'checkDigit', expectedDigit: '1' }],
    ['ean8', '96385070', { reason: 'checkDigit', expectedDigit: '4' }],
    ['upca', '0360002914', { reason: 'digitCount', shortLength: 11, fullLength: 12 }],
    ['ean13', '40063813339A', { reason: 'digitsOnly' }],
    ['code39', 'abc', { reason: 'code39Characters' }],
    ['code39', 'A*B', { reason: 'code39Characters' }],
    ['code39', 'A'.repeat(44), { reason: 'tooLong', limit: 43 }],
    ['code128', 'é', { reason: 'asciiOnly' }],
    ['code128', 'a'.repeat(81), { reason: 'tooLong', limit: 80 }],
    ['qr', 'a'.repeat(1001), { reason: 'tooLong', limit: 1000 }],
    ['qr', '价'.repeat(1000), { reason: 'qrCapacity' }],
    ['qr', ' \n', { reason: 'empty' }],
  ])('rejects invalid %s input (%#)', (format, text, error) => {
    expect(parseBarcodeContent(format, text)).toEqual({ error });
  });
});
