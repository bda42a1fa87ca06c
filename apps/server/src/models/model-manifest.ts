import { readFileSync } from 'node:fs';
import type { EngineName } from '@translator-scanner/contracts';
import { z } from 'zod';
import type { Configuration } from '../configuration.ts';

const manifestSchema = z.partialRecord(z.enum(['translation', 'ocr', 'transcription']), z.unknown());

/** Returns the `MODEL_MANIFEST` entry for `engineName`, or undefined when the default entry applies. */
export function readManifestEntry<T>(
  { MODEL_MANIFEST }: Configuration,
  engineName: EngineName,
  entrySchema: z.ZodType<T>,
): T | undefined {
  if (!MODEL_MANIFEST) return undefined;
  try {
    // TextDecoder drops a byte order mark, which JSON.parse rejects.
    const manifest = manifestSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(MODEL_MANIFEST))));
    return entrySchema.optional().parse(manifest[engineName]);
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`Invalid MODEL_MANIFEST entry "${engineName}": ${reason}`, { cause });
  }
}
