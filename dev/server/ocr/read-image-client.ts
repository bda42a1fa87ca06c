import {
  readImageResponseSchema,
  type ReadImageRequest,
  type ReadImageResponse,
  type TextBlock,
} from '@translator-scanner/contracts';

/** Posts an image file to `/api/read-image`. Rejects unless the status is 200. */
export async function postImage(
  serverUrl: string,
  file: Buffer,
  fields: Partial<ReadImageRequest> = {},
): Promise<ReadImageResponse & { textBlocks: TextBlock[] }> {
  const response = await fetch(`${serverUrl}/api/read-image`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ mimeType: 'image/jpeg', data: file.toString('base64'), ...fields }),
  });
  if (!response.ok) throw new Error(`/api/read-image replied ${response.status}: ${await response.text()}`);
  return { textBlocks: [], ...readImageResponseSchema.parse(await response.json()) };
}
