import type { BarcodeFormat } from './barcode-format';
import { compressUpcA } from './gtin';
import { identifyProductCode } from './product-code';

const DUPLICATE_WINDOW_MS = 2000;

const FORMATS_BY_SCANNER_TYPE = {
  ean13: 'ean13',
  ean8: 'ean8',
  upc_a: 'upca',
  upc_e: 'upce',
  code128: 'code128',
  code39: 'code39',
  qr: 'qr',
} as const;

type ScannerType = keyof typeof FORMATS_BY_SCANNER_TYPE;
export const SCANNER_TYPES = Object.keys(FORMATS_BY_SCANNER_TYPE) as ScannerType[];

export interface Scan {
  code: string;
  format: BarcodeFormat;
}

interface Point {
  x: number;
  y: number;
}

/** Returns the same value and format on every platform, or undefined for an empty or unsupported read. */
export function normalizeCameraRead({
  type,
  data,
  raw,
}: {
  type: string;
  data: string | null;
  raw?: string;
}): Scan | undefined {
  const format: BarcodeFormat | undefined = FORMATS_BY_SCANNER_TYPE[type as ScannerType];
  // On Android `data` is a display value. On iOS it is null for binary content.
  const code = raw ?? data;
  if (!format || !code?.trim()) return undefined;
  if (format === 'ean13' && /^0?\d{12}$/.test(code)) return { code: code.slice(-12), format: 'upca' };
  if (format === 'upce' && code.length > 8) return { code: compressUpcA(code.slice(-12)) ?? code, format };
  return { code, format };
}

export function normalizeTypedCode(text: string): Scan {
  const { code, format } = identifyProductCode(text);
  return isWebUrl(text.trim()) ? { code: text.trim(), format: 'qr' } : { code, format };
}

export function isWebUrl(code: string): boolean {
  return /^https?:\/\/[^\s/]\S*$/i.test(code);
}

/** True when the center of a read is within `frame`, or when the read has no usable position. */
export function isInsideFrame(
  cornerPoints: readonly Point[] | undefined,
  frame: Point & { width: number; height: number },
): boolean {
  if (!cornerPoints?.some(({ x, y }) => x > 0 || y > 0)) return true;
  const computeOffset = (axis: keyof Point): number =>
    cornerPoints.reduce((sum, point) => sum + point[axis], 0) / cornerPoints.length - frame[axis];
  const [offsetX, offsetY] = [computeOffset('x'), computeOffset('y')];
  return offsetX >= 0 && offsetX <= frame.width && offsetY >= 0 && offsetY <= frame.height;
}

/** The window counts from the last detection of each code, so a code that stays in view is accepted once. */
export class DuplicateReadFilter {
  private readonly detectionTimes = new Map<string, number>();

  /** While `isPaused`, detections extend open windows and none is accepted. */
  acceptRead(codeKey: string, timeMs: number, isPaused = false): boolean {
    for (const [key, detectionTimeMs] of this.detectionTimes) {
      if (timeMs - detectionTimeMs >= DUPLICATE_WINDOW_MS) this.detectionTimes.delete(key);
    }
    const isDuplicate = this.detectionTimes.has(codeKey);
    if (isDuplicate || !isPaused) this.detectionTimes.set(codeKey, timeMs);
    return !isDuplicate && !isPaused;
  }
}
