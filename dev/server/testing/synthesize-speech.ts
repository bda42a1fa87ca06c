import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { decodeWav } from '@translator-scanner/server/transcription/audio/decode-wav.ts';
import { encodeWav } from '@translator-scanner/server/transcription/audio/encode-wav.ts';
import { SAMPLE_RATE } from '@translator-scanner/server/transcription/transcription-engine.ts';

/** whisper-base transcribes this sentence correctly from espeak-ng's voice. */
export const SPOKEN_SENTENCE = 'The museum is closed today.';

/** Returns 16 kHz mono samples of `text`. Requires `espeak-ng` on the PATH. */
export function synthesizeSpeech(text = SPOKEN_SENTENCE, voice = 'en-us'): Float32Array {
  return decodeWav(execFileSync('espeak-ng', ['--stdout', '-v', voice, '-s', '150', text], { maxBuffer: 2 ** 24 }));
}

export function createSilence(durationSeconds: number): Float32Array {
  return new Float32Array(Math.round(durationSeconds * SAMPLE_RATE));
}

export function concatenateSamples(...clips: Float32Array[]): Float32Array {
  return Float32Array.from(clips.flatMap((clip) => Array.from(clip)));
}

/** Writes a WAV file for Chromium's fake microphone, with silence that covers the recorder's start and stop. */
export function writeSpeechFile(outputPath: string, text = SPOKEN_SENTENCE, voice = 'en-us'): { durationMs: number } {
  const samples = concatenateSamples(createSilence(0.7), synthesizeSpeech(text, voice), createSilence(0.5));
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, encodeWav(samples));
  return { durationMs: Math.ceil((samples.length / SAMPLE_RATE) * 1000) };
}
