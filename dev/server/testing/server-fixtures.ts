import { encodeWav } from '@translator-scanner/server/transcription/audio/encode-wav.ts';
import { KNOWN_ANSWER } from '@translator-scanner/server/transcription/known-answer.ts';
import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import { createTestServer } from './create-test-server.ts';
import { startServerProcess, type ServerProcess } from './server-process.ts';

export const SAMPLE_WAV_FILE = encodeWav(KNOWN_ANSWER.samples);

export async function createSampleImageRequest(): Promise<{ mimeType: string; data: string }> {
  const image = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  return { mimeType: 'image/jpeg', data: image.toString('base64') };
}

/** Builds an in-process server that closes when the current test ends. */
export async function createScopedServer(options?: Parameters<typeof createTestServer>[0]): Promise<FastifyInstance> {
  const server = await createTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

export function listenOnLoopback(server: FastifyInstance): Promise<string> {
  return server.listen({ host: '127.0.0.1', port: 0 });
}

/** Starts `scripted-main.ts` as a process that is killed when the current test ends. */
export async function startScriptedServer(environment?: Record<string, string>): Promise<ServerProcess> {
  const server = await startServerProcess({ entryPath: `${import.meta.dirname}/scripted-main.ts`, environment });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}
