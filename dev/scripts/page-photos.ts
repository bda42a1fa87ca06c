import sharp from 'sharp';
import { renderTextImage, stackLines, type TextItem } from '../server/ocr/render-text-image.ts';

/** A4 proportions, in the coordinates of the text items. */
const PAPER_SIZE = { width: 1050, height: 1485 };

/** A heading above the lines of one paragraph. */
export function layoutPageText([heading = '', ...lines]: string[]): TextItem[] {
  return [{ text: heading, x: 110, y: 220, fontSize: 72 }, ...stackLines(lines, { x: 110, y: 380, fontSize: 44 }, 62)];
}

/** Returns a 3:4 JPEG photo of a slanted page on a desk, with a shadow across it. */
export async function renderPagePhoto(items: TextItem[], longEdge = 1600): Promise<Buffer> {
  const scale = longEdge / 1920;
  const scaledItems = items.map(({ x, y, fontSize = 32, ...item }) => ({
    ...item,
    x: x * scale,
    y: y * scale,
    fontSize: fontSize * scale,
  }));
  const canvas = {
    width: Math.round(PAPER_SIZE.width * scale),
    height: Math.round(PAPER_SIZE.height * scale),
    background: '#ece7dc',
  };
  const paper = await (await renderTextImage(scaledItems, canvas)).png({ compressionLevel: 1 }).toBuffer();
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${0.75 * longEdge}" height="${longEdge}" viewBox="0 0 1440 1920">
    <linearGradient id="shadow" y2="0.6"><stop offset="0.4" stop-opacity="0"/><stop offset="0.55" stop-opacity="0.38"/></linearGradient>
    <rect width="1440" height="1920" fill="#7a5637"/>
    <image width="${PAPER_SIZE.width}" height="${PAPER_SIZE.height}" transform="translate(265 170) rotate(5.5)" href="data:image/png;base64,${paper.toString('base64')}"/>
    <rect width="1440" height="1920" fill="url(#shadow)"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
