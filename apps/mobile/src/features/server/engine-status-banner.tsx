import type { EngineName } from '@translator-scanner/contracts';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { formatNumber } from '../../i18n/formatting';
import { AppText } from '../../ui/app-text';
import { Banner } from '../../ui/banner';
import { ProgressBar } from '../../ui/progress-bar';
import { isEngineStarting, useServerHealth } from './server-queries';

const SLOW_REQUEST_MS = 2000;

const useDismissedNotices = create<Partial<Record<EngineName, boolean>>>(() => ({}));

interface EngineStatusBannerProps {
  engineName: EngineName;
  /** A slow request refreshes the status, because the server may have restarted. */
  isRequestPending?: boolean;
}

function formatMegabytes(byteCount: number): string {
  return formatNumber(Math.round(byteCount / 1e6));
}

/** Shows an engine's download progress, or the reason that it runs a substitute model. */
export function EngineStatusBanner({ engineName, isRequestPending }: EngineStatusBannerProps): ReactNode {
  const { t } = useTranslation();
  const { data, isError, refetch } = useServerHealth();
  const isNoticeDismissed = useDismissedNotices((notices) => notices[engineName]);
  useEffect(() => {
    if (!isRequestPending) return;
    const timer = setTimeout(() => void refetch(), SLOW_REQUEST_MS);
    return () => clearTimeout(timer);
  }, [isRequestPending, refetch]);

  const status = data?.engines[engineName];
  if (!status || isError) return null;
  const { state, model, notice, downloadedBytes = 0, totalBytes } = status;
  const engine = t(`server.engines.${engineName}`);
  if (state === 'downloading' && totalBytes) {
    return (
      <Banner
        icon={CloudDownload}
        message={t('server.downloading', {
          engine,
          downloaded: formatMegabytes(downloadedBytes),
          total: formatMegabytes(totalBytes),
        })}
      >
        <ProgressBar fraction={downloadedBytes / totalBytes} label={t('server.states.downloading')} />
      </Banner>
    );
  }
  if (isEngineStarting(status)) return <Banner message={t('server.loading', { engine })} />;
  if (!notice || isNoticeDismissed) return null;
  return (
    <Banner
      message={t('server.smallModel', { model })}
      actions={[{ label: t('server.dismiss'), onPress: () => useDismissedNotices.setState({ [engineName]: true }) }]}
    >
      <AppText variant="caption" color="textSecondary">
        {notice}
      </AppText>
    </Banner>
  );
}
