import WifiOff from 'lucide-react-native/icons/wifi-off';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isServiceError } from '../../api/service-error';
import { DOCUMENT_TABLES } from '../../database/document-repository';
import type { Page } from '../../database/page-repository';
import { retryFailedPages } from '../../database/page-text-repository';
import { useStorageMutation } from '../../database/storage-queries';
import { useIsOnline } from '../../platform/network-state';
import { Banner } from '../../ui/banner';
import { ProgressBar } from '../../ui/progress-bar';
import { EngineStatusBanner } from '../server/engine-status-banner';
import { ServiceErrorBanner } from '../server/service-error-banner';
import { useReadingState } from './reading-queue';

/** Shows the progress of reading a document, why it is waiting, or how many pages failed. */
export function ReadingStatus({ documentId, pages }: { documentId: string; pages: Page[] }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const pauseError = useReadingState((state) => state.pauseError);
  const retry = useStorageMutation(DOCUMENT_TABLES, retryFailedPages);
  const countPages = (status: Page['ocrStatus']): number =>
    pages.filter(({ ocrStatus }) => ocrStatus === status).length;

  if (countPages('pending') === 0) {
    const count = countPages('failed');
    const actions = count > 1 ? [{ label: t('documents.retryAll'), onPress: () => retry.mutate({ documentId }) }] : [];
    return count > 0 && <Banner tone="warning" message={t('documents.failedPages', { count })} actions={actions} />;
  }
  if (!isOnline) return <Banner tone="warning" icon={WifiOff} message={t('documents.waitingForInternet')} />;
  if (pauseError && !isServiceError(pauseError, 'modelLoading', 'offline'))
    return <ServiceErrorBanner error={pauseError} />;
  return (
    <>
      <EngineStatusBanner engineName="ocr" isRequestPending={pauseError !== undefined} />
      <Banner
        icon={ScanText}
        message={t('documents.readingProgress', { done: countPages('done'), total: pages.length })}
      >
        <ProgressBar fraction={countPages('done') / pages.length} label={t('documents.reading')} />
      </Banner>
    </>
  );
}
