import sharp from 'sharp';
import { renderTextImage, type TextItem } from '../server/ocr/render-text-image.ts';

const SCENE_SIZE = { width: 1080, height: 1920 };
const WALL_COLOR = '#8d8478';

export const SIGN_TEXT = 'The museum is closed today.';
const MENU_ROWS = [
  ['Tomato soup', '4.50'],
  ['Chicken with rice', '12.00'],
  ['Grilled fish', '14.50'],
  ['Green salad', '6.20'],
  ['Chocolate cake', '5.80'],
  ['Red wine', '3.90'],
] as const;

interface Board {
  items: TextItem[];
  height: number;
  background: string;
  /** Clockwise, in degrees. */
  angle: number;
}

/** Renders a PNG of a wall, with `board` at its center. */
export async function renderWallScene(board?: Board): Promise<Buffer> {
  const wall = sharp({ create: { ...SCENE_SIZE, channels: 3, background: WALL_COLOR } }).png();
  if (!board) return wall.toBuffer();
  const { items, angle, ...canvas } = board;
  const image = await renderTextImage(items, { ...canvas, width: 940 });
  return wall.composite([{ input: await image.rotate(angle, { background: WALL_COLOR }).toBuffer() }]).toBuffer();
}

export function renderSignScene(angle = 0): Promise<Buffer> {
  const items: TextItem[] = [{ text: SIGN_TEXT, x: 470, y: 170, fontSize: 58, color: '#ffffff', anchor: 'middle' }];
  return renderWallScene({ items, height: 300, background: '#14532d', angle });
}

export function renderMenuScene(): Promise<Buffer> {
  const items = MENU_ROWS.flatMap(([dish, price], index): TextItem[] => {
    const row = { y: 130 + index * 130, fontSize: 52, color: '#3b2314' };
    return [
      { ...row, text: dish, x: 70 },
      { ...row, text: price, x: 870, anchor: 'end' },
    ];
  });
  return renderWallScene({ items, height: 880, background: '#f6eeda', angle: 0 });
}
