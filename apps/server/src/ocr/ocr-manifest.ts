import { LANGUAGES } from '@translator-scanner/contracts';
import { z } from 'zod';
import { modelFileSchema } from '../models/model-file.ts';

const recognizerFilesSchema = z.strictObject({ model: modelFileSchema, configuration: modelFileSchema });

export const ocrManifestSchema = z.strictObject({
  name: z.string().min(1),
  detector: modelFileSchema,
  /** Reads Latin, Chinese and Japanese text. */
  recognizer: recognizerFilesSchema,
  /** Each replaces Tesseract for one ISO 15924 script. */
  scriptRecognizers: z
    .array(recognizerFilesSchema.extend({ script: z.enum(LANGUAGES.map(({ script }) => script)) }))
    .default([]),
});

export type OcrManifest = z.infer<typeof ocrManifestSchema>;
