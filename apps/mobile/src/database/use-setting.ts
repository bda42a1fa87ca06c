import { useMutation, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { z } from 'zod';
import type { AppStorage } from './database';
import { readSettings, writeSetting, type SettingValues } from './settings-repository';
import { createStorageQueryKey, useStorage } from './storage-queries';

/** `key` is part of the stored format. */
export interface Setting<T> {
  key: string;
  schema: z.ZodType<T>;
  defaultValue: T;
}

const queryKey = createStorageQueryKey(['settings'], []);

/** The app runs this query before its first screen, so settings are available synchronously. */
export function getSettingsQuery(storage: AppStorage): { queryKey: QueryKey; queryFn: () => Promise<SettingValues> } {
  return { queryKey, queryFn: () => readSettings(storage) };
}

export function useSetting<T>({ key, schema, defaultValue }: Setting<T>): [T, (value: T) => void] {
  const storage = useStorage();
  const queryClient = useQueryClient();
  const select = useCallback((values: SettingValues) => schema.safeParse(values[key]).data, [key, schema]);
  const { data } = useQuery({ ...getSettingsQuery(storage), gcTime: Infinity, select });
  const { mutate } = useMutation({
    mutationFn: (value: T) => writeSetting(storage, key, value),
    onError: () => queryClient.invalidateQueries({ queryKey }),
  });
  const setValue = useCallback(
    (value: T) => {
      queryClient.setQueryData<SettingValues>(queryKey, (values) => ({ ...values, [key]: value }));
      mutate(value);
    },
    [key, mutate, queryClient],
  );
  return [data ?? defaultValue, setValue];
}
