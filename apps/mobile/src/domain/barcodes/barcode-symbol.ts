import { create as createQrCode } from 'qrcode';
import { selectErrorCorrectionLevel } from './barcode-content';
import type { Barcode } from './barcode-format';
import { encodeCode128 } from './encode-code128';
import { encodeCode39 } from './encode-code39';
import { encodeEan } from './encode-ean';

/** The widest quiet zone that any of the linear formats requires, in modules. */
const LINEAR_QUIET_ZONE = 11;
const QR_QUIET_ZONE = 4;
const LINEAR_ENCODERS = {
  code128: encodeCode128,
  code39: encodeCode39,
  ean13: encodeEan,
  ean8: encodeEan,
  upca: encodeEan,
};

/** Dimensions are in modules and include the quiet zones. A linear symbol is one unit high and is stretched when drawn. */
export interface BarcodeSymbol {
  width: number;
  height: number;
  /** SVG path data of the dark modules. */
  path: string;
}

function formatRectanglePath(x: number, y: number, width: number): string {
  return `M${x} ${y}h${width}v1h-${width}z`;
}

function createLinearSymbol(elementWidths: string): BarcodeSymbol {
  let path = '';
  let x = LINEAR_QUIET_ZONE;
  for (const [index, width] of [...elementWidths].map(Number).entries()) {
    if (index % 2 === 0) path += formatRectanglePath(x, 0, width);
    x += width;
  }
  return { width: x + LINEAR_QUIET_ZONE, height: 1, path };
}

function createQrSymbol(content: string): BarcodeSymbol {
  const { size, data } = createQrCode(content, { errorCorrectionLevel: selectErrorCorrectionLevel(content) }).modules;
  let path = '';
  for (let rowIndex = 0; rowIndex < size; rowIndex++) {
    const row = data.subarray(rowIndex * size, (rowIndex + 1) * size).join('');
    for (const run of row.matchAll(/1+/g)) {
      path += formatRectanglePath(QR_QUIET_ZONE + run.index, QR_QUIET_ZONE + rowIndex, run[0].length);
    }
  }
  return { width: size + 2 * QR_QUIET_ZONE, height: size + 2 * QR_QUIET_ZONE, path };
}

export function createBarcodeSymbol({ format, content }: Barcode): BarcodeSymbol {
  return format === 'qr' ? createQrSymbol(content) : createLinearSymbol(LINEAR_ENCODERS[format](content));
}
