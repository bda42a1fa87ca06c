import { findLanguage } from '@translator-scanner/contracts';

const LANGUAGE_ALIASES: Record<string, string> = { no: 'nb', tl: 'fil', iw: 'he', in: 'id', ji: 'yi', cmn: 'zh' };

/** Returns the listed language code for a device or voice locale such as `pt-BR` or `zh_TW`. */
export function matchLanguageTag(languageTag: string): string | undefined {
  const [primarySubtag = '', ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  const language = LANGUAGE_ALIASES[primarySubtag] ?? primarySubtag;
  if (language !== 'zh') return findLanguage(language)?.code;
  return ['hant', 'tw', 'hk', 'mo'].includes(subtags[0] ?? '') ? 'zh-Hant' : 'zh-Hans';
}
