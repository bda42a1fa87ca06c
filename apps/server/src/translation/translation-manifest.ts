import { findLanguage } from '@translator-scanner/contracts';
import { z } from 'zod';
import { modelFileSchema } from '../models/model-file.ts';
import { DEFAULT_KNOWN_ANSWER } from './check-known-answer.ts';
import { DEFAULT_PROMPT_FORMAT } from './default-prompt.ts';

const tokenIdsSchema = z.array(z.number().int().nonnegative()).default([]);
const templateSchema = z.string().includes('{text}');
const listedCodeSchema = z.string().refine((code) => findLanguage(code), 'Expected a listed language code');

/** The `translation` entry of `MODEL_MANIFEST`. An omitted top-level field has Hy-MT3's value. */
export const translationManifestSchema = z
  .strictObject({
    name: z.string().min(1),
    file: modelFileSchema,
    languages: z.record(listedCodeSchema, z.string().min(1)).default(DEFAULT_PROMPT_FORMAT.languages),
    prompt: z
      .strictObject({
        template: templateSchema,
        sourceHintTemplate: templateSchema.optional(),
        echoPhrases: z.array(z.string().min(1)).default([]),
        prefixTokens: tokenIdsSchema,
        suffixTokens: tokenIdsSchema,
        stopTokens: tokenIdsSchema,
        stopText: z.string().min(1).optional(),
      })
      .default({
        ...DEFAULT_PROMPT_FORMAT.prompt,
        prefixTokens: [120_000, 120_006],
        suffixTokens: [120_007],
        stopTokens: [120_020],
      }),
    segmentation: z
      .strictObject({
        maxSegmentLength: z.number().int().min(20).default(200),
        isSingleSentence: z.boolean().default(false),
        normalizesUpperCase: z.boolean().default(false),
      })
      .prefault({}),
    /** In tokens, for each sequence. */
    contextSize: z.number().int().min(256).default(2048),
    sequenceCount: z.number().int().min(1).max(64).default(8),
    knownAnswer: z
      .strictObject({ text: z.string(), source: z.string(), target: z.string(), keyword: z.string().min(1) })
      .default(DEFAULT_KNOWN_ANSWER),
  })
  .refine(({ languages, knownAnswer }) => knownAnswer.source in languages && knownAnswer.target in languages, {
    path: ['knownAnswer'],
    message: 'Expected a source and a target that are keys of "languages"',
  });

export type TranslationManifest = z.infer<typeof translationManifestSchema>;

export const DEFAULT_TRANSLATION_MANIFEST = translationManifestSchema.parse({
  name: 'Hy-MT3-1.8B',
  file: {
    repository: 'tencent/Hy-MT3-1.8B-GGUF',
    revision: '4c4370b31f13ccac4ac71133e3a0967c88cc792c',
    file: 'Hy-MT3-1.8B-Q4_K_M.gguf',
    byteCount: 1_348_432_160,
    sha256: 'bae6e591103654ff43ef0de7d1492f6e6df1f955505f6bb2cc52e86fc399a942',
  },
});
