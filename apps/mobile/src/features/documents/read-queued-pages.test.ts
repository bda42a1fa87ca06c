import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { insertDocument } from '../../../../../dev/testing/document-fixtures';
import { createTestStorage } from '../../../../../dev/testing/test-storage';
import { ServiceError } from '../../api/service-error';
import { deleteDocument, findDocument } from '../../database/document-repository';
import { listPages } from '../../database/page-repository';
import { readQueuedPages } from './read-queued-pages';

let storage, document, activeCounts;
beforeEach(async () => {
  storage = await createTestStorage();
  document = await insertDocument(storage, ['a', 'b', 'c', 'd']);
  activeCounts = [];
});

/** The recognized text of a page is its name. `onRequest` may throw. */
function runQueue(onRequest = (_name) => {}) {
  const readImage = async (base64) => {
    await onRequest(atob(base64));
    return { detected: 'en', text: atob(base64) };
  };
  return readQueuedPages({
    storage,
    translationService: { readImage },
    onProgress: (ids) => activeCounts.push(ids.length),
  });
}

const listResults = async () =>
  (await listPages(storage, document.id)).map((page) => page.text || page.ocrError || page.ocrStatus);

test('reads every page once, two at a time', async () => {
  const onRequest = vi.fn();
  await runQueue(onRequest);
  expect(await listResults()).toEqual(['a', 'b', 'c', 'd']);
  expect(onRequest).toHaveBeenCalledTimes(4);
  expect([Math.max(...activeCounts), activeCounts.at(-1)]).toEqual([2, 0]);
  expect(await findDocument(storage, document.id)).toMatchObject({ status: 'ready' });
});

test('reads one page at a time while two would exceed the timeout', async () => {
  onTestFinished(() => vi.useRealTimers());
  await runQueue(() => vi.setSystemTime(Date.now() + 11_000));
  expect(await listResults()).toEqual(['a', 'b', 'c', 'd']);
  expect(Math.max(...activeCounts)).toBe(1);
});

test.each(['timeout', 'busy'])(
  'after %s with two in flight, continues one at a time and loses no page',
  async (kind) => {
    await runQueue(() => {
      if (activeCounts.at(-1) === 2) throw new ServiceError(kind);
    });
    expect(await listResults()).toEqual(['a', 'b', 'c', 'd']);
    expect(activeCounts.filter((count) => count === 2)).toHaveLength(1);
  },
);

test('fails a page that also times out alone, and one whose file is missing', async () => {
  storage.files.delete(document.pages[3].imagePath);
  const onRequest = vi.fn((name) => name === 'b' && Promise.reject(new ServiceError('timeout')));
  await runQueue(onRequest);
  expect(await listResults()).toEqual(['a', 'timeout', 'c', 'failed']);
  expect(onRequest.mock.calls.filter(([name]) => name === 'b')).toHaveLength(2);
  expect(await findDocument(storage, document.id)).toMatchObject({ status: 'partial' });
});

test.each(['offline', 'unreachable', 'modelLoading', 'unauthorized'])(
  '%s keeps pages pending until the next run',
  async (kind) => {
    await expect(runQueue((name) => name !== 'a' && Promise.reject(new ServiceError(kind)))).rejects.toMatchObject({
      kind,
    });
    expect(await listResults()).toEqual(['a', 'pending', 'pending', 'pending']);
    await runQueue();
    expect(await listResults()).toEqual(['a', 'b', 'c', 'd']);
  },
);

test('sends no further page of a document that is deleted during the read', async () => {
  const onRequest = vi.fn((name) => name !== 'a' && deleteDocument(storage, document.id));
  await runQueue(onRequest);
  expect(onRequest.mock.calls.flat()).toEqual(['a', 'b', 'c']);
});
