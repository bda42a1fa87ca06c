import { readFileSync } from 'node:fs';
import { decodeWav } from './audio/decode-wav.ts';

/** "The museum is open today.", synthesized with Piper's voice trained on the public-domain LJ Speech data set. */
export const KNOWN_ANSWER = {
  samples: decodeWav(readFileSync(new URL('./known-answer.wav', import.meta.url))),
  language: 'en',
  keyword: 'museum',
};
