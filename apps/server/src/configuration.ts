import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';

const positiveIntegerSchema = z.coerce.number().int().positive();

const configurationSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  CORS_ORIGINS: z
    .string()
    .transform((value) => value.split(',').map((origin) => origin.trim()))
    .default([]),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema.default(600),
  INFERENCE_THREAD_COUNT: positiveIntegerSchema.default(Math.min(availableParallelism(), 8)),
  MODEL_DIRECTORY: z.string().default(join(envPaths('translator-scanner', { suffix: '' }).cache, 'models')),
  MODEL_MANIFEST: z.string().optional(),
  HF_ENDPOINT: z.url().default('https://huggingface.co'),
});

export type Configuration = z.infer<typeof configurationSchema>;

/** Validates the environment variables. An empty value counts as unset. */
export function loadConfiguration(environment: Record<string, string | undefined>): Configuration {
  const result = configurationSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
