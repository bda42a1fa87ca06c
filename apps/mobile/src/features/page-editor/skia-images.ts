import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkColorFilter,
  type SkImage,
  type SkPaint,
  type SkShader,
} from '@shopify/react-native-skia';
import type { CornerPoints } from '@translator-scanner/contracts';
import type { Size } from '../../domain/overlay/geometry';
import { computeFlatteningMatrix, getImageCorners, scaleToLongEdge } from '../../domain/pages/page-geometry';
import type { RgbaImage } from '../../domain/pages/rgba-image';
import { TimeSlicer } from '../../domain/time-slicer';

const STRIP_HEIGHT = 32;
const PIXEL_FORMAT = { alphaType: AlphaType.Premul, colorType: ColorType.RGBA_8888 };

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Owns the Skia objects of one operation. Their pixels are outside the JavaScript heap, so they must be disposed. */
export class SkiaScope {
  readonly #resources: { dispose(): void }[] = [];

  static async run<T>(operation: (scope: SkiaScope) => T | Promise<T>): Promise<T> {
    const scope = new SkiaScope();
    try {
      return await operation(scope);
    } finally {
      scope.#resources.reverse().forEach((resource) => resource.dispose());
    }
  }

  addResource<T extends { dispose(): void }>(resource: T | null): T {
    if (!resource) throw new Error('Skia could not decode or allocate an image');
    this.#resources.push(resource);
    return resource;
  }

  decodeImage(bytes: Uint8Array): SkImage {
    return this.addResource(Skia.Image.MakeImageFromEncoded(this.addResource(Skia.Data.fromBytes(bytes))));
  }

  createImage({ width, height, pixels }: RgbaImage): SkImage {
    const data = this.addResource(Skia.Data.fromBytes(pixels));
    return this.addResource(Skia.Image.MakeImage({ width, height, ...PIXEL_FORMAT }, data, 4 * width));
  }

  /** Returns a shader that maps the `corners` of `image` onto a rectangle of `size`. */
  createWarpShader(
    image: SkImage,
    size: Size,
    corners: CornerPoints = getImageCorners(getImageSize(image)),
    mipmapMode = MipmapMode.None,
  ): SkShader {
    const matrix = Skia.Matrix(computeFlatteningMatrix(corners, size));
    return this.addResource(
      image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, mipmapMode, matrix),
    );
  }

  #createPaint(shader: SkShader): SkPaint {
    const paint = this.addResource(Skia.Paint());
    paint.setShader(shader);
    paint.setAntiAlias(false);
    return paint;
  }

  renderShader(shader: SkShader, { width, height }: Size): SkImage {
    const surface = this.addResource(Skia.Surface.Make(width, height));
    surface.getCanvas().drawPaint(this.#createPaint(shader));
    return this.addResource(surface.makeImageSnapshot());
  }

  /** Yields to the event loop between strips, so that the screen updates during a large render. */
  async renderShaderInStrips(
    shader: SkShader,
    { width, height }: Size,
    colorFilter: SkColorFilter | null,
  ): Promise<SkImage> {
    const surface = this.addResource(Skia.Surface.Make(width, height));
    const paint = this.#createPaint(shader);
    paint.setColorFilter(colorFilter);
    const slicer = new TimeSlicer();
    for (let top = 0; top < height; top += STRIP_HEIGHT) {
      surface.getCanvas().drawRect(Skia.XYWHRect(0, top, width, STRIP_HEIGHT), paint);
      if (slicer.isSliceExpired()) await slicer.startNextSlice(top / height);
    }
    return this.addResource(surface.makeImageSnapshot());
  }

  /** Uses a shader because `drawImageRect` ignores mipmaps, and would skip most source pixels. */
  resizeImage(image: SkImage, longEdge: number): SkImage {
    const size = scaleToLongEdge(getImageSize(image), longEdge);
    return this.renderShader(this.createWarpShader(image, size, undefined, MipmapMode.Nearest), size);
  }
}

export function readPixels(image: SkImage): RgbaImage {
  const size = getImageSize(image);
  const pixels = image.readPixels(0, 0, { ...size, ...PIXEL_FORMAT });
  if (!(pixels instanceof Uint8Array)) throw new Error(`Skia could not read ${size.width} × ${size.height} pixels`);
  return { ...size, pixels };
}
