import { getBoxHeight, getBoxWidth, type Point } from '@translator-scanner/contracts';
import { expandBox, findMinimumAreaBox, getArea, getThickness } from '../geometry.ts';
import { openImage } from '../image/rgb-image.ts';
import { loadImageModel } from '../onnx-model.ts';
import { detectCoarseToFine, type RegionDetector } from './coarse-to-fine.ts';
import { findConnectedComponents } from './connected-components.ts';
import type { LineDetector } from './line-detector.ts';

const NORMALIZATION = { means: [0.485, 0.456, 0.406], standardDeviations: [0.229, 0.224, 0.225] };
const SIDE_LENGTH_MULTIPLE = 32;
/** The model marks a shrunken kernel of each line; this factor of area / perimeter restores the line's extent. */
const UNCLIP_RATIO = 1.4;

function roundSideLength(length: number): number {
  return Math.max(1, Math.round(length / SIDE_LENGTH_MULTIPLE)) * SIDE_LENGTH_MULTIPLE;
}

export async function loadPaddleLineDetector(modelPath: string, threadCount: number): Promise<LineDetector> {
  const runModel = await loadImageModel(modelPath, threadCount, NORMALIZATION);

  const detectRegion: RegionDetector = async (image, region, scale) => {
    const [width, height] = [roundSideLength(region.width * scale), roundSideLength(region.height * scale)];
    const data = await openImage(image).extract(region).resize(width, height, { fit: 'fill' }).toBuffer();
    const { data: probabilities } = await runModel({ data, width, height });
    const convertToImagePoint = ([x, y]: Point): Point => [
      region.left + (x * region.width) / width,
      region.top + (y * region.height) / height,
    ];
    return (threshold) =>
      findConnectedComponents(probabilities, width, threshold).map(({ outlinePoints, meanProbability }) => {
        const kernel = findMinimumAreaBox(outlinePoints.map(convertToImagePoint));
        return {
          box: expandBox(kernel, (UNCLIP_RATIO * getArea(kernel)) / (2 * (getBoxWidth(kernel) + getBoxHeight(kernel)))),
          kernelThickness: getThickness(kernel) * scale,
          probability: meanProbability,
        };
      });
  };

  return (image, signal) => detectCoarseToFine(detectRegion, image, signal);
}
