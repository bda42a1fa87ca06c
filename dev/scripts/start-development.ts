import { join } from 'node:path';
import { parseArgs } from 'node:util';
import cors from '@fastify/cors';
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import Fastify from 'fastify';
import { registerPdfPrintRoute } from './pdf-print-route.ts';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
const { values: flags } = parseArgs({
  options: { fake: { type: 'boolean' }, device: { type: 'boolean' }, 'small-models': { type: 'boolean' } },
});
const backendPort = Number(process.env.PORT || 3000);
const appPort = Number(process.env.APP_PORT || 8081);
const appUrl = `http://localhost:${appPort}`;

const backendCommand: ConcurrentlyCommandInput = {
  name: 'backend',
  command: `node dev/server/main.ts${flags['small-models'] ? ' --small-models' : ''}`,
  cwd: ROOT_DIRECTORY,
  env: { CORS_ORIGINS: appUrl, ...(flags.device && { HOST: '0.0.0.0' }) },
};

function createDeviceAppCommand(): ConcurrentlyCommandInput {
  return {
    name: 'app',
    command: `npx expo start --dev-client --lan --port ${appPort}`,
    cwd: join(ROOT_DIRECTORY, 'apps/mobile'),
    env: { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_PORT: String(backendPort) },
    // Expo prints its QR code only to a terminal.
    raw: true,
  };
}

async function createBrowserAppCommand(): Promise<ConcurrentlyCommandInput> {
  const printServer = Fastify();
  await printServer.register(cors, { origin: appUrl });
  await printServer.register(registerPdfPrintRoute);
  console.log(`\nTranslator Scanner: ${appUrl}\n`);
  return {
    name: 'app',
    command: `npx expo start --web --localhost --port ${appPort}`,
    cwd: join(ROOT_DIRECTORY, 'dev'),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Skips the download of React Native DevTools, which the browser build does not use.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_API_URL: `http://127.0.0.1:${backendPort}`,
      EXPO_PUBLIC_PDF_PRINTER_URL: await printServer.listen({ host: '127.0.0.1', port: 0 }),
      EXPO_PUBLIC_FAKE_SERVICES: flags.fake ? '1' : '',
    },
  };
}

const appCommand = flags.device ? createDeviceAppCommand() : await createBrowserAppCommand();
concurrently(flags.fake ? [appCommand] : [backendCommand, appCommand], {
  killOthersOn: ['failure', 'success'],
}).result.then(
  () => process.exit(0),
  () => process.exit(1),
);
