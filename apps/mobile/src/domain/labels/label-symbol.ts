import { parseBarcodeContent } from '../barcodes/barcode-content';
import type { Barcode, GeneratedFormat } from '../barcodes/barcode-format';
import { createBarcodeSymbol, type BarcodeSymbol } from '../barcodes/barcode-symbol';
import { expandUpcE } from '../barcodes/gtin';
import type { Scan } from '../barcodes/scan';

/** Modules are a whole number of dots at 600 dpi, so that a printer keeps the ratios of the bar widths. */
const DOT_SIZE_MM = 25.4 / 600;
const LINEAR_MODULE_DOTS = { min: 6, max: 10 };
const QR_MODULE_DOTS = { min: 7, max: 16 };

interface Size {
  width: number;
  height: number;
}

/** The item's own format comes first, followed by the more compact formats that scan as the same item. */
function listCandidateBarcodes({ code, format }: Scan): Barcode[] {
  const content = (format === 'upce' && expandUpcE(code)) || code;
  const formats = new Set<GeneratedFormat>([format === 'upce' ? 'upca' : format, 'code128', 'qr']);
  return [...formats].flatMap((candidateFormat) => {
    const { barcode } = parseBarcodeContent(candidateFormat, content);
    return barcode?.content === content ? [barcode] : [];
  });
}

/** Returns a symbol and its printed size within `area`, in millimeters, or undefined when none would be scannable. */
export function fitLabelSymbol(item: Scan, area: Size): (Size & { symbol: BarcodeSymbol }) | undefined {
  for (const barcode of listCandidateBarcodes(item)) {
    const isQr = barcode.format === 'qr';
    const symbol = createBarcodeSymbol(barcode);
    const { min, max } = isQr ? QR_MODULE_DOTS : LINEAR_MODULE_DOTS;
    const dotCount = Math.min(max, Math.floor((isQr ? area.height : area.width) / symbol.width / DOT_SIZE_MM));
    const width = symbol.width * dotCount * DOT_SIZE_MM;
    if (dotCount >= min) return { symbol, width, height: isQr ? width : area.height };
  }
  return undefined;
}
