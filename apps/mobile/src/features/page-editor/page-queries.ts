import { useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { listPages, type Page } from '../../database/page-repository';
import { createStorageQueryKey, useStorage, useStorageQuery } from '../../database/storage-queries';

function getPagesKey(documentId: string): QueryKey {
  return ['pages', documentId];
}

export function usePages(documentId = ''): UseQueryResult<Page[]> {
  return useStorageQuery(['pages'], getPagesKey(documentId), (storage) => listPages(storage, documentId));
}

/** Awaited inside a mutation, the returned function keeps it pending until the screen can show the stored page. */
export function useReloadPages(): (documentId: string) => Promise<void> {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return async (documentId) => {
    queryClient.setQueryData(
      createStorageQueryKey(['pages'], getPagesKey(documentId)),
      await listPages(storage, documentId),
    );
  };
}
