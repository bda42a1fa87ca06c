import { z } from 'zod';
import { useSetting, type Setting } from '../../database/use-setting';
import { matchLanguageTag } from '../../domain/language-tag';
import { selectDefaultLanguages, type SideLanguages } from '../../domain/voice/conversation-sides';
import { DEVICE_LOCALE } from '../../i18n/formatting';
import { listedLanguageSchema } from '../languages/language-settings';
import { useLanguagePair } from '../translation/use-language-pair';

export const MUTED_SETTING: Setting<boolean> = { key: 'voiceMuted', schema: z.boolean(), defaultValue: false };
export const FACE_TO_FACE_SETTING: Setting<boolean> = {
  key: 'voiceFaceToFace',
  schema: z.boolean(),
  defaultValue: false,
};
export const TALK_MODES = ['hold', 'tap'] as const;
export const TALK_MODE_SETTING: Setting<(typeof TALK_MODES)[number]> = {
  key: 'voiceTalkMode',
  schema: z.enum(TALK_MODES),
  defaultValue: 'hold',
};

const sideLanguagesSchema = z.object({ A: listedLanguageSchema, B: listedLanguageSchema });

export function useLastSideLanguages(): [SideLanguages, (languages: SideLanguages) => void] {
  const { target } = useLanguagePair();
  const defaultValue = selectDefaultLanguages(matchLanguageTag(DEVICE_LOCALE), target);
  return useSetting({ key: 'voiceLangs', schema: sideLanguagesSchema, defaultValue });
}
