import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import pRetry, { AbortError } from 'p-retry';
import type { HubFile } from './model-file.ts';

export class ModelDownloadError extends Error {
  override readonly name = 'ModelDownloadError';
}

interface DownloadOptions {
  hubUrl: string;
  outputPath: string;
  signal: AbortSignal;
  onProgress: (downloadedBytes: number) => void;
}

export function getFileSize(path: string): number {
  return statSync(path, { throwIfNoEntry: false })?.size ?? 0;
}

async function downloadRemainingBytes(
  file: HubFile,
  partialPath: string,
  { hubUrl, signal, onProgress }: DownloadOptions,
): Promise<void> {
  const offset = getFileSize(partialPath);
  if (offset >= file.byteCount) return;
  const url = `${hubUrl.replace(/\/$/, '')}/${file.repository}/resolve/${file.revision}/${file.file}`;
  const response = await fetch(url, { signal, headers: offset > 0 ? { range: `bytes=${offset}-` } : {} });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    const error = new Error(`HTTP ${response.status}`);
    throw response.status === 429 || response.status >= 500 ? error : new AbortError(error);
  }
  // A server that ignores Range replies 200 with the whole file.
  let downloadedBytes = response.status === 206 ? offset : 0;
  await pipeline(
    response.body,
    async function* countBytes(chunks: AsyncIterable<Uint8Array>) {
      for await (const chunk of chunks) {
        downloadedBytes += chunk.length;
        onProgress(downloadedBytes);
        yield chunk;
      }
    },
    createWriteStream(partialPath, { flags: downloadedBytes > 0 ? 'a' : 'w', flush: true }),
  );
}

async function verifyChecksum(path: string, expectedSha256: string): Promise<void> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  const actualSha256 = hash.digest('hex');
  if (actualSha256 === expectedSha256) return;
  await rm(path);
  throw new Error(`SHA-256 is ${actualSha256}, expected ${expectedSha256}`);
}

/** Resumes an interrupted download. `outputPath` is created only once the checksum matches. */
export async function downloadModelFile(file: HubFile, options: DownloadOptions): Promise<void> {
  const partialPath = `${options.outputPath}.partial`;
  try {
    await pRetry(() => downloadRemainingBytes(file, partialPath, options), {
      retries: 4,
      minTimeout: 250,
      signal: options.signal,
    });
    await verifyChecksum(partialPath, file.sha256);
    await rename(partialPath, options.outputPath);
  } catch (cause) {
    throw new ModelDownloadError(`Download of ${file.repository}/${file.file} failed: ${(cause as Error).message}`, {
      cause,
    });
  }
}
