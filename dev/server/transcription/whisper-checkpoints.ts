import type { HubFile } from '@translator-scanner/server/models/model-file.ts';
import type { WhisperFileKey } from './convert-whisper.ts';

const BASE_REVISION = { repository: 'openai/whisper-base', revision: 'e37978b90ca9030d5170a5c07aadb050351a65bb' };
const SMALL_REVISION = { repository: 'openai/whisper-small', revision: '973afd24965f72e36ca33b3055d56a652f456b4d' };
const PREPROCESSOR_FILE = {
  file: 'preprocessor_config.json',
  byteCount: 184_990,
  sha256: '9b5cd03a36fbb8a627c64d98a5b5b126ead95a77720723944487311f0110b666',
};
const TOKENIZER_FILE = {
  file: 'tokenizer.json',
  byteCount: 2_480_466,
  sha256: '27fc476bfe7f17299480be2273fc0608e4d5a99aba2ab5dec5374b4482d1a566',
};

export const WHISPER_CHECKPOINTS = {
  'whisper-base': {
    model: {
      ...BASE_REVISION,
      file: 'config.json',
      byteCount: 1983,
      sha256: 'a153c53883a6799b6f056b4a8d1a515c9926d03994682ba88a7616618d7da0c1',
    },
    generation: {
      ...BASE_REVISION,
      file: 'generation_config.json',
      byteCount: 3807,
      sha256: '444b3f636d2fff89dd9ecf549e2a085b61f7ff0fa0246d4628bac6a3b8cc9ba4',
    },
    preprocessor: { ...BASE_REVISION, ...PREPROCESSOR_FILE },
    tokenizer: { ...BASE_REVISION, ...TOKENIZER_FILE },
    weights: {
      ...BASE_REVISION,
      file: 'model.safetensors',
      byteCount: 290_403_936,
      sha256: '07cadb9f25677c8d50df603e66a98fbd842cce45047139baeb16e6219a1e807b',
    },
  },
  'whisper-small': {
    model: {
      ...SMALL_REVISION,
      file: 'config.json',
      byteCount: 1967,
      sha256: 'e6a2b489da1b5aed65a8eb8d1e7466fa867ad5643a8bc138ba708bd56b2875c4',
    },
    generation: {
      ...SMALL_REVISION,
      file: 'generation_config.json',
      byteCount: 3868,
      sha256: '71565b8ef50d0bf7a1193ed4bbed195b94e70c18894d81bba2f1233dcec3ab53',
    },
    preprocessor: { ...SMALL_REVISION, ...PREPROCESSOR_FILE },
    tokenizer: { ...SMALL_REVISION, ...TOKENIZER_FILE },
    weights: {
      ...SMALL_REVISION,
      file: 'model.safetensors',
      byteCount: 966_995_080,
      sha256: '1d7734884874f1a1513ed9aa760a4f8e97aaa02fd6d93a3a85d27b2ae9ca596b',
    },
  },
} satisfies Record<string, Record<WhisperFileKey, HubFile>>;
