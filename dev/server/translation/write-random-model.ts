import { createHash } from 'node:crypto';
import { BLOCK_LAYOUTS } from '../gguf/tensor-encoding.ts';
import { writeGguf, type GgufTensor } from '../gguf/write-gguf.ts';
import { createUnigramTokenizerMetadata } from './unigram-tokenizer-metadata.ts';

export interface ModelShape {
  layerCount: number;
  hiddenSize: number;
  feedForwardSize: number;
  headCount: number;
  keyValueHeadCount: number;
}

const VOCABULARY_SIZE = 120_818;
const CONTROL_PIECES = { 120_000: '<bos>', 120_006: '<user>', 120_007: '<assistant>', 120_020: '<eos>' };
const RANDOM_BLOCK_COUNT = 4099;

/** Fills the tensor with seeded random blocks whose F16 scales keep the activations finite. */
function createRandomMatrix(name: string, shape: [number, number], type: 'Q4_K' | 'Q6_K'): GgufTensor {
  const { valueCount, byteCount } = BLOCK_LAYOUTS[type];
  const scalesByOffset = type === 'Q4_K' ? { 0: 1e-4, 2: 7.5e-4 } : { 208: 1e-4 };
  const readValues = (): Uint8Array => {
    const blocks = createHash('shake128', { outputLength: RANDOM_BLOCK_COUNT * byteCount })
      .update(name)
      .digest();
    const view = new DataView(blocks.buffer, blocks.byteOffset);
    for (const [offset, scale] of Object.entries(scalesByOffset)) {
      for (let index = Number(offset); index < blocks.length; index += byteCount) view.setFloat16(index, scale, true);
    }
    return Buffer.alloc(((shape[0] * shape[1]) / valueCount) * byteCount, blocks);
  };
  return { name: `${name}.weight`, shape, type, readValues };
}

function createNormWeights(name: string, size: number): GgufTensor {
  return { name: `${name}.weight`, shape: [size], type: 'F32', readValues: () => new Float32Array(size).fill(1) };
}

function createLayerTensors(layerIndex: number, shape: ModelShape): GgufTensor[] {
  const { layerCount, hiddenSize, feedForwardSize, headCount, keyValueHeadCount } = shape;
  const headSize = hiddenSize / headCount;
  // Q4_K_M gives more bits to two matrices in the first and last eighth of the layers, and in every third between.
  const isOuterLayer = layerIndex < layerCount / 8 || layerIndex >= (7 * layerCount) / 8;
  const mixedType = isOuterLayer || (layerIndex - layerCount / 8) % 3 === 2 ? 'Q6_K' : 'Q4_K';
  const prefix = `blk.${layerIndex}`;
  return [
    createNormWeights(`${prefix}.attn_norm`, hiddenSize),
    createNormWeights(`${prefix}.attn_q_norm`, headSize),
    createNormWeights(`${prefix}.attn_k_norm`, headSize),
    createNormWeights(`${prefix}.ffn_norm`, hiddenSize),
    createRandomMatrix(`${prefix}.attn_q`, [hiddenSize, hiddenSize], 'Q4_K'),
    createRandomMatrix(`${prefix}.attn_k`, [headSize * keyValueHeadCount, hiddenSize], 'Q4_K'),
    createRandomMatrix(`${prefix}.attn_v`, [headSize * keyValueHeadCount, hiddenSize], mixedType),
    createRandomMatrix(`${prefix}.attn_output`, [hiddenSize, hiddenSize], 'Q4_K'),
    createRandomMatrix(`${prefix}.ffn_gate`, [feedForwardSize, hiddenSize], 'Q4_K'),
    createRandomMatrix(`${prefix}.ffn_up`, [feedForwardSize, hiddenSize], 'Q4_K'),
    createRandomMatrix(`${prefix}.ffn_down`, [hiddenSize, feedForwardSize], mixedType),
  ];
}

/**
 * Writes random weights in the default model's architecture, quantization and vocabulary size.
 * The tokenizer has one token for each word and each character of `vocabularyText`.
 */
export async function writeRandomModel(outputPath: string, shape: ModelShape, vocabularyText: string): Promise<void> {
  const text = vocabularyText.replaceAll(' ', '▁');
  const words = (text.match(/\p{L}+/gu) ?? []).flatMap((word) => [word, `▁${word}`]);
  const pieces = Object.assign([...new Set(['<unk>', ...words, ...text])], CONTROL_PIECES);
  await writeGguf(
    outputPath,
    {
      'general.architecture': 'hunyuan-dense',
      'hunyuan-dense.context_length': 32_768,
      'hunyuan-dense.block_count': shape.layerCount,
      'hunyuan-dense.embedding_length': shape.hiddenSize,
      'hunyuan-dense.feed_forward_length': shape.feedForwardSize,
      'hunyuan-dense.attention.head_count': shape.headCount,
      'hunyuan-dense.attention.head_count_kv': shape.keyValueHeadCount,
      'hunyuan-dense.attention.layer_norm_rms_epsilon': { float32: 1e-5 },
      ...createUnigramTokenizerMetadata({
        vocabularySize: VOCABULARY_SIZE,
        pieces: pieces.map((piece) => [piece, -1]),
        controlTokenIds: Object.keys(CONTROL_PIECES).map(Number),
        unknownTokenId: 0,
      }),
      'tokenizer.ggml.add_space_prefix': false,
      'tokenizer.ggml.add_eos_token': false,
      'tokenizer.ggml.bos_token_id': 120_000,
      'tokenizer.ggml.eos_token_id': 120_020,
    },
    [
      createRandomMatrix('token_embd', [VOCABULARY_SIZE, shape.hiddenSize], 'Q6_K'),
      createNormWeights('output_norm', shape.hiddenSize),
      ...Array.from({ length: shape.layerCount }, (_, layerIndex) => createLayerTensors(layerIndex, shape)).flat(),
    ],
  );
}
