import type { UseQueryResult } from '@tanstack/react-query';
import { useStorageQuery } from '../../database/storage-queries';
import { findTranslation, type Translation } from '../../database/translation-repository';

export function useStoredTranslation(id: string): UseQueryResult<Translation | null> {
  return useStorageQuery(['translations'], ['translation', id], (storage) => findTranslation(storage, id));
}
