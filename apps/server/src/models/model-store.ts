import { access, mkdir, rename } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import PQueue from 'p-queue';
import { lock } from 'proper-lockfile';
import type { Configuration } from '../configuration.ts';
import type { EngineContext } from '../engines/engine.ts';
import { downloadModelFile, getFileSize } from './download-model-file.ts';
import type { HubFile, ModelFile } from './model-file.ts';

type DownloadContext = Pick<EngineContext, 'signal' | 'updateStatus'>;

/** Runs `createFile` unless `path` exists. The lock covers servers that share one `MODEL_DIRECTORY`. */
async function ensureFile(path: string, createFile: () => Promise<void>): Promise<void> {
  if (getFileSize(path) > 0) return;
  await mkdir(dirname(path), { recursive: true });
  const releaseLock = await lock(path, {
    realpath: false,
    stale: 30_000,
    retries: { forever: true, maxTimeout: 1000 },
  });
  try {
    if (getFileSize(path) === 0) await createFile();
  } finally {
    await releaseLock();
  }
}

/** The cache of model files in `MODEL_DIRECTORY`. */
export class ModelStore {
  readonly #configuration: Configuration;
  readonly #downloadQueue = new PQueue({ concurrency: 1 });

  constructor(configuration: Configuration) {
    this.#configuration = configuration;
  }

  /** Downloads the files that are not cached, and returns each file's local path under the same key. */
  async resolveFiles<Key extends string>(
    files: Record<Key, ModelFile>,
    context: DownloadContext,
  ): Promise<Record<Key, string>> {
    const missingFiles = Object.values<ModelFile>(files).filter(
      (file): file is HubFile => 'repository' in file && getFileSize(this.#getPath(file)) === 0,
    );
    if (missingFiles.length > 0) await this.#downloadFiles(missingFiles, context);
    const entries = Object.entries<ModelFile>(files).map(([key, file]) => [key, this.#getPath(file)] as const);
    await Promise.all(entries.map(([, path]) => access(path)));
    return Object.fromEntries(entries) as Record<Key, string>;
  }

  /** Returns the path of a file converted from a model. `fileName` must change whenever its content would. */
  async resolveDerivedFile(fileName: string, writeFile: (outputPath: string) => Promise<void>): Promise<string> {
    const path = resolve(this.#configuration.MODEL_DIRECTORY, 'derived', fileName);
    await ensureFile(path, async () => {
      await writeFile(`${path}.partial`);
      await rename(`${path}.partial`, path);
    });
    return path;
  }

  #getPath(file: ModelFile): string {
    const { MODEL_DIRECTORY, MODEL_MANIFEST = '.' } = this.#configuration;
    return 'path' in file
      ? resolve(dirname(MODEL_MANIFEST), file.path)
      : resolve(MODEL_DIRECTORY, file.repository, file.revision, file.file);
  }

  async #downloadFiles(files: HubFile[], { signal, updateStatus }: DownloadContext): Promise<void> {
    const totalBytes = files.reduce((sum, file) => sum + file.byteCount, 0);
    updateStatus({ state: 'downloading', downloadedBytes: 0, totalBytes });
    await this.#downloadQueue.add(async () => {
      let completedBytes = 0;
      const onProgress = (byteCount: number): void => updateStatus({ downloadedBytes: completedBytes + byteCount });
      for (const file of files) {
        const outputPath = this.#getPath(file);
        const hubUrl = this.#configuration.HF_ENDPOINT;
        await ensureFile(outputPath, () => downloadModelFile(file, { hubUrl, outputPath, signal, onProgress }));
        completedBytes += file.byteCount;
      }
    });
    updateStatus({ state: 'loading' });
  }
}
