import { getBoxHeight, getBoxWidth, type CornerPoints } from '@translator-scanner/contracts';
import type { RgbImage } from './rgb-image.ts';

const MAX_SAMPLES_PER_AXIS = 4;

function getSampleCount(reductionFactor: number): number {
  return Math.min(MAX_SAMPLES_PER_AXIS, Math.max(1, Math.round(reductionFactor)));
}

/** Resamples `box` to an upright `width` × `height` image: bilinear, supersampled when reducing, edges repeated. */
export function cropBox(image: RgbImage, box: CornerPoints, width: number, height: number): RgbImage {
  const [[originX, originY], topRight, , bottomLeft] = box;
  const columnSampleCount = getSampleCount(getBoxWidth(box) / width);
  const rowSampleCount = getSampleCount(getBoxHeight(box) / height);
  const sampleWeight = 1 / (columnSampleCount * rowSampleCount);
  const stepX = (topRight[0] - originX) / (width * columnSampleCount);
  const stepY = (topRight[1] - originY) / (width * columnSampleCount);
  const [maxX, maxY, stride, source] = [image.width - 1, image.height - 1, image.width * 3, image.data];
  const sums = new Float32Array(width * height * 3).fill(0.5);

  for (let rowIndex = 0; rowIndex < height * rowSampleCount; rowIndex++) {
    const rowFraction = (rowIndex + 0.5) / (height * rowSampleCount);
    const startX = originX + (bottomLeft[0] - originX) * rowFraction + stepX / 2 - 0.5;
    const startY = originY + (bottomLeft[1] - originY) * rowFraction + stepY / 2 - 0.5;
    const outputRowOffset = Math.floor(rowIndex / rowSampleCount) * width;
    for (let columnIndex = 0; columnIndex < width * columnSampleCount; columnIndex++) {
      const x = Math.min(maxX, Math.max(0, startX + stepX * columnIndex));
      const y = Math.min(maxY, Math.max(0, startY + stepY * columnIndex));
      const fractionX = x - (x | 0);
      const fractionY = y - (y | 0);
      const upperOffset = (y | 0) * stride + (x | 0) * 3;
      const lowerOffset = y < maxY ? upperOffset + stride : upperOffset;
      const rightStep = x < maxX ? 3 : 0;
      const outputOffset = (outputRowOffset + ((columnIndex / columnSampleCount) | 0)) * 3;
      for (let channel = 0; channel < 3; channel++) {
        const upper =
          source[upperOffset + channel]! * (1 - fractionX) + source[upperOffset + rightStep + channel]! * fractionX;
        const lower =
          source[lowerOffset + channel]! * (1 - fractionX) + source[lowerOffset + rightStep + channel]! * fractionX;
        sums[outputOffset + channel]! += (upper + (lower - upper) * fractionY) * sampleWeight;
      }
    }
  }
  return { data: new Uint8Array(sums), width, height };
}
