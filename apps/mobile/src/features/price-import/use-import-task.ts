import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { TaskOptions } from '../../domain/time-slicer';

/** Progress is outside React state, so that an update renders only the progress bar. */
export function useProgressStore(): StoreApi<number> {
  return useState(() => createStore<number>(() => 0))[0];
}

/** Runs `runTask` again whenever `key` changes, and aborts the previous run. */
export function useImportTask<T>(
  key: QueryKey,
  runTask: (options: TaskOptions) => Promise<T>,
): { data: T | undefined; error: Error | null; progressStore: StoreApi<number> } {
  const progressStore = useProgressStore();
  const { data, error } = useQuery({
    queryKey: ['priceImport', ...key],
    queryFn({ signal }) {
      progressStore.setState(0);
      return runTask({ signal, onProgress: progressStore.setState });
    },
    // A result holds up to 100,000 rows, too many to compare or to keep.
    structuralSharing: false,
    gcTime: 0,
  });
  return { data, error, progressStore };
}
