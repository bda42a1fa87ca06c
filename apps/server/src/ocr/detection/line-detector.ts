import type { CornerPoints } from '@translator-scanner/contracts';
import type { RgbImage } from '../image/rgb-image.ts';

/** Returns a padded rectangle per text line, at an angle between -45° and 45° whatever the reading direction. */
export type LineDetector = (image: RgbImage, signal: AbortSignal) => Promise<CornerPoints[]>;
