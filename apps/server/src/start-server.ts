import closeWithGrace from 'close-with-grace';
import { buildServer } from './build-server.ts';
import type { Configuration } from './configuration.ts';
import { printEngineProgress } from './engines/print-engine-progress.ts';
import { startEngines, type EngineLoaders } from './engines/start-engines.ts';
import { createLanguageDetector } from './translation/language-detector.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Starts the engines and listens until the process receives a termination signal. */
export async function startServer(configuration: Configuration, loaders: EngineLoaders): Promise<void> {
  const engines = startEngines(loaders, configuration);
  const server = await buildServer({ configuration, engines, languageDetector: createLanguageDetector() });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) console.error(err);
    await server.close();
  });
  const address = await server.listen({ host: configuration.HOST, port: configuration.PORT });
  console.error(`Backend listening at ${address}`);
  await printEngineProgress(engines);
}
