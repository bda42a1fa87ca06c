import { loadConfiguration } from './configuration.ts';
import { selectEngineLoaders } from './engines/select-engine-loaders.ts';
import { startServer } from './start-server.ts';

const configuration = loadConfiguration(process.env);
await startServer(configuration, selectEngineLoaders(configuration));
