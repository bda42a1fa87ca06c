export interface NumberVocabulary {
  decimalSeparator: string;
  /** Lower-case words such as "million", longest first. */
  scaleWords: [word: string, multiplier: number][];
  /** Returns the lower-case cardinal, ordinal and month name for `value`, where they are known. */
  spellNumber(value: number): string[];
}

type NumberSpeller = Record<'toCardinal' | 'toOrdinal', (value: number) => string>;

const SPELLER_LOCALES: Record<string, string> = { ar: 'ar-SA', pt: 'pt-PT', sr: 'sr-Cyrl-RS' };
const ENGLISH_SCALE_ABBREVIATIONS = { k: 1e3, m: 1e6, bn: 1e9 };
const MAX_SPELLED_VALUE = 1e9;

const vocabularies = new Map<string, Promise<NumberVocabulary>>();

function listScaleWords(locales: string[]): NumberVocabulary['scaleWords'] {
  const format = new Intl.NumberFormat(locales, {
    notation: 'compact',
    compactDisplay: 'long',
    numberingSystem: 'latn',
  });
  const multipliers = new Map(locales[0] === 'en' ? Object.entries(ENGLISH_SCALE_ABBREVIATIONS) : []);
  // The factors select each plural form.
  for (const value of [1e3, 1e5, 1e6, 1e7, 1e9, 1e12].flatMap((power) => [power, 1.5 * power, 2 * power, 5 * power])) {
    const [, digits, word] = /^([\d.,]+)\s*(\p{L}.*)$/u.exec(format.format(value)) ?? [];
    if (!digits || !word) continue;
    multipliers.set(word.toLowerCase().replace(/\s/g, ' '), Math.round(value / Number(digits.replace(',', '.'))));
  }
  return [...multipliers].sort(([left], [right]) => right.length - left.length);
}

async function createNumberVocabulary(language: string): Promise<NumberVocabulary> {
  const locales = [language, 'en'];
  const spellerLocale = SPELLER_LOCALES[language] ?? `${language}-${new Intl.Locale(language).maximize().region}`;
  // n2words covers about half of the listed languages.
  const speller = (await import(`n2words/${spellerLocale}`).catch(() => undefined)) as NumberSpeller | undefined;
  const monthFormat = new Intl.DateTimeFormat(locales, { month: 'long', calendar: 'gregory' });
  return {
    decimalSeparator: new Intl.NumberFormat(locales, { numberingSystem: 'latn' }).format(1.5).charAt(1),
    scaleWords: listScaleWords(locales),
    spellNumber(value) {
      if (!Number.isInteger(value) || value > MAX_SPELLED_VALUE) return [];
      const words = speller ? [speller.toCardinal(value)] : [];
      if (speller && value >= 1) words.push(speller.toOrdinal(value));
      if (value >= 1 && value <= 12) words.push(monthFormat.format(new Date(2000, value - 1, 15)));
      return words.map((word) => word.toLowerCase());
    },
  };
}

export function loadNumberVocabulary(language: string): Promise<NumberVocabulary> {
  if (!vocabularies.has(language)) vocabularies.set(language, createNumberVocabulary(language));
  return vocabularies.get(language)!;
}
