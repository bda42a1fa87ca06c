import { z } from 'zod';

export const transcriptSchema = z.object({
  id: z.string(),
  status: z.enum(['queued', 'processing', 'completed', 'error']),
  text: z.string().optional(),
  error: z.string().optional(),
});

export const createTranscriptResponseSchema = transcriptSchema
  .pick({ id: true, status: true })
  .partial({ status: true });

export type Transcript = z.infer<typeof transcriptSchema>;
