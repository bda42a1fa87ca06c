import { getBounds, type Bounds, type CornerPoints } from '@translator-scanner/contracts';
import { polygonContains } from 'd3-polygon';
import type { Region } from 'sharp';
import { createBox, expandBounds, getArea, getCenter, getThickness } from '../geometry.ts';
import type { RgbImage } from '../image/rgb-image.ts';

const COARSE_PIXEL_COUNT = 330_000;
/** Keeps the small print of a high-resolution page visible to the coarse pass. */
const MIN_COARSE_SCALE = 0.35;
const MAX_FINE_PIXEL_COUNT = 2_000_000;
const TEXT_THRESHOLD = 0.2;
/** Text that is too small for the coarse pass still leaves a trace above this probability. */
const TRACE_THRESHOLD = 0.02;
const MIN_PROBABILITY = 0.5;
const RESOLVED_PROBABILITY = 0.7;
const MIN_PAGE_LINE_ASPECT_RATIO = 18;
/** Lengths are in pixels of the model's input. */
const MIN_KERNEL_THICKNESS = 2.5;
const RESOLVED_KERNEL_THICKNESS = 5;
const RESOLVED_PAGE_KERNEL_THICKNESS = 8;
const REGION_MARGIN = { x: 12, y: 6 };

interface Detection {
  box: CornerPoints;
  kernelThickness: number;
  probability: number;
}

/** Runs the model on `region` at `scale`, and returns a function that lists the detections above a threshold. */
export type RegionDetector = (
  image: RgbImage,
  region: Region,
  scale: number,
) => Promise<(threshold: number) => Detection[]>;

function selectTextBoxes(detections: Detection[]): CornerPoints[] {
  return detections
    .filter(
      ({ probability, kernelThickness }) => probability > MIN_PROBABILITY && kernelThickness >= MIN_KERNEL_THICKNESS,
    )
    .map(({ box }) => box);
}

/** The lines of a page lie close together, so their boxes need more precision. */
function isResolved({ box, probability, kernelThickness }: Detection): boolean {
  const isPageLine = getArea(box) / getThickness(box) ** 2 > MIN_PAGE_LINE_ASPECT_RATIO;
  return (
    probability > RESOLVED_PROBABILITY &&
    kernelThickness >= (isPageLine ? RESOLVED_PAGE_KERNEL_THICKNESS : RESOLVED_KERNEL_THICKNESS)
  );
}

function intersects(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

/** Adds `bounds` to a list of disjoint bounds, uniting it with those that it intersects. */
function insertBounds(disjointBounds: Bounds[], bounds: Bounds): Bounds[] {
  const intersectingBounds = disjointBounds.filter((other) => intersects(other, bounds));
  if (intersectingBounds.length === 0) return [...disjointBounds, bounds];
  return insertBounds(
    disjointBounds.filter((other) => !intersectingBounds.includes(other)),
    getBounds([bounds, ...intersectingBounds].flatMap((part) => createBox(part))),
  );
}

function clipToImage(bounds: Bounds, { width, height }: RgbImage): Region {
  const [left, top] = [Math.max(0, Math.floor(bounds.left)), Math.max(0, Math.floor(bounds.top))];
  return {
    left,
    top,
    width: Math.min(width, Math.floor(bounds.right)) - left,
    height: Math.min(height, Math.floor(bounds.bottom)) - top,
  };
}

function containsCenter(outer: CornerPoints, inner: CornerPoints): boolean {
  return polygonContains(outer, getCenter(inner));
}

/**
 * Detection time is proportional to the pixel count, and most of a photo holds large text or none. So the whole image
 * is scanned at low resolution, and only the regions with small or faint text are scanned again at full resolution.
 */
export async function detectCoarseToFine(
  detectRegion: RegionDetector,
  image: RgbImage,
  signal: AbortSignal,
): Promise<CornerPoints[]> {
  const { width, height } = image;
  const getScale = (pixelCount: number): number => Math.min(1, Math.sqrt(pixelCount / (width * height)));
  const coarseScale = Math.max(MIN_COARSE_SCALE, getScale(COARSE_PIXEL_COUNT));
  const listCoarseDetections = await detectRegion(image, { left: 0, top: 0, width, height }, coarseScale);
  if (coarseScale === 1) return selectTextBoxes(listCoarseDetections(TEXT_THRESHOLD));

  const resolvedBoxes = selectTextBoxes(listCoarseDetections(TEXT_THRESHOLD).filter(isResolved));
  const regions = listCoarseDetections(TRACE_THRESHOLD)
    .filter(
      ({ box }) =>
        !resolvedBoxes.some(
          (resolvedBox) => containsCenter(resolvedBox, box) && getArea(box) < 2 * getArea(resolvedBox),
        ),
    )
    .map(({ box }) => expandBounds(getBounds(box), REGION_MARGIN.x / coarseScale, REGION_MARGIN.y / coarseScale))
    .reduce(insertBounds, []);

  const fineBoxes: CornerPoints[] = [];
  for (const region of regions) {
    signal.throwIfAborted();
    const listDetections = await detectRegion(image, clipToImage(region, image), getScale(MAX_FINE_PIXEL_COUNT));
    fineBoxes.push(...selectTextBoxes(listDetections(TEXT_THRESHOLD)));
  }

  // The fine pass replaces the lines that it saw whole. A line that a region cuts keeps its longer detection.
  const coarseBoxes = resolvedBoxes.filter((box) => {
    const isInsideRegion = regions.some((region) => box.every((point) => polygonContains(createBox(region), point)));
    return !fineBoxes.some(
      (fineBox) =>
        (isInsideRegion && containsCenter(box, fineBox)) ||
        (containsCenter(fineBox, box) && getArea(fineBox) > 1.2 * getArea(box)),
    );
  });
  return [...coarseBoxes, ...fineBoxes.filter((fineBox) => !coarseBoxes.some((box) => containsCenter(box, fineBox)))];
}
