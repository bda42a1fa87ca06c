import type { BackendServices } from '../platform/app-dependencies';
import { createHttpClient } from './http-client';
import { createServerConnectionStore, type ServerConnectionOptions } from './server-connection';
import { createHttpServerStatusService } from './server-status-service';
import { createHttpTranscriptionService } from './transcription-service';
import { createHttpTranslationService } from './translation-service';

export function createHttpServices(options: ServerConnectionOptions): BackendServices {
  const serverConnectionStore = createServerConnectionStore(options);
  const httpClient = createHttpClient(serverConnectionStore.getConnection);
  return {
    serverConnectionStore,
    serverStatusService: createHttpServerStatusService(httpClient),
    translationService: createHttpTranslationService(httpClient),
    transcriptionService: createHttpTranscriptionService(httpClient),
  };
}
