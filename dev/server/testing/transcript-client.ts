import { MAX_POLL_TIMEOUT_MS, transcriptSchema, type Transcript } from '@translator-scanner/contracts';

export function uploadClip(serverUrl: string, audio: BlobPart, language: string): Promise<Response> {
  const body = new FormData();
  body.append('audio', new Blob([audio], { type: 'audio/wav' }), 'clip.wav');
  body.append('language_code', language);
  return fetch(`${serverUrl}/api/transcripts`, { method: 'POST', body });
}

/** Uploads `audio` and polls until the job ends. */
export async function transcribeClip(serverUrl: string, audio: BlobPart, language: string): Promise<Transcript> {
  let response = await uploadClip(serverUrl, audio, language);
  while (response.ok) {
    const transcript = transcriptSchema.parse(await response.json());
    if (transcript.status === 'completed' || transcript.status === 'error') return transcript;
    response = await fetch(`${serverUrl}/api/transcripts/${transcript.id}?pollTimeoutMs=${MAX_POLL_TIMEOUT_MS}`);
  }
  throw new Error(`${response.url} replied ${response.status}: ${await response.text()}`);
}
