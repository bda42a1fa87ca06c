import type { Bounds, Point } from '@translator-scanner/contracts';
import type { Size } from './geometry';

/** Relative to the scale at which the content's width fits the viewport. */
const MAX_ZOOM = 6;
/** In points. */
const FOCUS_MARGIN = 12;

/** `x` and `y` are the offset of the content's center from the viewport's center, in points. */
export type ZoomTransform = { x: number; y: number; scale: number };

export interface ZoomArea {
  content: Size;
  viewport: Size;
}

// A function with the 'worklet' directive also runs on the UI thread, and must be declared before its callers.

function clampScale(scale: number, { content, viewport }: ZoomArea): number {
  'worklet';
  const widthScale = viewport.width / content.width;
  return Math.max(Math.min(widthScale, viewport.height / content.height), Math.min(scale, widthScale * MAX_ZOOM));
}

function clampOffset(offset: number, overflow: number): number {
  'worklet';
  return overflow > 0 ? Math.max(-overflow / 2, Math.min(offset, overflow / 2)) : 0;
}

/** Keeps the content over the viewport, or centered on an axis where it is smaller. */
export function clampTransform({ x, y, scale }: ZoomTransform, { content, viewport }: ZoomArea): ZoomTransform {
  'worklet';
  return {
    scale,
    x: clampOffset(x, content.width * scale - viewport.width),
    y: clampOffset(y, content.height * scale - viewport.height),
  };
}

export function convertToContentPoint(
  point: Point,
  { x, y, scale }: ZoomTransform,
  { content, viewport }: ZoomArea,
): Point {
  'worklet';
  return [
    (point[0] - viewport.width / 2 - x) / scale + content.width / 2,
    (point[1] - viewport.height / 2 - y) / scale + content.height / 2,
  ];
}

/** Returns the transform that shows `contentPoint` as near to `viewportPoint` as the content's edges allow. */
function alignPoints(contentPoint: Point, viewportPoint: Point, scale: number, area: ZoomArea): ZoomTransform {
  'worklet';
  const { content, viewport } = area;
  const x = viewportPoint[0] - viewport.width / 2 - (contentPoint[0] - content.width / 2) * scale;
  const y = viewportPoint[1] - viewport.height / 2 - (contentPoint[1] - content.height / 2) * scale;
  return clampTransform({ x, y, scale }, area);
}

export function zoomAtPoint(transform: ZoomTransform, factor: number, point: Point, area: ZoomArea): ZoomTransform {
  'worklet';
  const scale = clampScale(transform.scale * factor, area);
  return alignPoints(convertToContentPoint(point, transform, area), point, scale, area);
}

/**
 * Shows the full width of `focus`: centered if its height fits, and otherwise from its top.
 * Without `focus`, portrait content fills the viewport, as the camera preview does.
 */
export function getInitialTransform(area: ZoomArea, focus?: Bounds): ZoomTransform {
  const { content, viewport } = area;
  const widthScale = viewport.width / content.width;
  const coverScale = Math.max(widthScale, viewport.height / content.height);
  if (!focus) return { x: 0, y: 0, scale: content.height > content.width ? coverScale : widthScale };
  const focusScale = (viewport.width - 2 * FOCUS_MARGIN) / (focus.right - focus.left);
  const scale = clampScale(Math.max(widthScale, Math.min(focusScale, coverScale)), area);
  const top = Math.max(FOCUS_MARGIN, (viewport.height - (focus.bottom - focus.top) * scale) / 2);
  return alignPoints([(focus.left + focus.right) / 2, focus.top], [viewport.width / 2, top], scale, area);
}
