import { AUTO_DETECT, findLanguage, LANGUAGES, MAX_RECENT_LANGUAGE_COUNT } from '@translator-scanner/contracts';
import { z } from 'zod';
import { useSetting, type Setting } from '../../database/use-setting';
import { matchLanguageTag } from '../../domain/language-tag';
import { DEVICE_LOCALE } from '../../i18n/formatting';
import { useLanguageSupport } from './use-language-support';

export const listedLanguageSchema = z.string().refine((code) => findLanguage(code) !== undefined);

const TARGET_CANDIDATES = [
  matchLanguageTag(DEVICE_LOCALE) ?? 'en',
  'en',
  ...LANGUAGES.map(({ code }) => code),
] as const;

const RECENT_LANGUAGES_SETTING: Setting<string[]> = {
  key: 'recentLangs',
  schema: z.array(listedLanguageSchema).max(MAX_RECENT_LANGUAGE_COUNT),
  defaultValue: [],
};

export function useRecentLanguages(): [string[], (code: string) => void] {
  const [recentLanguages, setRecentLanguages] = useSetting(RECENT_LANGUAGES_SETTING);
  const addRecentLanguage = (code: string): void => {
    if (code !== AUTO_DETECT)
      setRecentLanguages([...new Set([code, ...recentLanguages])].slice(0, MAX_RECENT_LANGUAGE_COUNT));
  };
  return [recentLanguages, addRecentLanguage];
}

/** Until the user chooses one, the default target is the device language, or else a language that the server supports. */
export function useDefaultTarget(): [string, (code: string) => void] {
  const isSupported = useLanguageSupport('supportsTarget');
  const defaultValue = TARGET_CANDIDATES.find(isSupported) ?? TARGET_CANDIDATES[0];
  return useSetting({ key: 'defaultTarget', schema: listedLanguageSchema, defaultValue });
}
