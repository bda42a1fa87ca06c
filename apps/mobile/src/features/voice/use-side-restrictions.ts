import { useTranslation } from 'react-i18next';
import { getTurnDirection, type Side, type SideLanguages } from '../../domain/voice/conversation-sides';
import { useIsOnline } from '../../platform/network-state';
import { getLanguageName } from '../languages/language-names';
import { useLanguageSupport } from '../languages/use-language-support';

export type SideRestrictions = Record<Side, string | undefined>;

/** Returns, for each side, the user-facing reason that it cannot record, if there is one. */
export function useSideRestrictions(languages: SideLanguages): SideRestrictions {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSpeechSupported = useLanguageSupport('speech');
  const isSourceSupported = useLanguageSupport('supportsSource');
  const isTargetSupported = useLanguageSupport('supportsTarget');
  const getRestriction = (side: Side): string | undefined => {
    const { sourceLang, targetLang } = getTurnDirection(languages, side);
    const language = getLanguageName(sourceLang);
    if (!isOnline) return t('errors.offline');
    if (sourceLang === targetLang) return t('languages.sameLanguage');
    if (!isSpeechSupported(sourceLang)) return t('voice.unsupportedSpeech', { language });
    if (!isSourceSupported(sourceLang)) return t('translation.unsupportedSource', { language });
    if (isTargetSupported(targetLang)) return undefined;
    return t('translation.unsupportedTarget', { language: getLanguageName(targetLang) });
  };
  return { A: getRestriction('A'), B: getRestriction('B') };
}
