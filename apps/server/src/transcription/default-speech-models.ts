import type { SpeechManifest } from './speech-manifest.ts';

const CHINESE_LANGUAGE_CODES = { 'zh-Hans': 'zh', 'zh-Hant': 'zh' };
export const WHISPER_LANGUAGE_CODES = { ...CHINESE_LANGUAGE_CODES, nb: 'no', fil: 'tl' };

/**
 * The fastest model comes first. Each lists the languages in which its FLEURS error rate, as published in
 * handy-computer/transcribe.cpp `docs/models`, is under 30%.
 */
export const DEFAULT_SPEECH_MANIFEST: SpeechManifest = {
  voiceActivityModel: {
    repository: 'handy-computer/silero-vad-v6.2-gguf',
    revision: '97bbd75179f535e4708bccdf61e9278b8b60dfc7',
    file: 'silero-vad-v6.2-F32.gguf',
    byteCount: 1_241_056,
    sha256: '0d871a800c420fdd5d1b17a3aea4296d1c39608f0ff4a9295eb76457eb1c88e6',
  },
  models: [
    {
      name: 'Parakeet Ultra',
      file: {
        repository: 'handy-computer/parakeet-ultra-gguf',
        revision: '39eeb55181f0d354fd934f06e92fd8d5037fed8e',
        file: 'parakeet-ultra-Q8_0.gguf',
        byteCount: 740_363_168,
        sha256: '007a59761e9258779f189df396b50d12b83bb5b79e66df4b955c230d2f2a0a59',
      },
      languages: 'bg cs da de en es et fi fr hr hu it lt lv mt nl pl pt ro ru sk sl sv uk'.split(' '),
      maxChunkSeconds: 30,
    },
    {
      name: 'Qwen3-ASR 0.6B',
      file: {
        repository: 'handy-computer/Qwen3-ASR-0.6B-gguf',
        revision: 'e4e16599b900eb0cb36e524514756bb92eb092b7',
        file: 'Qwen3-ASR-0.6B-Q8_0.gguf',
        byteCount: 850_423_456,
        sha256: 'f081b2d5e23bd669d92cc331d722a8a0681943b8e6f34b48996fd5c319b5acd8',
      },
      languages: 'ar de en es fr hi id it ja ko ms nl pl pt ru th tr vi yue zh-Hans zh-Hant'.split(' '),
      languageCodes: CHINESE_LANGUAGE_CODES,
      // Its output limit can be as low as 256 tokens, and Hindi takes about one token per character.
      maxChunkSeconds: 15,
    },
    {
      name: 'Whisper large-v3-turbo',
      file: {
        repository: 'handy-computer/whisper-large-v3-turbo-gguf',
        revision: '18ada752005f5fddef499256f9a458d0b37a203a',
        file: 'whisper-large-v3-turbo-Q8_0.gguf',
        byteCount: 886_381_728,
        sha256: '257aa7ec9121c22c167d5e2c49e3e76b4ba0e6e27ebc13074eba0a80f8190220',
      },
      languages:
        'ar az bg ca cs da de el en es et fi fil fr gl he hi hr hu id is it ja kk ko lt lv mk ms nb nl pl pt ro ru sk sl sv ta th tr uk ur vi zh-Hans zh-Hant'.split(
          ' ',
        ),
      languageCodes: WHISPER_LANGUAGE_CODES,
      maxChunkSeconds: 30,
    },
  ],
};
