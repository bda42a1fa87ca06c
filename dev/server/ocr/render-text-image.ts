import sharp, { type Sharp } from 'sharp';

export interface TextItem {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  fontSize?: number;
  color?: string;
  anchor?: 'start' | 'middle' | 'end';
}

interface CanvasOptions {
  width?: number;
  height?: number;
  background?: string;
}

/** Places `lineTexts` below each other, starting at `firstItem`. */
export function stackLines(lineTexts: string[], firstItem: Omit<TextItem, 'text'>, pitch: number): TextItem[] {
  return lineTexts.map((text, index) => ({ ...firstItem, text, y: firstItem.y + index * pitch }));
}

/** Draws text in the system's Noto Sans fonts. */
export async function renderTextImage(
  items: TextItem[],
  { width = 640, height = 320, background = '#ffffff' }: CanvasOptions = {},
): Promise<Sharp> {
  const elements = items.map(({ text, x, y, fontSize = 32, color = '#111111', anchor = 'start' }) => {
    const content = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    return `<text x="${x}" y="${y}" font-size="${fontSize}" fill="${color}" text-anchor="${anchor}">${content}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Noto Sans, Noto Sans CJK JP, Noto Naskh Arabic, Noto Sans Hebrew">
    <rect width="100%" height="100%" fill="${background}"/>${elements.join('')}</svg>`;
  return sharp(await sharp(Buffer.from(svg)).removeAlpha().png({ compressionLevel: 1 }).toBuffer());
}
