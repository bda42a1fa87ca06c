import { matchLanguageTag } from './language-tag';

/** Both Chinese scripts are read in Mandarin, and platforms label Cantonese voices `zh-HK`. */
function getSpokenLanguage(languageTag: string): string | undefined {
  return /^zh[-_]HK/i.test(languageTag) ? 'yue' : matchLanguageTag(languageTag)?.replace(/^zh-.*/, 'zh');
}

/** Returns the entry of `voiceLocales` to speak `language` with, preferring the user's own region, then the main one. */
export function selectVoiceLocale(
  voiceLocales: readonly string[],
  language: string,
  deviceLocale: string,
): string | undefined {
  const candidates = voiceLocales.filter(
    (locale) => getSpokenLanguage(locale) === (getSpokenLanguage(language) ?? language),
  );
  const preferredLocales = [
    deviceLocale,
    `${language}-${language.toUpperCase()}`,
    'en-US',
    language === 'zh-Hant' ? 'zh-TW' : 'zh-CN',
  ];
  return preferredLocales.find((locale) => candidates.includes(locale)) ?? candidates[0];
}
