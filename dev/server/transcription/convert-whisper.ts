import { readFile } from 'node:fs/promises';
import { readSafetensors } from '../gguf/read-safetensors.ts';
import { writeGguf, type GgufTensor } from '../gguf/write-gguf.ts';
import { createWhisperMetadata, type WhisperConfiguration } from './whisper-metadata.ts';

export type WhisperFileKey = keyof WhisperConfiguration | 'weights';

/** Applied in order, these turn a Transformers tensor name into transcribe.cpp's. */
const TENSOR_NAME_REPLACEMENTS: [string | RegExp, string][] = [
  [/^model\.(enc|dec)oder/, '$1'],
  ['.layers.', '.blocks.'],
  ['conv1', 'conv.0'],
  ['conv2', 'conv.1'],
  ['embed_positions', 'pos_emb'],
  ['embed_tokens', 'token_embd'],
  ['.layer_norm', '.final_norm'],
  ['final_layer_norm', 'norm_ffn'],
  ['encoder_attn', 'cross_attn'],
  [/(self|cross)_attn_layer_norm/, 'norm_$1'],
  [/^(enc.*)norm_self/, '$1norm_attn'],
  [/^(enc.*)self_attn/, '$1attn'],
  ['_proj', ''],
  ['.fc', '.ffn.fc'],
];

/** The matrices that are read once per token, where memory bandwidth is the limit. The encoder is faster in F32. */
const QUANTIZED_TENSOR_PATTERN = /^dec\..*(token_embd|self_attn\.\w+|cross_attn\.(q|out)|fc\d)\.weight$/;

async function readJsonFile<T>(path: string): Promise<T> {
  return JSON.parse(await readFile(path, 'utf8')) as T;
}

function createFrontendTensors({
  mel_filters: melFilters,
  n_fft: fftLength,
}: WhisperConfiguration['preprocessor']): GgufTensor[] {
  const hannWindow = Float32Array.from(
    { length: fftLength },
    (_, index) => Math.sin((Math.PI * index) / fftLength) ** 2,
  );
  return [
    { name: 'frontend.window', shape: [fftLength], type: 'F32', readValues: () => hannWindow },
    {
      name: 'frontend.mel_filterbank',
      shape: [melFilters.length, fftLength / 2 + 1],
      type: 'F32',
      readValues: () => Float32Array.from(melFilters.flat()),
    },
  ];
}

/** Converts a Whisper checkpoint to a GGUF file for transcribe.cpp. */
export async function convertWhisperToGguf(
  paths: Record<WhisperFileKey, string>,
  windowSeconds: number,
  outputPath: string,
): Promise<void> {
  const configuration: WhisperConfiguration = {
    model: await readJsonFile(paths.model),
    generation: await readJsonFile(paths.generation),
    preprocessor: await readJsonFile(paths.preprocessor),
    tokenizer: await readJsonFile(paths.tokenizer),
  };
  const weights = Array.from(await readSafetensors(paths.weights), ([sourceName, tensor]): GgufTensor => {
    const name = TENSOR_NAME_REPLACEMENTS.reduce(
      (result, [pattern, replacement]) => result.replace(pattern, replacement),
      sourceName,
    );
    return { ...tensor, name, type: QUANTIZED_TENSOR_PATTERN.test(name) ? 'Q8_0' : 'F32' };
  });
  await writeGguf(outputPath, createWhisperMetadata(configuration, windowSeconds), [
    ...createFrontendTensors(configuration.preprocessor),
    ...weights,
  ]);
}
