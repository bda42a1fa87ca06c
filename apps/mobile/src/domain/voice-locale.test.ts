import { expect, test } from 'vitest';
import { selectVoiceLocale } from './voice-locale';

const VOICE_LOCALES = ['en-US', 'en-GB', 'fr-CA', 'fr-FR', 'zh-HK', 'zh-CN', 'zh-TW', 'iw-IL'];

test.each([
  ['en', 'en-GB'],
  ['fr', 'fr-FR'],
  ['zh-Hans', 'zh-CN'],
  ['zh-Hant', 'zh-TW'],
  ['yue', 'zh-HK'],
  ['he', 'iw-IL'],
  ['am', undefined],
])('speaks %s with %s', (language, expected) => {
  expect(selectVoiceLocale(VOICE_LOCALES, language, 'en-GB')).toBe(expected);
});
