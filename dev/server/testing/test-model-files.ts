import { resolve } from 'node:path';

export const HAS_TEST_MODELS = Boolean(process.env.TEST_MODEL_DIRECTORY);

/** Paths of the test-only model files that `.ci/run` unpacks. They exist only when `HAS_TEST_MODELS` is true. */
export const TEST_MODEL_PATHS = {
  gemma: getTestModelPath('gemma-3-270m-q4_k_m.gguf'),
  textDetector: getTestModelPath('PP-OCRv6_det_small.onnx'),
  textRecognizer: getTestModelPath('PP-OCRv6_rec_small.onnx'),
  textRecognizerConfiguration: getTestModelPath('inference.yml'),
  sileroVad: getTestModelPath('silero_vad_v6.onnx'),
};

function getTestModelPath(fileName: string): string {
  return resolve(process.env.TEST_MODEL_DIRECTORY ?? '', fileName);
}
