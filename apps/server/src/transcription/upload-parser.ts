import multipart from '@fastify/multipart';
import { MAX_AUDIO_BYTES } from '@translator-scanner/contracts';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../api-error.ts';

const MULTIPART_LIMITS = { files: 1, fileSize: MAX_AUDIO_BYTES, parts: 16, fieldSize: 1024 };
/** Includes the part headers and the text fields. */
const MAX_BODY_BYTES = MAX_AUDIO_BYTES + 64 * 1024;
const SIZE_LIMIT_MESSAGE = `The audio file exceeds the limit of ${MAX_AUDIO_BYTES} bytes`;

async function readMultipartFields(request: FastifyRequest): Promise<Record<string, unknown>> {
  if (!request.isMultipart()) throw new ApiError('unsupported_media_type', 'Content-Type must be multipart/form-data');
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw new ApiError('payload_too_large', SIZE_LIMIT_MESSAGE);
  }
  try {
    const entries = await Array.fromAsync(
      request.parts(),
      async (part) => [part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value] as const,
    );
    return Object.fromEntries(entries);
  } catch (cause) {
    // The parser's syntax errors have no status code, so they would otherwise become 500 replies.
    throw cause instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? new ApiError('payload_too_large', SIZE_LIMIT_MESSAGE)
      : new ApiError('invalid_request', `Invalid multipart body: ${(cause as Error).message}`, { cause });
  }
}

/** Makes the POST routes of `server` accept only multipart bodies, with one file as a Buffer. Nothing is written to disk. */
export async function registerUploadParser(server: FastifyInstance): Promise<void> {
  await server.register(multipart, { limits: MULTIPART_LIMITS });
  server.addHook('preValidation', async (request) => {
    if (request.method === 'POST') request.body = await readMultipartFields(request);
  });
}
