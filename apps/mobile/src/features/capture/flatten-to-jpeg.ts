import { ImageFormat, Skia } from '@shopify/react-native-skia';

/** Draws the PNG in `pngBytes` on white. `quality` is from 0 to 1. */
export function flattenToJpeg(pngBytes: Uint8Array, quality: number): { bytes: Uint8Array; base64: string } {
  const data = Skia.Data.fromBytes(pngBytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  const surface = image && Skia.Surface.Make(image.width(), image.height());
  try {
    if (!surface) throw new Error(`Skia could not decode a PNG of ${pngBytes.length} bytes`);
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    canvas.drawImage(image, 0, 0);
    const snapshot = surface.makeImageSnapshot();
    const encoding = [ImageFormat.JPEG, Math.round(quality * 100)] as const;
    const jpeg = { bytes: snapshot.encodeToBytes(...encoding), base64: snapshot.encodeToBase64(...encoding) };
    snapshot.dispose();
    return jpeg;
  } finally {
    [surface, image, data].forEach((resource) => resource?.dispose());
  }
}
