import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { EngineStatus, HealthResponse } from '@translator-scanner/contracts';
import { useDependencies } from '../../platform/app-dependencies';

const STARTUP_POLL_INTERVAL_MS = 1500;
const FAILURE_POLL_INTERVAL_MS = 15_000;

/** The prefix of every query whose data belongs to the connected server. */
export const SERVER_QUERY_KEY = 'server';

export function isEngineStarting({ state }: EngineStatus): boolean {
  return state === 'downloading' || state === 'loading';
}

export function useServerHealth(): UseQueryResult<HealthResponse> {
  const { serverStatusService } = useDependencies();
  return useQuery({
    queryKey: [SERVER_QUERY_KEY, 'health'],
    queryFn: () => serverStatusService.getHealth(),
    networkMode: 'online',
    staleTime: 60_000,
    retryOnMount: false,
    refetchInterval: ({ state: { data, error } }) => {
      if (error) return FAILURE_POLL_INTERVAL_MS;
      const statuses = data ? Object.values(data.engines) : [];
      if (statuses.some(isEngineStarting)) return STARTUP_POLL_INTERVAL_MS;
      // A failed engine disables its screens, which must recover once the server is repaired.
      return statuses.some(({ state }) => state === 'failed') && FAILURE_POLL_INTERVAL_MS;
    },
  });
}
