import type { EngineContext } from '../engines/engine.ts';
import { readManifestEntry } from '../models/model-manifest.ts';
import { checkKnownAnswer } from './check-known-answer.ts';
import { createLlamaEngine } from './llama/llama-engine.ts';
import { startLlamaProcess } from './llama/llama-process.ts';
import type { TranslationEngine } from './translation-engine.ts';
import { DEFAULT_TRANSLATION_MANIFEST, translationManifestSchema } from './translation-manifest.ts';

export async function loadTranslationEngine(context: EngineContext): Promise<TranslationEngine> {
  const { configuration, modelStore, signal, updateStatus } = context;
  const manifest =
    readManifestEntry(configuration, 'translation', translationManifestSchema) ?? DEFAULT_TRANSLATION_MANIFEST;
  updateStatus({ model: manifest.name });
  const { modelPath } = await modelStore.resolveFiles({ modelPath: manifest.file }, context);
  const llamaProcess = await startLlamaProcess({
    manifest,
    modelPath,
    threadCount: configuration.INFERENCE_THREAD_COUNT,
  });
  const engine = createLlamaEngine(manifest, llamaProcess);
  await checkKnownAnswer(engine, manifest.knownAnswer, signal);
  return engine;
}
