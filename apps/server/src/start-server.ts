import closeWithGrace from 'close-with-grace';
import { buildServer } from './build-server.ts';
import type { Configuration } from './configuration.ts';
import { printEngineProgress } from './engines/print-engine-progress.ts';
import { startEngines, type EngineLoaders } from './engines/start-engines.ts';
import { createLanguageDetector, type LanguageDetector } from './translation/language-detector.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Starts the engines and listens until the process receives a termination signal. */
export async function startServer(
  configuration: Configuration,
  loaders: EngineLoaders,
  languageDetector: LanguageDetector = createLanguageDetector(),
): Promise<void> {
  const { HOST: host, PORT: port } = configuration;
  const engines = startEngines(loaders, configuration);
  const server = await buildServer({ configuration, engines, languageDetector });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) server.log.fatal({ err }, 'Uncaught error');
    server.log.info({ signal }, 'Shutting down');
    await server.close();
  });
  try {
    console.error(`Backend listening at ${await server.listen({ host, port })}`);
  } catch (error) {
    console.error(`Cannot listen on HOST=${host} PORT=${port}: ${(error as Error).message}`);
    process.exit(1);
  }
  await printEngineProgress(engines);
}
