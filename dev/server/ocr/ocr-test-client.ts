import type { ReadImageRequest } from '@translator-scanner/contracts';
import type { EngineLoader } from '@translator-scanner/server/engines/engine.ts';
import type { OcrEngine } from '@translator-scanner/server/ocr/ocr-engine.ts';
import type { Sharp } from 'sharp';
import { beforeAll } from 'vitest';
import { createTestServer } from '../testing/create-test-server.ts';
import { postImage } from './read-image-client.ts';
import { renderTextImage } from './render-text-image.ts';

export interface OcrTestClient {
  getServerUrl(): string;
  readImage(image: Sharp, fields?: Partial<ReadImageRequest>): ReturnType<typeof postImage>;
  readBlockTexts(image: Sharp): Promise<string[]>;
  /** Renders `text` as a one-line sign, white on blue, and returns what the server reads. */
  readSign(text: string, source?: string): Promise<string>;
}

/** Runs a server with `loadEngine` for the duration of the current test suite. */
export function setUpOcrTestClient(loadEngine: EngineLoader<OcrEngine>): OcrTestClient {
  let serverUrl: string;
  beforeAll(async () => {
    const server = await createTestServer({ loaders: { ocr: loadEngine } });
    serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
    return () => server.close();
  });

  const readImage: OcrTestClient['readImage'] = async (image, fields) =>
    postImage(serverUrl, await image.jpeg({ quality: 70 }).toBuffer(), fields);
  return {
    getServerUrl: () => serverUrl,
    readImage,
    readBlockTexts: async (image) => (await readImage(image)).textBlocks.map(({ text }) => text),
    async readSign(text, source) {
      const item = { text, x: 400, y: 95, anchor: 'middle', fontSize: 44, color: '#ffffff' } as const;
      return (
        await readImage(await renderTextImage([item], { width: 800, height: 160, background: '#14508c' }), { source })
      ).text;
    },
  };
}
