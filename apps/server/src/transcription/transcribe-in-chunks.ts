import { measureActiveSeconds } from './audio/audio-levels.ts';
import { splitAudioAtPauses } from './audio/split-audio.ts';
import { SAMPLE_RATE } from './transcription-engine.ts';

const RETRY_CHUNK_SECONDS = 10;
/** In UTF-8 bytes, which vary less between scripts than characters do. Read speech has about 22. */
const MIN_BYTES_PER_ACTIVE_SECOND = 10;

function isTranscriptTooShort(text: string, samples: Float32Array): boolean {
  return Buffer.byteLength(text) < measureActiveSeconds(samples) * MIN_BYTES_PER_ACTIVE_SECOND;
}

/**
 * Returns the non-empty transcripts of consecutive chunks. Whisper can skip whole sentences of a long chunk, so one
 * with too little text for its sound is transcribed again in shorter chunks, and the longer result is kept.
 */
export async function transcribeInChunks(
  samples: Float32Array,
  maxChunkSeconds: number,
  transcribeChunk: (chunk: Float32Array) => Promise<string>,
): Promise<string[]> {
  const texts: string[] = [];
  for (const chunk of splitAudioAtPauses(samples, maxChunkSeconds)) {
    const text = await transcribeChunk(chunk);
    const shouldRetry = chunk.length > RETRY_CHUNK_SECONDS * SAMPLE_RATE && isTranscriptTooShort(text, chunk);
    const retryTexts = shouldRetry ? await transcribeInChunks(chunk, RETRY_CHUNK_SECONDS, transcribeChunk) : [];
    texts.push(...(retryTexts.join('').length > text.length ? retryTexts : [text]));
  }
  return texts.filter(Boolean);
}
