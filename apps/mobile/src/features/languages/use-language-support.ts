import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { AUTO_DETECT, findLanguage } from '@translator-scanner/contracts';
import { useDependencies } from '../../platform/app-dependencies';
import { SERVER_QUERY_KEY, useServerHealth } from '../server/server-queries';

export type LanguageCapability = 'supportsSource' | 'supportsTarget' | 'supportsOcr' | 'speech';

/** Returns a predicate on language codes. It uses the bundled flags until the server has answered. */
export function useLanguageSupport(capability: LanguageCapability): (code: string) => boolean {
  const { serverStatusService } = useDependencies();
  const { data: health } = useServerHealth();
  const { data: languages } = useQuery({
    // The supported languages change when an engine finishes loading.
    queryKey: [
      SERVER_QUERY_KEY,
      'languages',
      health && Object.values(health.engines).map(({ state, model }) => [state, model]),
    ],
    queryFn: () => serverStatusService.getLanguages(),
    enabled: health !== undefined,
    networkMode: 'online',
    placeholderData: health ? keepPreviousData : undefined,
  });
  return (code) => {
    if (code === AUTO_DETECT) return true;
    if (languages) return languages.find((language) => language.code === code)?.[capability] ?? false;
    return capability !== 'speech' || (findLanguage(code)?.speech ?? false);
  };
}
