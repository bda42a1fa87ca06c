import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

export interface FakeMediaPaths {
  /** A file from `writeCameraFixture`. */
  cameraPath?: string;
  /** A WAV file. It plays once each time the microphone opens. */
  microphonePath?: string;
}

/** Writes `image` (any format that sharp reads, with even dimensions) as a one-frame Y4M video. */
export async function writeCameraFixture(path: string, image: Uint8Array): Promise<void> {
  const { data, info } = await sharp(image)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const pixelCount = width * height;
  const planes = Buffer.alloc(pixelCount * 1.5);
  // BT.601 limited range, with 4:2:0 chroma.
  for (let index = 0; index < pixelCount; index++) {
    const red = data[index * 3]!;
    const green = data[index * 3 + 1]!;
    const blue = data[index * 3 + 2]!;
    const chromaIndex = Math.floor(index / width / 2) * (width / 2) + ((index % width) >> 1);
    planes[index] = 16.5 + 0.257 * red + 0.504 * green + 0.098 * blue;
    planes[pixelCount + chromaIndex] = 128.5 - 0.148 * red - 0.291 * green + 0.439 * blue;
    planes[pixelCount * 1.25 + chromaIndex] = 128.5 + 0.439 * red - 0.368 * green - 0.071 * blue;
  }
  await writeFile(path, [`YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`, planes]);
}

export function getFakeMediaArguments({ cameraPath, microphonePath }: FakeMediaPaths): string[] {
  return [
    '--use-fake-device-for-media-stream',
    ...(cameraPath ? [`--use-file-for-fake-video-capture=${cameraPath}`] : []),
    ...(microphonePath ? [`--use-file-for-fake-audio-capture=${microphonePath}%noloop`] : []),
  ];
}
