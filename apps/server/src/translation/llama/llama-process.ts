import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Engine } from '../../engines/engine.ts';
import { InferenceProcess } from '../../inference/inference-process.ts';
import { MAX_PENDING_SEGMENT_COUNT } from '../translation-engine.ts';
import type { LlamaWorker, LlamaWorkerOptions } from './llama-worker.ts';

export type LlamaProcess = LlamaWorker & Engine;

export async function startLlamaProcess(options: Omit<LlamaWorkerOptions, 'cacheDirectory'>): Promise<LlamaProcess> {
  const cacheDirectory = await mkdtemp(join(tmpdir(), 'translator-scanner-instructions-'));
  const inferenceProcess = new InferenceProcess<LlamaWorker>({
    moduleUrl: new URL('./llama-worker.ts', import.meta.url),
    workerOptions: { ...options, cacheDirectory } satisfies LlamaWorkerOptions,
    maxPendingTaskCount: MAX_PENDING_SEGMENT_COUNT,
    // node-llama-cpp samples each sequence of a batch on its own libuv thread, and llama.cpp reorders the batch's logits
    // on first access without a lock. Concurrent samplers would reorder them twice and take each other's tokens.
    environment: { UV_THREADPOOL_SIZE: '1' },
  });
  return {
    generateText: (request, signal) => inferenceProcess.callMethod('generateText', request, signal),
    async close() {
      await inferenceProcess.close();
      await rm(cacheDirectory, { recursive: true, force: true });
    },
  };
}
