import { LANGUAGES } from '@translator-scanner/contracts';
import { describe, expect, test } from 'vitest';
import appConfig from '../../app.config';
import { CATALOGS } from './catalogs';
import { createI18n } from './create-i18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

const listPlaceholders = (message) =>
  [...message.matchAll(/{{(\w+)(?:, (?:lowercase|isolate))?}}/g)].map(([, name]) => name).sort();
const ENGLISH_MESSAGES = Object.fromEntries(listMessages(CATALOGS.en));

describe.each(Object.keys(CATALOGS))('the %s catalog', (language) => {
  const { displayNames, ...sections } = CATALOGS[language];
  const messages = listMessages(sections);

  test('has exactly the English keys, in each plural form of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(ENGLISH_MESSAGES).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    expect(messages.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has no empty message and keeps the English placeholders', () => {
    for (const [key, message] of messages) {
      // Arabic expresses these quantities with the form of the noun instead of a digit.
      const omitsCount = language === 'ar' && /_(zero|one|two)$/.test(key);
      const expectedPlaceholders = listPlaceholders(
        ENGLISH_MESSAGES[key.replace(PLURAL_SUFFIX, '_other')] ?? '',
      ).filter((name) => !(omitsCount && ['count', 'formattedCount'].includes(name)));
      expect(message.trim(), key).not.toBe('');
      expect(listPlaceholders(message), key).toEqual(expectedPlaceholders);
    }
  });

  test('has a distinct name for every language', () => {
    const names = LANGUAGES.map(({ code, name }) => (language === 'en' ? name : displayNames.language[code]));
    expect(new Set(names.filter(Boolean)).size).toBe(LANGUAGES.length);
  });

  test('supplies the iOS permission texts', () => {
    expect(appConfig.locales[language].ios.NSCameraUsageDescription).toBe(sections.permissions.camera);
  });
});

test.each([
  [['de-AT', 'en-US'], 'de'],
  [['it-IT', 'pt-BR', 'en-US'], 'pt'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-Hant-TW', 'ja-JP'], 'ja'],
  [['he-IL'], 'en'],
])('the preferences %j select %s', (preferredTags, expectedLanguage) => {
  expect(createI18n(preferredTags).t('common.cancel')).toBe(CATALOGS[expectedLanguage].common.cancel);
});

test.each([
  ['en', 0, '0 pages'],
  ['fr', 0, '0 page'],
  ['de', 2, '2 Seiten'],
  ['zh-CN', 1, '1 页'],
  ['ar', 2, 'صفحتان'],
  ['ar', 3, '3 صفحات'],
  ['ar', 11, '11 صفحة'],
])('%s selects the plural form for %i', (languageTag, count, expected) => {
  expect(createI18n([languageTag]).t('documents.pageCount', { count })).toBe(expected);
});

test('a language name is in lower case inside a French sentence', () => {
  expect(createI18n(['fr']).t('camera.unchanged', { language: 'Anglais' })).toBe('Ce texte est déjà en anglais');
});

test('a negative price is isolated inside an Arabic sentence', () => {
  expect(createI18n(['ar']).t('priceImport.reasons.negativePrice', { value: '-1.20' })).toContain('\u2068-1.20\u2069');
});
