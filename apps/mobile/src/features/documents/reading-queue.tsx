import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { create } from 'zustand';
import type { ServerStatusService } from '../../api/server-status-service';
import { ServiceError } from '../../api/service-error';
import type { AppStorage } from '../../database/database';
import { DOCUMENT_TABLES, finishCaptures } from '../../database/document-repository';
import { listQueuedPages } from '../../database/page-text-repository';
import { invalidateTables, useStorage, useStorageMutation, useStorageQuery } from '../../database/storage-queries';
import { useDependencies } from '../../platform/app-dependencies';
import { isEngineStarting, SERVER_QUERY_KEY } from '../server/server-queries';
import { isServerUnavailable, readQueuedPages } from './read-queued-pages';

const RETRY_INTERVAL_MS = 3000;
/** Picks up a page that was queued in the moment when the previous run ended. */
const RESTART_INTERVAL_MS = 500;

/** `pauseError` is the reason that pending pages are waiting. */
export const useReadingState = create<{ activePageIds: string[]; pauseError?: unknown }>(() => ({ activePageIds: [] }));

async function hasQueuedPages(storage: AppStorage): Promise<boolean> {
  return (await listQueuedPages(storage, 1)).length > 0;
}

/** Rejects while the server cannot read, without uploading a page. */
async function probeServer(service: ServerStatusService): Promise<void> {
  const { ocr } = (await service.getHealth()).engines;
  if (ocr.state !== 'ready') throw new ServiceError(isEngineStarting(ocr) ? 'modelLoading' : 'engineUnavailable');
  // Unlike the health endpoint, this one checks the access token.
  await service.getLanguages();
}

/** Reads the pending pages of all documents while the app is open. The queue pauses offline and survives a restart. */
export function ReadingQueue(): ReactNode {
  const storage = useStorage();
  const { translationService, serverStatusService } = useDependencies();
  const { mutate: finishInterruptedCaptures } = useStorageMutation(DOCUMENT_TABLES, finishCaptures);
  useEffect(() => finishInterruptedCaptures(), [finishInterruptedCaptures]);

  const { data: isEnabled = false } = useStorageQuery(DOCUMENT_TABLES, ['hasQueuedPages'], hasQueuedPages);
  useQuery({
    queryKey: [SERVER_QUERY_KEY, 'readQueuedPages'],
    async queryFn({ client, signal }) {
      const onProgress = (activePageIds: string[]): void => {
        useReadingState.setState({ activePageIds, pauseError: undefined });
        void invalidateTables(client, DOCUMENT_TABLES);
      };
      try {
        if (useReadingState.getState().pauseError && (await hasQueuedPages(storage)))
          await probeServer(serverStatusService).catch((error) => isServerUnavailable(error) && Promise.reject(error));
        await readQueuedPages({ storage, translationService, signal, onProgress });
        return null;
      } catch (pauseError) {
        if (!signal.aborted) useReadingState.setState({ pauseError });
        throw pauseError;
      }
    },
    enabled: isEnabled,
    networkMode: 'online',
    staleTime: 0,
    retry: true,
    retryDelay: RETRY_INTERVAL_MS,
    refetchInterval: RESTART_INTERVAL_MS,
  });
  return null;
}
