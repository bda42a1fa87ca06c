import { z } from 'zod';
import { languageCodeSchema } from './languages.ts';
import { MAX_RECENT_LANGUAGE_COUNT, MAX_TEXT_LENGTH } from './limits.ts';
import { countCodePoints } from './text-length.ts';

/** In Unicode code points. */
export const MAX_DETECTION_TEXT_LENGTH = 500;

export const translateRequestSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Expected at least one non-whitespace character')
    .refine((text) => countCodePoints(text) <= MAX_TEXT_LENGTH, `Expected at most ${MAX_TEXT_LENGTH} code points`),
  source: languageCodeSchema.describe('A language code, or "auto" to detect it'),
  target: languageCodeSchema,
  preferredLanguages: z
    .array(languageCodeSchema)
    .max(MAX_RECENT_LANGUAGE_COUNT)
    .optional()
    .describe('Languages that detection prefers when its confidence is low'),
  detectionText: z
    .string()
    .refine(
      (text) => countCodePoints(text) <= MAX_DETECTION_TEXT_LENGTH,
      `Expected at most ${MAX_DETECTION_TEXT_LENGTH} code points`,
    )
    .optional()
    .describe('The start of the whole text when `text` is one chunk of it. Detection uses it instead of `text`.'),
  detected: languageCodeSchema
    .optional()
    .describe('With source "auto": the language detected for an earlier chunk of the same text. Skips detection.'),
});

export const translationWarningSchema = z.enum(['number_mismatch', 'script_mismatch']);

export const translateResponseSchema = z.object({
  detected: z.string(),
  translation: z.string(),
  warnings: z.array(translationWarningSchema).optional(),
});

export type TranslateRequest = z.infer<typeof translateRequestSchema>;
export type TranslateResponse = z.infer<typeof translateResponseSchema>;
export type TranslationWarning = z.infer<typeof translationWarningSchema>;
