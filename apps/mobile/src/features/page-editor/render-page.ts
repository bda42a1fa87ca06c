import {
  BlendMode,
  ImageFormat,
  Skia,
  type SkColorFilter,
  type SkImage,
  type SkShader,
} from '@shopify/react-native-skia';
import type { CornerPoints } from '@translator-scanner/contracts';
import type { Size } from '../../domain/overlay/geometry';
import { DETECTION_LONG_EDGE, detectPageCorners } from '../../domain/pages/detection/detect-page-corners';
import { computeShadowMap } from '../../domain/pages/illumination';
import type { PageAdjustments, RenderedPage } from '../../domain/pages/page-adjustments';
import { computePageSize, rotateCorners, scaleCorners, scaleToLongEdge } from '../../domain/pages/page-geometry';
import { getImageSize, readPixels, type SkiaScope } from './skia-images';

const THUMBNAIL_LONG_EDGE = 576;
/** Skia ignores mipmaps under perspective, so a preview needs a source of about its own size. */
export const REDUCED_PHOTO_LONG_EDGE = 1.5 * THUMBNAIL_LONG_EDGE;
const JPEG_QUALITY = 80;
const LUMINANCE_WEIGHTS = [0.3, 0.59, 0.11];

/** Returns a 4×5 color matrix. The black and white points are fractions of the paper's brightness. */
function createLevelsMatrix(blackPoint: number, whitePoint: number, isGrayscale: boolean): number[] {
  const gain = 1 / (whitePoint - blackPoint);
  const colorRows = [0, 1, 2].flatMap((row) => [
    ...LUMINANCE_WEIGHTS.map((weight, column) => gain * (isGrayscale ? weight : Number(row === column))),
    0,
    -gain * blackPoint,
  ]);
  return [...colorRows, 0, 0, 0, 1, 0];
}

const LEVELS_MATRICES = {
  enhanced: createLevelsMatrix(0.25, 0.92, false),
  // A short ramp keeps the edges of letters smooth, which a threshold would not.
  blackAndWhite: createLevelsMatrix(0.5, 0.84, true),
};

interface PageFilter {
  shadowMap: SkImage;
  levels: SkColorFilter;
}

export interface PagePreview {
  jpeg: Uint8Array;
  /** Applies to the page at any size. Undefined for the original colors. */
  filter: PageFilter | undefined;
}

/** The corners are in the pixels of `photo`. */
export function findPageCorners(scope: SkiaScope, photo: SkImage): CornerPoints | undefined {
  const image = readPixels(scope.resizeImage(photo, DETECTION_LONG_EDGE));
  const corners = detectPageCorners(image);
  return corners && scaleCorners(corners, image, getImageSize(photo));
}

function renderFilteredImage(scope: SkiaScope, shader: SkShader, size: Size, filter?: PageFilter): Promise<SkImage> {
  if (!filter) return scope.renderShaderInStrips(shader, size, null);
  const shadowShader = scope.createWarpShader(filter.shadowMap, size);
  const blendShader = scope.addResource(Skia.Shader.MakeBlend(BlendMode.ColorDodge, shader, shadowShader));
  return scope.renderShaderInStrips(blendShader, size, filter.levels);
}

function encodeJpeg(image: SkImage): Uint8Array {
  return image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
}

/** `corners` are in the pixels of `reducedPhoto`, whose long edge is at most `REDUCED_PHOTO_LONG_EDGE`. */
export async function renderPreview(
  scope: SkiaScope,
  reducedPhoto: SkImage,
  { corners, rotation, colorFilter }: PageAdjustments,
): Promise<PagePreview> {
  const rotatedCorners = rotateCorners(corners, rotation);
  const size = scaleToLongEdge(computePageSize(rotatedCorners, getImageSize(reducedPhoto)), THUMBNAIL_LONG_EDGE);
  const image = scope.renderShader(scope.createWarpShader(reducedPhoto, size, rotatedCorners), size);
  if (colorFilter === 'original') return { jpeg: encodeJpeg(image), filter: undefined };
  const filter = {
    shadowMap: scope.createImage(computeShadowMap(readPixels(image))),
    levels: scope.addResource(Skia.ColorFilter.MakeMatrix(LEVELS_MATRICES[colorFilter])),
  };
  return {
    jpeg: encodeJpeg(await renderFilteredImage(scope, scope.createWarpShader(image, size), size, filter)),
    filter,
  };
}

/** Flattens `photo` at full size, with the filter of its preview. */
export async function renderPage(
  scope: SkiaScope,
  photo: SkImage,
  adjustments: PageAdjustments,
  { filter }: PagePreview,
): Promise<RenderedPage> {
  const corners = rotateCorners(adjustments.corners, adjustments.rotation);
  const size = computePageSize(corners, getImageSize(photo));
  const image = await renderFilteredImage(scope, scope.createWarpShader(photo, size, corners), size, filter);
  const thumbnail = encodeJpeg(scope.resizeImage(image, THUMBNAIL_LONG_EDGE));
  return { ...adjustments, ...size, thumbnail, image: encodeJpeg(image) };
}
