import { LANGUAGES, type EngineStatus } from '@translator-scanner/contracts';
import type { BackendServices } from '@translator-scanner/mobile/src/platform/app-dependencies';

const ENGINE_STATUS: EngineStatus = { state: 'ready', model: 'Fake service' };

/** Fixed replies, for working on screens without a backend. */
export const FAKE_SERVICES: Omit<BackendServices, 'serverConnectionStore'> = {
  translationService: {
    translate: async () => ({ detected: 'en', translation: 'Bonjour' }),
    readImage: async () => ({ detected: 'en', text: 'Good morning' }),
  },
  transcriptionService: {
    transcribe: async () => ({ id: 't_01', status: 'completed', text: 'Where is the station?' }),
  },
  serverStatusService: {
    getHealth: async () => ({
      engines: { translation: ENGINE_STATUS, ocr: ENGINE_STATUS, transcription: ENGINE_STATUS },
    }),
    getLanguages: async () =>
      LANGUAGES.map((language) => ({ ...language, supportsOcr: true, supportsSource: true, supportsTarget: true })),
  },
};
