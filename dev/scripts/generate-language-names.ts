// Hermes has no Intl.DisplayNames, so this writes the language names of Node's Unicode CLDR data into each catalog.
import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { LANGUAGES } from '@translator-scanner/contracts';

const CATALOG_DIRECTORY = join(import.meta.dirname, '../../apps/mobile/src/i18n/locales');

for (const fileName of globSync('*.json', { cwd: CATALOG_DIRECTORY })) {
  const path = join(CATALOG_DIRECTORY, fileName);
  const locale = basename(fileName, '.json');
  const displayNames = new Intl.DisplayNames(locale, { type: 'language', fallback: 'none' });
  const entries = LANGUAGES.map(({ code, name: englishName }) => {
    const name = locale === 'en' ? englishName : displayNames.of(code);
    if (!name) throw new Error(`CLDR has no name for language "${code}" in locale "${locale}"`);
    return [code, name.charAt(0).toLocaleUpperCase(locale) + name.slice(1)] as const;
  });
  const catalog = JSON.parse(readFileSync(path, 'utf8')) as object;
  writeFileSync(path, `${JSON.stringify({ ...catalog, languageNames: Object.fromEntries(entries) }, null, 2)}\n`);
}
