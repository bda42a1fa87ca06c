import { z } from 'zod';
import { LANGUAGE_TABLE } from './language-table.ts';

export type ScriptCode = (typeof LANGUAGE_TABLE)[number][3];

export interface Language {
  code: string;
  name: string;
  nativeName: string;
  script: ScriptCode;
  speech: boolean;
}

/** The `source` value that requests language detection. */
export const AUTO_DETECT = 'auto';

/** The BCP-47 code for text whose language cannot be determined, such as digits alone. */
export const UNDETERMINED_LANGUAGE = 'und';

export const LANGUAGES: readonly Language[] = LANGUAGE_TABLE.map(([code, name, nativeName, script, speech]) => ({
  code,
  name,
  nativeName,
  script,
  speech,
}));

const LANGUAGES_BY_CODE = new Map(LANGUAGES.map((language) => [language.code, language]));

export function findLanguage(code: string): Language | undefined {
  return LANGUAGES_BY_CODE.get(code);
}

export function isRightToLeft(code: string): boolean {
  const script = findLanguage(code)?.script;
  return script === 'Arab' || script === 'Hebr';
}

/** Checks syntax only: a well-formed code that an engine lacks is `unsupported_language`, not `invalid_request`. */
export const languageCodeSchema = z
  .string()
  .regex(/^(auto|[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2})$/, 'Expected a BCP-47 language code such as "fr" or "zh-Hans"');

export const languagesResponseSchema = z.array(
  z.object({
    code: z.string(),
    name: z.string(),
    nativeName: z.string(),
    speech: z.boolean(),
    supportsOcr: z.boolean(),
    supportsSource: z.boolean(),
    supportsTarget: z.boolean(),
  }),
);

export type LanguageSupport = z.infer<typeof languagesResponseSchema>[number];
