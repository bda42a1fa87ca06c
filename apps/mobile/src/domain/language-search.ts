import { LANGUAGES, type Language } from '@translator-scanner/contracts';
import { foldSearchText } from './search-text';

const COLLATOR = new Intl.Collator();

/** Returns the languages that match `query`: an exact code first, then name prefixes, then other substrings. */
export function searchLanguages(query: string, getDisplayName: (code: string) => string): Language[] {
  const foldedQuery = foldSearchText(query.trim());
  return LANGUAGES.map((language) => {
    const displayName = getDisplayName(language.code);
    const code = language.code.toLowerCase();
    const names = [displayName, language.name, language.nativeName].map(foldSearchText);
    const rank = [
      code === foldedQuery,
      [code, ...names].some((name) => name.startsWith(foldedQuery)),
      names.some((name) => name.includes(foldedQuery)),
    ].indexOf(true);
    return { language, displayName, rank };
  })
    .filter(({ rank }) => rank >= 0)
    .sort((left, right) => left.rank - right.rank || COLLATOR.compare(left.displayName, right.displayName))
    .map(({ language }) => language);
}
