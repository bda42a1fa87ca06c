import { InferenceSession, Tensor, type TypedTensor } from 'onnxruntime-node';
import type { RgbImage } from './image/rgb-image.ts';

/** Per input channel, in the order blue, green, red, for pixel values from 0 to 1. */
interface InputNormalization {
  means: readonly number[];
  standardDeviations: readonly number[];
}

export type ImageModel = (image: RgbImage) => Promise<TypedTensor<'float32'>>;

function createInputTensor({ data, width, height }: RgbImage, normalization: InputNormalization): Tensor {
  const pixelCount = width * height;
  const values = new Float32Array(pixelCount * 3);
  for (let channel = 0; channel < 3; channel++) {
    const mean = normalization.means[channel]! * 255;
    const scale = 1 / (normalization.standardDeviations[channel]! * 255);
    for (let index = 0; index < pixelCount; index++) {
      values[channel * pixelCount + index] = (data[index * 3 + 2 - channel]! - mean) * scale;
    }
  }
  return new Tensor('float32', values, [1, 3, height, width]);
}

/** Loads a model with one planar BGR input and one float output. */
export async function loadImageModel(
  modelPath: string,
  threadCount: number,
  normalization: InputNormalization,
): Promise<ImageModel> {
  const session = await InferenceSession.create(modelPath, {
    intraOpNumThreads: threadCount,
    interOpNumThreads: 1,
    // A memory pattern is planned and cached per input shape, and almost every input has a new shape.
    enableMemPattern: false,
    logSeverityLevel: 3,
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  return async (image) => {
    const outputs = await session.run({ [session.inputNames[0]!]: createInputTensor(image, normalization) });
    return outputs[session.outputNames[0]!] as TypedTensor<'float32'>;
  };
}
