import { readFile } from 'node:fs/promises';
import { readSafetensors } from '../gguf/read-safetensors.ts';
import { writeGguf, type GgufMetadata, type GgufTensor } from '../gguf/write-gguf.ts';
import { createUnigramTokenizerMetadata } from './unigram-tokenizer-metadata.ts';

interface TokenizerFile {
  added_tokens: { id: number }[];
  normalizer: { precompiled_charsmap: string };
  model: { vocab: [piece: string, score: number][] };
}

const T5_SMALL_METADATA: GgufMetadata = {
  'general.architecture': 't5',
  't5.context_length': 512,
  't5.embedding_length': 512,
  't5.feed_forward_length': 2048,
  't5.block_count': 6,
  't5.attention.head_count': 8,
  't5.attention.key_length': 64,
  't5.attention.value_length': 64,
  't5.attention.relative_buckets_count': 32,
  't5.attention.layer_norm_rms_epsilon': { float32: 1e-6 },
  't5.decoder_start_token_id': 0,
};

/** Replacements that turn a Transformers tensor name into llama.cpp's, applied in order. */
const TENSOR_NAME_REPLACEMENTS: [RegExp, string][] = [
  [/^shared/, 'token_embd'],
  [/^(enc|dec)oder/, '$1'],
  [/block/, 'blk'],
  [/final_layer_norm/, 'output_norm'],
  [/layer\.0\.layer_norm/, 'attn_norm'],
  [/^(dec.*)layer\.1\.layer_norm/, '$1cross_attn_norm'],
  [/layer\.\d\.layer_norm/, 'ffn_norm'],
  [/layer\.0\.SelfAttention\./, 'attn_'],
  [/layer\.1\.EncDecAttention\./, 'cross_attn_'],
  [/relative_attention_bias/, 'rel_b'],
  [/layer\.\d\.DenseReluDense\.wi/, 'ffn_up'],
  [/layer\.\d\.DenseReluDense\.wo/, 'ffn_down'],
];

async function readTokenizerMetadata(path: string): Promise<GgufMetadata> {
  const { added_tokens: addedTokens, normalizer, model } = JSON.parse(await readFile(path, 'utf8')) as TokenizerFile;
  return {
    ...createUnigramTokenizerMetadata({
      vocabularySize: 32_128,
      pieces: model.vocab,
      controlTokenIds: addedTokens.map(({ id }) => id),
      unknownTokenId: 2,
    }),
    'tokenizer.ggml.precompiled_charsmap': Int8Array.from(Buffer.from(normalizer.precompiled_charsmap, 'base64')),
    'tokenizer.ggml.add_space_prefix': true,
    'tokenizer.ggml.remove_extra_whitespaces': true,
    'tokenizer.ggml.add_eos_token': true,
    'tokenizer.ggml.padding_token_id': 0,
    'tokenizer.ggml.eos_token_id': 1,
  };
}

export async function convertT5ToGguf(
  paths: { weights: string; tokenizer: string },
  outputPath: string,
): Promise<void> {
  const tensors = Array.from(await readSafetensors(paths.weights), ([sourceName, tensor]): GgufTensor => {
    const name = TENSOR_NAME_REPLACEMENTS.reduce((result, replacement) => result.replace(...replacement), sourceName);
    return { ...tensor, name, type: /norm|rel_b/.test(name) ? 'F32' : 'Q8_0' };
  });
  await writeGguf(outputPath, { ...T5_SMALL_METADATA, ...(await readTokenizerMetadata(paths.tokenizer)) }, tensors);
}
