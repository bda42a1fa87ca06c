// Hermes has no Intl.DisplayNames, so this writes language and currency names from Node's CLDR data into each catalog.
import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { LANGUAGES } from '@translator-scanner/contracts';

const CATALOG_DIRECTORY = join(import.meta.dirname, '../../apps/mobile/src/i18n/locales');
const LANGUAGE_CODES = LANGUAGES.map(({ code }) => code);

function getDisplayNames(locale: string, type: Intl.DisplayNamesType, codes: string[]): Record<string, string> {
  const displayNames = new Intl.DisplayNames(locale, { type });
  const capitalizeName = (name = ''): string => name.charAt(0).toLocaleUpperCase(locale) + name.slice(1);
  return Object.fromEntries(codes.map((code) => [code, capitalizeName(displayNames.of(code))]));
}

// English uses the names in the language and currency tables.
for (const fileName of globSync('*.json', { cwd: CATALOG_DIRECTORY, exclude: ['en.json'] })) {
  const path = join(CATALOG_DIRECTORY, fileName);
  const locale = basename(fileName, '.json');
  const catalog = {
    ...(JSON.parse(readFileSync(path, 'utf8')) as object),
    displayNames: {
      language: getDisplayNames(locale, 'language', LANGUAGE_CODES),
      currency: getDisplayNames(locale, 'currency', Intl.supportedValuesOf('currency')),
    },
  };
  writeFileSync(path, `${JSON.stringify(catalog, null, 2)}\n`);
}
