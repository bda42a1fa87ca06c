import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createRequiredContext } from '../platform/required-context';
import type { AppStorage, DatabaseSchema } from './database';
import type { RowRange } from './query-support';

type TableName = keyof DatabaseSchema;

const ROWS_PER_PAGE = 50;

export const [StorageContext, useStorage] = createRequiredContext<AppStorage>('StorageContext');

/** `tables` are all the tables that the query reads; `key` is its name and parameters. */
export function createStorageQueryKey(tables: readonly TableName[], key: QueryKey): QueryKey {
  return ['storage', tables, ...key];
}

export function invalidateTables(queryClient: QueryClient, tables: readonly TableName[]): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: ['storage'],
    predicate: ({ queryKey }) => (queryKey[1] as TableName[]).some((table) => tables.includes(table)),
  });
}

/** `readData` returns null, not undefined, for a missing row. */
export function useStorageQuery<T>(
  tables: readonly TableName[],
  key: QueryKey,
  readData: (storage: AppStorage) => Promise<T>,
): UseQueryResult<T> {
  const storage = useStorage();
  return useQuery({ queryKey: createStorageQueryKey(tables, key), queryFn: () => readData(storage) });
}

function flattenPages<Row>({ pages }: InfiniteData<Row[]>): Row[] {
  return pages.flat();
}

export function usePagedStorageQuery<Row>(
  tables: readonly TableName[],
  key: QueryKey,
  readRows: (storage: AppStorage, range: RowRange) => Promise<Row[]>,
): UseInfiniteQueryResult<Row[]> {
  const storage = useStorage();
  return useInfiniteQuery({
    queryKey: createStorageQueryKey(tables, key),
    queryFn: ({ pageParam }) => readRows(storage, { offset: pageParam, limit: ROWS_PER_PAGE }),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) => (rows.length === ROWS_PER_PAGE ? offset + ROWS_PER_PAGE : undefined),
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
  });
}

/** Refreshes every query that reads `tables`. A failure shows a toast unless the caller displays it (`hasInlineError`). */
export function useStorageMutation<Input = void, Output = void>(
  tables: readonly TableName[],
  writeData: (storage: AppStorage, input: Input) => Promise<Output>,
  meta: { hasInlineError?: boolean } = {},
): UseMutationResult<Output, Error, Input> {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => writeData(storage, input),
    onSettled: () => void invalidateTables(queryClient, tables),
    meta,
  });
}
