import { RobotoMono_500Medium } from '@expo-google-fonts/roboto-mono/500Medium';
import { loadData, Skia, type SkTypeface } from '@shopify/react-native-skia';
import type { Barcode } from '../../../domain/barcodes/barcode-format';
import { computeBarcodeImageLayout } from '../../../domain/barcodes/barcode-image-layout';
import { FIXED_COLORS } from '../../../ui/theme';

const MIN_IMAGE_WIDTH = 1000;
const MIN_PIXELS_PER_MODULE = 3;

let captionTypeface: SkTypeface | null = null;

/** Returns an opaque PNG with full quiet zones and a whole number of pixels per module. */
export async function renderBarcodePng(barcode: Barcode): Promise<Uint8Array> {
  const { width, height, path, pathOffsetY, pathScaleY, caption } = computeBarcodeImageLayout(barcode);
  // A development build loads the font from Metro. Without that connection the image has no caption.
  captionTypeface ??= await loadData(RobotoMono_500Medium, (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  ).catch(() => null);
  const scale = Math.max(MIN_PIXELS_PER_MODULE, Math.ceil(MIN_IMAGE_WIDTH / width));
  const surface = Skia.Surface.Make(width * scale, height * scale);
  const darkModules = Skia.Path.MakeFromSVGString(path);
  if (!surface || !darkModules) throw new Error(`Cannot draw a barcode of ${width}×${height} modules`);
  const canvas = surface.getCanvas();
  const paint = Skia.Paint();
  const font = caption && captionTypeface && Skia.Font(captionTypeface, caption.fontSize * scale);
  canvas.clear(Skia.Color(FIXED_COLORS.white));
  if (font) canvas.drawText(caption.text, caption.x * scale, caption.y * scale, paint, font);
  canvas.translate(0, pathOffsetY * scale);
  canvas.scale(scale, pathScaleY * scale);
  canvas.drawPath(darkModules, paint);
  const image = surface.makeImageSnapshot();
  const png = image.encodeToBytes();
  for (const resource of [image, font, paint, darkModules, surface]) resource?.dispose();
  return png;
}
