import type { FastifyInstance } from 'fastify';
import type { Browser } from 'playwright-core';
import { launchChromium } from './chromium.ts';

const POINTS_PER_INCH = 72;
const MAX_HTML_BYTES = 64 * 1024 * 1024;

/** Stands in for expo-print, which returns no file in a browser. */
export async function registerPdfPrintRoute(server: FastifyInstance): Promise<void> {
  let browser: Promise<Browser> | undefined;
  server.addHook('onClose', async () => (await browser)?.close());
  server.post<{ Body: { html: string; width: number; height: number } }>(
    '/print',
    { bodyLimit: MAX_HTML_BYTES },
    async ({ body }, reply) => {
      const page = await (await (browser ??= launchChromium())).newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.setContent(body.html);
        reply.type('application/pdf');
        return await page.pdf({
          width: `${body.width / POINTS_PER_INCH}in`,
          height: `${body.height / POINTS_PER_INCH}in`,
          printBackground: true,
        });
      } finally {
        await page.close();
      }
    },
  );
}
