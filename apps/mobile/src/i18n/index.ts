import { getLocales } from 'expo-localization';
import { createI18n } from './create-i18n';

export const i18n = createI18n(getLocales().map(({ languageTag }) => languageTag));
