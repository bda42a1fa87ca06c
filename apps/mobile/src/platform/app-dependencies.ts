import type { ServerConnectionStore } from '../api/server-connection';
import type { ServerStatusService } from '../api/server-status-service';
import type { TranscriptionService } from '../api/transcription-service';
import type { TranslationService } from '../api/translation-service';
import type { FileStore } from './file-store';
import type { MotionSensor } from './motion-sensor';
import type { PdfPrinter } from './pdf-printer';
import { createRequiredContext } from './required-context';
import type { ShareService } from './share-service';
import type { SqlDatabase } from './sql-database';
import type { SystemSettings } from './system-settings';

export interface BackendServices {
  serverConnectionStore: ServerConnectionStore;
  serverStatusService: ServerStatusService;
  translationService: TranslationService;
  transcriptionService: TranscriptionService;
}

export interface AppDependencies extends BackendServices {
  sqlDatabase: SqlDatabase;
  fileStore: FileStore;
  shareService: ShareService;
  pdfPrinter: PdfPrinter;
  motionSensor: MotionSensor;
  systemSettings: SystemSettings;
}

export const [DependenciesContext, useDependencies] = createRequiredContext<AppDependencies>('DependenciesContext');
