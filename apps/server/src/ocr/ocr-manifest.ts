import { z } from 'zod';
import { modelFileSchema } from '../models/model-file.ts';

const dedicatedScriptSchema = z.enum(['Cyrl', 'Deva', 'Kore', 'Thai']);
const recognizerFilesSchema = z.strictObject({ model: modelFileSchema, configuration: modelFileSchema });

export const ocrManifestSchema = z.strictObject({
  name: z.string().min(1),
  detector: modelFileSchema,
  /** Reads Latin, Chinese and Japanese text. */
  recognizer: recognizerFilesSchema,
  /** Each replaces Tesseract for one ISO 15924 script. */
  scriptRecognizers: z.array(recognizerFilesSchema.extend({ script: dedicatedScriptSchema })).default([]),
});

export type DedicatedScript = z.infer<typeof dedicatedScriptSchema>;
export type OcrManifest = z.infer<typeof ocrManifestSchema>;

export function warnAboutSkippedRecognizer(script: DedicatedScript, cause: unknown): void {
  console.warn(`Tesseract reads the script ${script}, because its entry in scriptRecognizers failed. ${String(cause)}`);
}
