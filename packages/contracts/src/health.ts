import { z } from 'zod';

const engineStatusSchema = z.object({
  state: z.enum(['downloading', 'loading', 'ready', 'failed']),
  model: z.string().optional(),
  downloadedBytes: z.number().optional(),
  totalBytes: z.number().optional(),
  error: z.string().optional(),
  notice: z.string().optional().describe('Why a model other than the configured one is in use'),
});

export const healthResponseSchema = z.object({
  engines: z.object({ translation: engineStatusSchema, ocr: engineStatusSchema, transcription: engineStatusSchema }),
});

export type EngineStatus = z.infer<typeof engineStatusSchema>;
export type HealthResponse = z.infer<typeof healthResponseSchema>;
export type EngineName = keyof HealthResponse['engines'];
