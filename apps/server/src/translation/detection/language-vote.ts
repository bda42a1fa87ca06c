import { LANGUAGES, UNDETERMINED_LANGUAGE } from '@translator-scanner/contracts';
import { computeScriptFraction, countExclusiveCharacters } from '../script-conversion.ts';
import type { LanguageClassifiers } from './load-language-classifiers.ts';

export interface LanguageDetection {
  /** A listed language code, or `und`. */
  language: string;
  /** From 0 to 1. */
  confidence: number;
}

// A log-linear model, fitted by maximum likelihood on the tuning split of the detection benchmark.
const FASTTEXT_PROBABILITY_FLOOR = 0.0014;
const ELD_WEIGHT = 1.1;
const ELD_UNCOVERED_LANGUAGE_SCORE = 3.8;
const CLD3_WEIGHT = 2.6;
/** eld has one label for each of these pairs. */
const ELD_EQUIVALENT_CODES: Record<string, string> = { id: 'ms', nn: 'nb' };

/** A preferred language wins unless another is this many times as probable. */
const PREFERRED_LANGUAGE_ODDS = 20;
/** Text of this many UTF-8 bytes or fewer ("Hi", "OK") says almost nothing, so a preferred language always wins. */
const MAX_UNINFORMATIVE_BYTE_COUNT = 3;

// A word or two is far more often in a widely used language. These log odds fall to zero at PRIOR_TEXT_LENGTH.
const PRIOR_LOG_ODDS: Record<string, number> = { en: 4, ar: 3, de: 3, es: 3, fr: 3, hi: 3, it: 3, pt: 3, ru: 3 };
const PRIOR_TEXT_LENGTH = 20;

const MIN_SCRIPT_FRACTION = 0.3;

/** Varieties that are told from their base language by characters, after the vote. */
const BASE_CODES: Record<string, string> = { 'zh-Hant': 'zh-Hans', yue: 'zh-Hans', 'kk-Arab': 'ug' };
const LANGUAGES_BY_SCRIPT = Map.groupBy(
  LANGUAGES.filter(({ code }) => !BASE_CODES[code]),
  ({ script }) => script,
);

function listCandidates(text: string): string[] {
  const scripts = [...LANGUAGES_BY_SCRIPT.keys()].filter(
    (script) => computeScriptFraction(text, script) >= MIN_SCRIPT_FRACTION,
  );
  if (scripts.includes('Jpan') && /[\p{sc=Hira}\p{sc=Kana}]/u.test(text)) return ['ja'];
  // Latin words beside another script are usually names: "iPhone 15 Pro 多少钱".
  return scripts
    .filter((script) => script !== 'Latn' || !scripts.includes('Hans'))
    .flatMap((script) => LANGUAGES_BY_SCRIPT.get(script)!.map(({ code }) => code));
}

function selectVariety(code: string, text: string, preferredLanguages: readonly string[]): string {
  if (code === 'ug') return /[عءٴ]/.test(text) && !/[ئېۈ]/.test(text) ? 'kk-Arab' : code;
  if (code !== 'zh-Hans') return code;
  if (/[嘅咗唔喺冇佢哋啲嘢咁嚟嗰乜噉㗎睇咩喎]/.test(text)) return 'yue';
  const difference = countExclusiveCharacters(text, 'Hant') - countExclusiveCharacters(text, 'Hans');
  if (difference === 0) return preferredLanguages.find((language) => /^zh-Han[st]$/.test(language)) ?? code;
  return difference > 0 ? 'zh-Hant' : code;
}

/** Combines the classifiers' scores over the listed languages that are written in a script of `text`. */
export function selectLanguage(
  text: string,
  classifiers: LanguageClassifiers,
  preferredLanguages: readonly string[],
): LanguageDetection {
  const candidates = listCandidates(text);
  if (candidates.length === 0) return { language: UNDETERMINED_LANGUAGE, confidence: 0 };
  const [fastText, eld, cld3] = [classifiers.fastText(text), classifiers.eld(text), classifiers.cld3(text)];
  const preferredCodes = new Set(preferredLanguages.map((code) => BASE_CODES[code] ?? code));
  const preferredOdds = Buffer.byteLength(text) > MAX_UNINFORMATIVE_BYTE_COUNT ? PREFERRED_LANGUAGE_ODDS : 1e9;
  const priorWeight = Math.max(0, 1 - text.length / PRIOR_TEXT_LENGTH);
  const weights = candidates.map((code) => {
    const eldScore = eld.get(ELD_EQUIVALENT_CODES[code] ?? code) ?? ELD_UNCOVERED_LANGUAGE_SCORE;
    return (
      ((fastText.get(code) ?? 0) + FASTTEXT_PROBABILITY_FLOOR) *
      Math.exp(ELD_WEIGHT * eldScore + CLD3_WEIGHT * (cld3.get(code) ?? 0)) *
      Math.exp(priorWeight * (PRIOR_LOG_ODDS[code] ?? 0)) *
      (preferredCodes.has(code) ? preferredOdds : 1)
    );
  });
  const maxWeight = Math.max(...weights);
  return {
    language: selectVariety(candidates[weights.indexOf(maxWeight)]!, text, preferredLanguages),
    confidence: maxWeight / weights.reduce((sum, weight) => sum + weight),
  };
}
