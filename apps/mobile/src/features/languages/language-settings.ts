import { AUTO_DETECT, findLanguage, MAX_RECENT_LANGUAGE_COUNT } from '@translator-scanner/contracts';
import { z } from 'zod';
import { useSetting, type Setting } from '../../database/use-setting';
import { matchLanguageTag } from '../../domain/language-tag';
import { DEVICE_LOCALE } from '../../i18n/formatting';

export const listedLanguageSchema = z.string().refine((code) => findLanguage(code) !== undefined);

export const DEFAULT_TARGET_SETTING: Setting<string> = {
  key: 'defaultTarget',
  schema: listedLanguageSchema,
  defaultValue: matchLanguageTag(DEVICE_LOCALE) ?? 'en',
};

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
