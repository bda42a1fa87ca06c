import type { GgufMetadata } from '../gguf/write-gguf.ts';

type StackName = 'encoder' | 'decoder';

/** The parsed JSON files of a Whisper repository in the Transformers format. */
export interface WhisperConfiguration {
  model: Record<
    | `${StackName}_${'layers' | 'attention_heads' | 'ffn_dim'}`
    | `max_${'source' | 'target'}_positions`
    | 'd_model'
    | 'num_mel_bins'
    | 'vocab_size',
    number
  >;
  generation: Record<`${'decoder_start' | 'no_timestamps' | 'prev_sot' | 'eos'}_token_id`, number> & {
    lang_to_id: Record<string, number>;
    task_to_id: { transcribe: number; translate: number };
    suppress_tokens: number[];
    begin_suppress_tokens: number[];
  };
  preprocessor: { sampling_rate: number; n_fft: number; hop_length: number; mel_filters: number[][] };
  tokenizer: {
    model: { vocab: Record<string, number>; merges: string[] };
    added_tokens: { id: number; content: string; special: boolean }[];
  };
}

const NORMAL_TOKEN_TYPE = 1;
const CONTROL_TOKEN_TYPE = 3;

function addKeyPrefix(prefix: string, metadata: GgufMetadata): GgufMetadata {
  return Object.fromEntries(Object.entries(metadata).map(([key, value]) => [`${prefix}.${key}`, value]));
}

function createTokenizerMetadata({ model, generation, tokenizer }: WhisperConfiguration): GgufMetadata {
  const tokens: string[] = [];
  const tokenTypes = new Int32Array(model.vocab_size).fill(NORMAL_TOKEN_TYPE);
  for (const [token, id] of Object.entries(tokenizer.model.vocab)) tokens[id] = token;
  for (const { id, content, special } of tokenizer.added_tokens) {
    tokens[id] = content;
    if (special) tokenTypes[id] = CONTROL_TOKEN_TYPE;
  }
  return addKeyPrefix('tokenizer.ggml', {
    model: 'gpt2',
    pre: 'gpt2',
    tokens,
    token_type: tokenTypes,
    merges: tokenizer.model.merges,
    bos_token_id: generation.eos_token_id,
    eos_token_id: generation.eos_token_id,
  });
}

function createStackMetadata({ model }: WhisperConfiguration, stackName: StackName): GgufMetadata {
  return addKeyPrefix(stackName, {
    n_layers: model[`${stackName}_layers`],
    n_heads: model[`${stackName}_attention_heads`],
    ffn_dim: model[`${stackName}_ffn_dim`],
    d_model: model.d_model,
    activation: 'gelu',
  });
}

/** Returns the metadata that transcribe.cpp reads. The encoder pads or slices its input to `windowSeconds`. */
export function createWhisperMetadata(configuration: WhisperConfiguration, windowSeconds: number): GgufMetadata {
  const { model, generation, preprocessor } = configuration;
  const windowSampleCount = windowSeconds * preprocessor.sampling_rate;
  return {
    'general.architecture': 'whisper',
    'general.languages': Object.keys(generation.lang_to_id).map((token) => token.replace(/[<|>]/g, '')),
    ...addKeyPrefix('stt.capability', { lang_detect: true, translate: true, timestamps: true }),
    ...createTokenizerMetadata(configuration),
    ...addKeyPrefix('stt.whisper', {
      ...createStackMetadata(configuration, 'encoder'),
      ...createStackMetadata(configuration, 'decoder'),
      'encoder.num_mel_bins': model.num_mel_bins,
      'encoder.max_source_positions': model.max_source_positions,
      'decoder.max_target_positions': model.max_target_positions,
      'decoder.vocab_size': model.vocab_size,
      decoder_start_token_id: generation.decoder_start_token_id,
      no_timestamps_token_id: generation.no_timestamps_token_id,
      prev_sot_token_id: generation.prev_sot_token_id,
      transcribe_token_id: generation.task_to_id.transcribe,
      translate_token_id: generation.task_to_id.translate,
      suppress_tokens: Int32Array.from(generation.suppress_tokens),
      begin_suppress_tokens: Int32Array.from(generation.begin_suppress_tokens),
    }),
    ...addKeyPrefix('stt.frontend', {
      type: 'mel',
      window: 'hann_periodic',
      normalize: 'whisper_logmel',
      num_mels: model.num_mel_bins,
      sample_rate: preprocessor.sampling_rate,
      n_fft: preprocessor.n_fft,
      win_length: preprocessor.n_fft,
      hop_length: preprocessor.hop_length,
      chunk_length: windowSeconds,
      n_samples: windowSampleCount,
      nb_max_frames: windowSampleCount / preprocessor.hop_length,
    }),
  };
}
