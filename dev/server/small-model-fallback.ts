import type { Engine, EngineLoader } from '@translator-scanner/server/engines/engine.ts';
import { ModelDownloadError } from '@translator-scanner/server/models/download-model-file.ts';

/** Loads the small engine when `isSmallModelRequested` or when the default model cannot be downloaded. */
export function addSmallModelFallback<T extends Engine>(
  loadDefaultEngine: EngineLoader<T>,
  loadSmallEngine: EngineLoader<T>,
  isSmallModelRequested: boolean,
): EngineLoader<T> {
  return async (context) => {
    let notice = 'Selected by --small-models';
    if (!isSmallModelRequested) {
      try {
        return await loadDefaultEngine(context);
      } catch (error) {
        if (!(error instanceof ModelDownloadError) || context.signal.aborted) throw error;
        notice = error.message;
      }
    }
    context.updateStatus({ notice, state: 'loading', downloadedBytes: undefined, totalBytes: undefined });
    return loadSmallEngine(context);
  };
}
