import { z } from 'zod';

const relativePathSchema = z
  .string()
  .regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/, 'Expected a relative path without "." or ".." segments');

const hubFileSchema = z.strictObject({
  repository: relativePathSchema,
  revision: relativePathSchema,
  file: relativePathSchema,
  byteCount: z.number().int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

export const modelFileSchema = z.union([hubFileSchema, z.strictObject({ path: z.string().min(1) })]);

export type HubFile = z.infer<typeof hubFileSchema>;
export type ModelFile = z.infer<typeof modelFileSchema>;
