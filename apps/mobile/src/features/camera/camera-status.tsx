import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FrameLanguages } from '../../domain/frame-reading';
import { useIsOnline } from '../../platform/network-state';
import { Banner } from '../../ui/banner';
import { EngineStatusBanner } from '../server/engine-status-banner';
import { isEngineStarting, useServerHealth } from '../server/server-queries';
import { ServiceErrorBanner } from '../server/service-error-banner';
import type { CameraSessionState } from './camera-session';
import { ScrimLabel } from './scrim-label';

interface CameraStatusProps {
  state: CameraSessionState;
  languages: FrameLanguages;
  isAutoOn: boolean;
  onRetry: () => void;
}

export function NoticeBanner({ notice }: Required<Pick<CameraSessionState, 'notice'>>): ReactNode {
  const { t } = useTranslation();
  return <Banner tone={notice === 'noText' ? 'warning' : 'danger'} message={t(`camera.${notice}`)} />;
}

/** Shows the most urgent message about the camera session. */
export function CameraStatus({ state, languages, isAutoOn, onRetry }: CameraStatusProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const translationEngine = useServerHealth().data?.engines.translation;
  const { phase, view, reading, notice, error } = state;
  const isFrozen = view === 'frozen';
  const isReading = phase === 'reading';

  if (!isOnline && !isFrozen) return <Banner tone="warning" icon={WifiOff} message={t('errors.offline')} />;
  if (languages.source === languages.target) return <Banner message={t('languages.sameLanguage')} />;
  if (error) return <ServiceErrorBanner error={error} onRetry={isFrozen ? onRetry : undefined} />;
  if (notice) return <NoticeBanner notice={notice} />;
  if (phase === 'translating' && translationEngine && isEngineStarting(translationEngine))
    return <EngineStatusBanner engineName="translation" />;
  if (reading) return null;
  return (
    <>
      <EngineStatusBanner engineName="ocr" isRequestPending={isReading} />
      <ScrimLabel
        isBusy={isReading}
        text={t(isReading ? 'camera.reading' : isAutoOn ? 'camera.autoHint' : 'camera.hint')}
      />
    </>
  );
}
