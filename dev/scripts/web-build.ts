import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';
import { registerPdfPrintRoute } from './pdf-print-route.ts';

const PROJECT_DIRECTORY = join(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'dist');

/** Exports the dev entry for the browser. With `REUSE_WEB_BUILD` set, the previous export is kept. */
export function exportWebBuild(): void {
  if (process.env.REUSE_WEB_BUILD) return;
  execSync('npx expo export --platform web', {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Builds a server for the exported app and its print route. */
export async function buildWebServer(getBackendUrl: () => string): Promise<FastifyInstance> {
  const server = Fastify({ forceCloseConnections: true });
  const html = readFileSync(join(OUTPUT_DIRECTORY, 'index.html'), 'utf8');
  await server.register(fastifyStatic, { root: OUTPUT_DIRECTORY, index: false, wildcard: false });
  await server.register(registerPdfPrintRoute);
  server.setNotFoundHandler((_request, reply) => {
    const script = `<script>devServerUrls = ${JSON.stringify({ backend: getBackendUrl(), pdfPrinter: '' })}</script>`;
    reply.type('text/html').send(html.replace('</head>', `${script}</head>`));
  });
  return server;
}
