// Hermes has no Intl.PluralRules, without which i18next selects wrong plural forms.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';
import { matchLanguageTag } from '../domain/language-tag';
import ar from './locales/ar.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import ja from './locales/ja.json';
import pt from './locales/pt.json';
import zhHans from './locales/zh-Hans.json';

export const CATALOGS = { ar, de, en, es, fr, ja, pt, 'zh-Hans': zhHans };
export const FALLBACK_LANGUAGE = 'en';

/** Returns the language of the first tag in `preferredTags` that has a catalog. */
export function selectInterfaceLanguage(preferredTags: string[]): string {
  return preferredTags.map(matchLanguageTag).find((code) => code && code in CATALOGS) ?? FALLBACK_LANGUAGE;
}
