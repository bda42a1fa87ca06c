import type { Barcode } from './barcode-format';
import { createBarcodeSymbol, type BarcodeSymbol } from './barcode-symbol';

/** The advance of a monospaced glyph, as a fraction of the font size. */
const GLYPH_ADVANCE = 0.6;

/** A symbol with its margins and caption, in modules. The preview and the PNG file both draw it. */
interface BarcodeImageLayout extends BarcodeSymbol {
  pathOffsetY: number;
  pathScaleY: number;
  caption?: { text: string; x: number; y: number; fontSize: number };
}

export function computeBarcodeImageLayout(barcode: Barcode): BarcodeImageLayout {
  const symbol = createBarcodeSymbol(barcode);
  if (barcode.format === 'qr') return { ...symbol, pathOffsetY: 0, pathScaleY: 1 };
  const { width } = symbol;
  const text = barcode.content.replace(/\p{Cc}/gu, ' ');
  const margin = Math.round(Math.max(8, width * 0.04));
  const barHeight = Math.round(Math.max(46, width * 0.22));
  const fontSize = Math.floor(Math.min(Math.max(10, width * 0.06), (width * 0.85) / (text.length * GLYPH_ADVANCE)));
  const baselineY = margin + barHeight + Math.round(fontSize * 1.2);
  return {
    ...symbol,
    height: baselineY + margin,
    pathOffsetY: margin,
    pathScaleY: barHeight,
    caption: { text, x: (width - text.length * fontSize * GLYPH_ADVANCE) / 2, y: baselineY, fontSize },
  };
}
