import type { Point } from '@translator-scanner/contracts';

interface Component {
  /** The corners of each horizontal pixel run. */
  outlinePoints: Point[];
  meanProbability: number;
}

/** Finds the 8-connected regions of a row-major map whose values exceed `threshold`, by scanline flood fill. */
export function findConnectedComponents(probabilities: Float32Array, width: number, threshold: number): Component[] {
  const unvisited = probabilities.slice();
  const components: Component[] = [];
  for (let seedIndex = 0; seedIndex < unvisited.length; seedIndex++) {
    if (unvisited[seedIndex]! <= threshold) continue;
    const outlinePoints: Point[] = [];
    const stack = [seedIndex];
    let [probabilitySum, pixelCount] = [0, 0];
    for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
      if (unvisited[index]! <= threshold) continue;
      const y = Math.floor(index / width);
      const rowOffset = y * width;
      let start = index - rowOffset;
      while (start > 0 && unvisited[rowOffset + start - 1]! > threshold) start--;
      let end = start;
      for (; end < width && unvisited[rowOffset + end]! > threshold; end++) {
        probabilitySum += unvisited[rowOffset + end]!;
        unvisited[rowOffset + end] = 0;
      }
      pixelCount += end - start;
      outlinePoints.push([start, y], [end, y], [start, y + 1], [end, y + 1]);
      for (const neighborOffset of [rowOffset - width, rowOffset + width]) {
        if (neighborOffset < 0 || neighborOffset >= unvisited.length) continue;
        for (let x = Math.max(0, start - 1); x < Math.min(width, end + 1); x++) {
          if (unvisited[neighborOffset + x]! > threshold) stack.push(neighborOffset + x);
        }
      }
    }
    components.push({ outlinePoints, meanProbability: probabilitySum / pixelCount });
  }
  return components;
}
