import { findLanguage } from '@translator-scanner/contracts';

export const SIDES = ['A', 'B'] as const;
export type Side = (typeof SIDES)[number];
export type SideLanguages = Record<Side, string>;

export interface TurnDirection {
  side: Side;
  sourceLang: string;
  targetLang: string;
}

export function getTurnDirection(languages: SideLanguages, side: Side): TurnDirection {
  return { side, sourceLang: languages[side], targetLang: languages[side === 'A' ? 'B' : 'A'] };
}

export function getSideLanguages({ side, sourceLang, targetLang }: TurnDirection): SideLanguages {
  return side === 'A' ? { A: sourceLang, B: targetLang } : { A: targetLang, B: sourceLang };
}

/** Returns two different speech languages, using the arguments where they qualify. */
export function selectDefaultLanguages(deviceLanguage: string | undefined, targetLanguage: string): SideLanguages {
  const A = deviceLanguage && findLanguage(deviceLanguage)?.speech ? deviceLanguage : 'en';
  const B = [targetLanguage, 'en'].find((code) => code !== A && findLanguage(code)?.speech) ?? 'es';
  return { A, B };
}
