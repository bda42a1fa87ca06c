import { BlendMode, ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';
import type { CornerPoints } from '@translator-scanner/contracts';
import type { Size } from '../../domain/overlay/geometry';
import { DETECTION_LONG_EDGE, detectPageCorners } from '../../domain/pages/detection/detect-page-corners';
import { computeShadowMap } from '../../domain/pages/illumination';
import type { PageAdjustments, RenderedPage } from '../../domain/pages/page-adjustments';
import { computePageSize, rotateCorners, scaleCorners, scaleToLongEdge } from '../../domain/pages/page-geometry';
import { getImageSize, readPixels, type SkiaScope } from './skia-images';

const THUMBNAIL_LONG_EDGE = 576;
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

interface DecodedPhoto {
  image: SkImage;
  /** The source for detection and the thumbnail: each use of `image` is slow, and Skia ignores mipmaps under perspective. */
  reducedImage: SkImage;
}

export function decodePhoto(scope: SkiaScope, bytes: Uint8Array): DecodedPhoto {
  const image = scope.decodeImage(bytes);
  return { image, reducedImage: scope.resizeImage(image, 1.5 * THUMBNAIL_LONG_EDGE) };
}

export function findPageCorners(scope: SkiaScope, photo: DecodedPhoto): CornerPoints | undefined {
  const image = readPixels(scope.resizeImage(photo.reducedImage, DETECTION_LONG_EDGE));
  const corners = detectPageCorners(image);
  return corners && scaleCorners(corners, image, getImageSize(photo.image));
}

/** Flattens and filters `photo`. `showThumbnail` receives a preview before the slower full-size image is rendered. */
export async function renderPage(
  scope: SkiaScope,
  photo: DecodedPhoto,
  adjustments: PageAdjustments,
  showThumbnail: (jpeg: Uint8Array) => Promise<void>,
): Promise<RenderedPage> {
  const photoSize = getImageSize(photo.image);
  const corners = rotateCorners(adjustments.corners, adjustments.rotation);
  const pageSize = computePageSize(corners, photoSize);
  const thumbnailSize = scaleToLongEdge(pageSize, THUMBNAIL_LONG_EDGE);
  const reducedCorners = scaleCorners(corners, photoSize, getImageSize(photo.reducedImage));
  const thumbnailImage = scope.renderShader(
    scope.createWarpShader(photo.reducedImage, thumbnailSize, reducedCorners),
    thumbnailSize,
  );

  const filter = adjustments.colorFilter !== 'original' && {
    shadowMap: scope.createImage(computeShadowMap(readPixels(thumbnailImage))),
    levels: scope.addResource(Skia.ColorFilter.MakeMatrix(LEVELS_MATRICES[adjustments.colorFilter])),
  };
  const renderJpeg = async (source: SkImage, size: Size, sourceCorners?: CornerPoints): Promise<Uint8Array> => {
    const warpShader = scope.createWarpShader(source, size, sourceCorners);
    const shader = filter
      ? scope.addResource(
          Skia.Shader.MakeBlend(BlendMode.ColorDodge, warpShader, scope.createWarpShader(filter.shadowMap, size)),
        )
      : warpShader;
    const image = await scope.renderShaderInStrips(shader, size, filter ? filter.levels : null);
    return image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  };
  const thumbnail = await renderJpeg(thumbnailImage, thumbnailSize);
  await showThumbnail(thumbnail);
  return { ...adjustments, ...pageSize, thumbnail, image: await renderJpeg(photo.image, pageSize, corners) };
}
