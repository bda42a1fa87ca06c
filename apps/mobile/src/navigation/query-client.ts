import { MutationCache, QueryClient } from '@tanstack/react-query';
import { getErrorMessage } from '../i18n/error-message';
import { showToast } from '../ui/toast';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // Local data works offline and changes only through mutations, which invalidate it.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 60_000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.hasInlineError) showToast(getErrorMessage(error));
      },
    }),
  });
}
