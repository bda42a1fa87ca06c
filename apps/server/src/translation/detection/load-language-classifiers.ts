import { loadModule } from 'cld3-asm';
import { eld } from 'eld/medium';
import { getLIDModel } from 'fasttext.wasm.js';

/** Maps lower-case, single-line text to a score for each language code. All Chinese varieties are `zh-Hans`. */
type Classifier = (text: string) => Map<string, number>;

export interface LanguageClassifiers {
  /** Probabilities. */
  fastText: Classifier;
  /** Mean n-gram scores, for each of the 60 languages that it covers. */
  eld: Classifier;
  /** The probability of its one best language. */
  cld3: Classifier;
}

const FASTTEXT_PREDICTION_COUNT = 20;
const FASTTEXT_MIN_PROBABILITY = 0.0005;
const CLD3_MAX_BYTE_COUNT = 1000;

/** Classifier labels that differ from the listed code, or that name an unlisted variety of a listed language. */
const CODES_BY_LABEL: Record<string, string> = {
  arz: 'ar',
  bs: 'hr',
  iw: 'he',
  mzn: 'fa',
  no: 'nb',
  pnb: 'ur',
  sh: 'hr',
  tl: 'fil',
  wuu: 'zh-Hans',
  yue: 'zh-Hans',
  zh: 'zh-Hans',
};

function sumScoresByCode(
  entries: [label: string, score: number][],
  overrides: Record<string, string> = {},
): Map<string, number> {
  const scores = new Map<string, number>();
  for (const [label, score] of entries) {
    const code = overrides[label] ?? CODES_BY_LABEL[label] ?? label;
    scores.set(code, (scores.get(code) ?? 0) + score);
  }
  return scores;
}

export async function loadLanguageClassifiers(): Promise<LanguageClassifiers> {
  const fastTextModel = await (await getLIDModel()).load();
  const cld3Model = (await loadModule({ timeout: 60_000 })).create(0, CLD3_MAX_BYTE_COUNT);
  const eldLabels = Object.values<string>(eld.info().Languages);

  function predictLabels(text: string): [probability: number, label: string][] {
    const vector = fastTextModel.predict(text, FASTTEXT_PREDICTION_COUNT, FASTTEXT_MIN_PROBABILITY);
    const predictions = Array.from({ length: vector.size() }, (_, index) => vector.get(index));
    // The vector is in WebAssembly memory, which is not garbage-collected.
    vector.delete();
    return predictions;
  }

  return {
    fastText(text) {
      // The model is case-sensitive and knows some words only in one case, so both forms are averaged.
      const entries = [text, text.replace(/\p{L}/u, (letter) => letter.toUpperCase())]
        .flatMap(predictLabels)
        .map(([probability, label]): [string, number] => [label.replace('__label__', ''), probability / 2]);
      // Serbian is listed in Cyrillic only; in Latin script the nearest listed language is Croatian.
      return sumScoresByCode(entries, /\p{sc=Cyrl}/u.test(text) ? {} : { sr: 'hr' });
    },
    eld(text) {
      const scores = eld.detect(text).getScores();
      // eld reports a mean score x as x / (x + 1). Its Kurdish is Sorani.
      return sumScoresByCode(
        eldLabels.map((label) => [label, 1 / (1 - (scores[label] ?? 0)) - 1]),
        { ku: 'ckb' },
      );
    },
    cld3(text) {
      const { language, probability } = cld3Model.findLanguage(text);
      return sumScoresByCode([[language, probability]]);
    },
  };
}
