import { loadConfigurationOrExit } from './configuration.ts';
import { selectEngineLoaders } from './engines/select-engine-loaders.ts';
import { startServer } from './start-server.ts';

const configuration = loadConfigurationOrExit(process.env);
await startServer(configuration, selectEngineLoaders(configuration));
