import { createHttpServices } from '@translator-scanner/mobile/src/api/http-services';
import { registerApp } from '@translator-scanner/mobile/src/register-app';
import { showToast } from '@translator-scanner/mobile/src/ui/toast';
import { FAKE_SERVICES } from '../fakes/fake-services';
import { browserFileStore } from './browser-file-store';
import { browserMotionSensor } from './browser-motion-sensor';
import { createBrowserPdfPrinter } from './browser-pdf-printer';
import { browserShareService } from './browser-share-service';
import { createBrowserSqlDatabase } from './browser-sql-database';
import { LOCALE_ATTRIBUTES, LocaleRoot } from './locale-root';
import type { AppDependencies } from '@translator-scanner/mobile/src/platform/app-dependencies';

declare global {
  /** Injected by the server of an exported build, whose ports are not known at build time. */
  var devServerUrls: { backend: string; pdfPrinter: string } | undefined;
  /** Lets browser tests and benchmarks inspect the stored rows and files. */
  var appDependencies: AppDependencies;
}

const { backend, pdfPrinter } = globalThis.devServerUrls ?? {
  backend: process.env.EXPO_PUBLIC_API_URL ?? '',
  pdfPrinter: process.env.EXPO_PUBLIC_PDF_PRINTER_URL ?? '',
};

globalThis.appDependencies = {
  ...createHttpServices({
    defaultServerUrl: backend,
    isHttpsRequired: false,
    secretStore: {
      getSecret: async (key) => localStorage.getItem(key),
      setSecret: async (key, value) => localStorage.setItem(key, value),
    },
  }),
  ...(process.env.EXPO_PUBLIC_FAKE_SERVICES ? FAKE_SERVICES : {}),
  sqlDatabase: createBrowserSqlDatabase(browserFileStore),
  fileStore: browserFileStore,
  shareService: browserShareService,
  pdfPrinter: createBrowserPdfPrinter(pdfPrinter),
  motionSensor: browserMotionSensor,
  systemSettings: {
    openAppSettings: async () => showToast('Change this site’s permissions from the browser’s address bar.'),
  },
};
// expo-camera mirrors a webcam's preview, which would show text backwards.
document.head.insertAdjacentHTML('beforeend', '<style>video { transform: none !important }</style>');
Object.assign(document.documentElement, LOCALE_ATTRIBUTES);
registerApp(globalThis.appDependencies, LocaleRoot);
