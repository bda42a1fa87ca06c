import { createInstance, type i18n } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { CATALOGS, FALLBACK_LANGUAGE, selectInterfaceLanguage } from './catalogs';
import { isolateText } from './isolate-text';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof CATALOGS.en };
  }
}

/** `preferredTags` holds the device's BCP-47 tags, in order of preference. */
export function createI18n(preferredTags: string[]): i18n {
  const instance = createInstance();
  void instance.use(initReactI18next).init({
    lng: selectInterfaceLanguage(preferredTags),
    fallbackLng: FALLBACK_LANGUAGE,
    resources: Object.fromEntries(Object.entries(CATALOGS).map(([code, translation]) => [code, { translation }])),
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  // Spanish, French and Portuguese write language names in lower case inside a sentence.
  instance.services.formatter?.add('lowercase', (value: string) => value.toLowerCase());
  instance.services.formatter?.add('isolate', isolateText);
  return instance;
}
