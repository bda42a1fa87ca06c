import { ModelDownloadError } from '@translator-scanner/server/models/download-model-file.ts';
import { expect, test } from 'vitest';
import { addSmallModelFallback } from './small-model-fallback.ts';

async function loadEngine(loadDefaultEngine, isSmallModelRequested = false) {
  const status = {};
  const context = { signal: new AbortController().signal, updateStatus: (update) => Object.assign(status, update) };
  const engine = await addSmallModelFallback(loadDefaultEngine, async () => 'small', isSmallModelRequested)(context);
  return { engine, notice: status.notice };
}

test('loads the default engine unless the small one is requested', async () => {
  expect(await loadEngine(async () => 'default')).toEqual({ engine: 'default' });
  expect(await loadEngine(async () => 'default', true)).toEqual({
    engine: 'small',
    notice: 'Selected by --small-models',
  });
});

test('falls back only after a download failure, and reports its cause', async () => {
  expect(await loadEngine(() => Promise.reject(new ModelDownloadError('HTTP 403')))).toEqual({
    engine: 'small',
    notice: 'HTTP 403',
  });
  await expect(loadEngine(() => Promise.reject(new Error('Invalid manifest')))).rejects.toThrow('Invalid manifest');
});
