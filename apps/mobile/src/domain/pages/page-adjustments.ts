import type { CornerPoints } from '@translator-scanner/contracts';

export const COLOR_FILTERS = ['original', 'enhanced', 'blackAndWhite'] as const;
export type ColorFilter = (typeof COLOR_FILTERS)[number];

/** How a page image is derived from its photo. */
export interface PageAdjustments {
  /** In photo pixels, clockwise from the top left. */
  corners: CornerPoints;
  /** Clockwise, in degrees: 0, 90, 180 or 270. */
  rotation: number;
  colorFilter: ColorFilter;
}

export interface RenderedPage extends PageAdjustments {
  width: number;
  height: number;
  /** JPEG files. */
  image: Uint8Array;
  thumbnail: Uint8Array;
}
