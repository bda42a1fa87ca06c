import { toBase64 } from '@exodus/bytes/base64.js';
import { REQUEST_TIMEOUT_MS } from '@translator-scanner/contracts';
import { isServiceError, ServiceError } from '../../api/service-error';
import type { TranslationService } from '../../api/translation-service';
import type { AppStorage } from '../../database/database';
import {
  listQueuedPages,
  markPageFailed,
  saveRecognizedText,
  type QueuedPage,
} from '../../database/page-text-repository';
import { readBytes } from '../../platform/file-store';

const MAX_CONCURRENT_READS = 2;
/** Two reads share the uplink and the server, so each takes about twice as long as one alone. */
const MAX_SINGLE_READ_MS = 0.4 * REQUEST_TIMEOUT_MS;

interface ReadingJob {
  storage: AppStorage;
  translationService: Pick<TranslationService, 'readImage'>;
  signal?: AbortSignal;
  /** Called with the pages in flight whenever one starts or ends. */
  onProgress: (activePageIds: string[]) => void;
}

interface ActiveRead {
  completion: Promise<void>;
  hasOverlapped: boolean;
}

/** True when `error` concerns the connection or the server, and not the page that was sent. */
export function isServerUnavailable(error: unknown): boolean {
  return isServiceError(
    error,
    'offline',
    'unreachable',
    'modelLoading',
    'engineUnavailable',
    'unauthorized',
    'cancelled',
  );
}

/**
 * Reads pending pages until none is left. Rejects when the server is unavailable, which leaves them pending.
 * Pages are read two at a time once one read shows that two fit the timeout. An overload with two in flight lowers
 * the concurrency to one, and that page is read again before it can fail.
 */
export async function readQueuedPages({ storage, translationService, signal, onProgress }: ReadingJob): Promise<void> {
  const activeReads = new Map<string, ActiveRead>();
  const errors: unknown[] = [];
  let isFastEnough = false;
  let isOverloaded = false;

  async function readPage(page: QueuedPage): Promise<void> {
    try {
      const image = toBase64(await readBytes(storage.fileStore.openFile(page.imagePath)));
      const startTime = Date.now();
      const reading = await translationService.readImage(image, 'image/jpeg', undefined, { signal });
      isFastEnough ||= Date.now() - startTime <= MAX_SINGLE_READ_MS;
      await saveRecognizedText(storage, page, reading);
    } catch (error) {
      if (isServerUnavailable(error)) throw error;
      if (isServiceError(error, 'timeout', 'busy') && activeReads.get(page.id)?.hasOverlapped) isOverloaded = true;
      else await markPageFailed(storage, page, error instanceof ServiceError ? error.kind : null);
    }
  }

  for (;;) {
    const activeCount = activeReads.size;
    const queuedPages = errors.length === 0 ? await listQueuedPages(storage, 2 * MAX_CONCURRENT_READS) : [];
    // A read that ended during the query may have made its result stale.
    if (activeReads.size !== activeCount) continue;
    const concurrency = isFastEnough && !isOverloaded ? MAX_CONCURRENT_READS : 1;
    for (const page of queuedPages) {
      if (activeReads.size >= concurrency || activeReads.has(page.id)) continue;
      const completion = readPage(page)
        .catch((error: unknown) => void errors.push(error))
        .finally(() => activeReads.delete(page.id));
      activeReads.set(page.id, { completion, hasOverlapped: false });
    }
    onProgress([...activeReads.keys()]);
    if (activeReads.size === 0) break;
    for (const read of activeReads.values()) read.hasOverlapped ||= activeReads.size > 1;
    await Promise.race([...activeReads.values()].map(({ completion }) => completion));
  }
  if (errors.length > 0) throw errors[0];
}
