import { truncateText } from '@translator-scanner/contracts';
import { foldSearchText } from '../search-text';

// In code points.
const PREFIX_LENGTH = 20;
const SUFFIX_LENGTH = 100;

interface SearchSnippet {
  prefix: string;
  match: string;
  suffix: string;
}

/** Returns the length of the longest prefix of `characters` whose folded form has at most `foldedLength` code units. */
function findPrefixLength(characters: string[], foldedLength: number): number {
  let [lowerBound, upperBound] = [0, characters.length];
  while (lowerBound < upperBound) {
    const length = Math.ceil((lowerBound + upperBound) / 2);
    if (foldSearchText(characters.slice(0, length).join('')).length <= foldedLength) lowerBound = length;
    else upperBound = length - 1;
  }
  return lowerBound;
}

/** Returns the surroundings of the first occurrence of `query` in `text`, or else of one of its words. */
export function createSearchSnippet(text: string, query: string): SearchSnippet | undefined {
  const singleLineText = text.replace(/\s+/g, ' ');
  const foldedText = foldSearchText(singleLineText);
  const words = foldSearchText(query).match(/\S+/g) ?? [];
  const term = [words.join(' '), ...words].find((candidate) => foldedText.includes(candidate));
  if (!term) return undefined;
  const characters = Array.from(singleLineText);
  const startIndex = findPrefixLength(characters, foldedText.indexOf(term));
  const endIndex = findPrefixLength(characters, foldedText.indexOf(term) + term.length);
  const prefix = characters.slice(Math.max(0, startIndex - PREFIX_LENGTH), startIndex).join('');
  return {
    prefix: startIndex > PREFIX_LENGTH ? `…${prefix.replace(/^\S* |^\p{M}+/u, '')}` : prefix,
    match: characters.slice(startIndex, endIndex).join(''),
    suffix: truncateText(characters.slice(endIndex).join(''), SUFFIX_LENGTH),
  };
}
