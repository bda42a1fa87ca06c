import { expandBox, findMinimumAreaBox, getArea, getHeight, getWidth } from '../geometry.ts';
import { openImage } from '../image/rgb-image.ts';
import { loadImageModel } from '../onnx-model.ts';
import { findConnectedComponents } from './connected-components.ts';
import type { LineDetector } from './line-detector.ts';

const NORMALIZATION = { means: [0.485, 0.456, 0.406], standardDeviations: [0.229, 0.224, 0.225] };
const MAX_PIXEL_COUNT = 900_000;

export async function loadPaddleLineDetector(modelPath: string, threadCount: number): Promise<LineDetector> {
  const runModel = await loadImageModel(modelPath, threadCount, NORMALIZATION);
  return async (image) => {
    const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (image.width * image.height)));
    const width = Math.max(1, Math.round((image.width * scale) / 32)) * 32;
    const height = Math.max(1, Math.round((image.height * scale) / 32)) * 32;
    const data = await openImage(image).resize(width, height, { fit: 'fill' }).toBuffer();
    const output = await runModel({ data, width, height });
    return findConnectedComponents(output.data, width, 0.2)
      .filter(({ meanProbability, pixelCount }) => meanProbability > 0.5 && pixelCount > 12)
      .map(({ outlinePoints }) => {
        const box = findMinimumAreaBox(
          outlinePoints.map(([x, y]) => [(x * image.width) / width, (y * image.height) / height]),
        );
        return expandBox(box, (1.4 * getArea(box)) / (2 * (getWidth(box) + getHeight(box))));
      });
  };
}
