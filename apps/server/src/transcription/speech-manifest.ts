import { findLanguage } from '@translator-scanner/contracts';
import { z } from 'zod';
import { modelFileSchema } from '../models/model-file.ts';

const speechModelSchema = z.strictObject({
  name: z.string().min(1),
  /** A GGUF file for transcribe.cpp. */
  file: modelFileSchema,
  languages: z.array(z.string().refine(findLanguage, 'Expected a code from /api/languages')).min(1),
  /** The model's own code for each language in which it differs from the API's. */
  languageCodes: z.record(z.string(), z.string()).optional(),
  /** Longer clips are split at pauses. */
  maxChunkSeconds: z.number().int().min(5).default(30),
  /** When true, audio longer than `maxChunkSeconds` goes to the next model instead of being split. */
  skipsLongerAudio: z.boolean().optional(),
  /** Other model families reject these options. */
  whisperOptions: z.strictObject({ temperatureInc: z.number(), logprobThold: z.number() }).partial().optional(),
});

export const speechManifestSchema = z.strictObject({
  /** A Silero VAD GGUF file. Without it, only silence and steady sounds are rejected before transcription. */
  voiceActivityModel: modelFileSchema.optional(),
  /** In order of preference. */
  models: z
    .array(speechModelSchema)
    .min(1)
    .refine((models) => new Set(models.map(({ name }) => name)).size === models.length, 'Expected unique model names'),
});

export type SpeechModel = z.infer<typeof speechModelSchema>;
export type SpeechManifest = z.infer<typeof speechManifestSchema>;

/** Maps each language to its first model and, where a second one lists it, its retry model. */
export function buildRoutingTable(models: readonly SpeechModel[]): Map<string, SpeechModel[]> {
  return new Map(
    models
      .flatMap(({ languages }) => languages)
      .map((language) => [language, models.filter(({ languages }) => languages.includes(language)).slice(0, 2)]),
  );
}
