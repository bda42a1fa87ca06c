import { BarcodeDetector, type DetectedBarcode } from 'barcode-detector';

type Point = DetectedBarcode['cornerPoints'][number];

/** Returns the input for which expo-camera reports the position of the frame's `point` in the preview. */
function compensateViewMapping(point: Point, video: HTMLVideoElement): Point {
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  const coverScale = Math.max(clientWidth / videoWidth, clientHeight / videoHeight);
  const viewX = clientWidth / 2 + (point.x - videoWidth / 2) * coverScale;
  const viewY = clientHeight / 2 + (point.y - videoHeight / 2) * coverScale;
  return { x: (viewX * videoWidth) / clientHeight, y: (viewY * clientWidth) / videoHeight };
}

/**
 * Makes `cornerPoints` arrive in preview coordinates, as on a phone. The browser implementation of expo-camera 58
 * transposes the dimensions in its scale factors and ignores the cropping of the preview.
 */
export class BrowserBarcodeDetector extends BarcodeDetector {
  override async detect(image: Parameters<BarcodeDetector['detect']>[0]): Promise<DetectedBarcode[]> {
    const barcodes = await super.detect(image);
    const video = document.querySelector('video');
    if (!video) return barcodes;
    return barcodes.map((barcode) => ({
      ...barcode,
      cornerPoints: barcode.cornerPoints.map((point) =>
        compensateViewMapping(point, video),
      ) as DetectedBarcode['cornerPoints'],
    }));
  }
}
