import type { GgufMetadata } from '../gguf/write-gguf.ts';

interface UnigramVocabulary {
  /** The embedding matrix's row count. An id with no piece is marked as unused. */
  vocabularySize: number;
  pieces: [text: string, score: number][];
  controlTokenIds: number[];
  unknownTokenId: number;
}

const TOKEN_TYPES = { normal: 1, unknown: 2, control: 3, unused: 5 };

export function createUnigramTokenizerMetadata(vocabulary: UnigramVocabulary): GgufMetadata {
  const pieces = Array.from({ length: vocabulary.vocabularySize }, (_, id) => vocabulary.pieces[id]);
  const tokenTypes = Int32Array.from(pieces, (piece) => (piece ? TOKEN_TYPES.normal : TOKEN_TYPES.unused));
  for (const id of vocabulary.controlTokenIds) tokenTypes[id] = TOKEN_TYPES.control;
  tokenTypes[vocabulary.unknownTokenId] = TOKEN_TYPES.unknown;
  return {
    // llama.cpp's name for every unigram tokenizer.
    'tokenizer.ggml.model': 't5',
    'tokenizer.ggml.tokens': pieces.map((piece, id) => piece?.[0] ?? `[PAD${id}]`),
    'tokenizer.ggml.scores': Float32Array.from(pieces, (piece) => piece?.[1] ?? -10_000),
    'tokenizer.ggml.token_type': tokenTypes,
    'tokenizer.ggml.unknown_token_id': vocabulary.unknownTokenId,
    'tokenizer.ggml.add_bos_token': false,
  };
}
