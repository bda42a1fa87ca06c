import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TurnStatus } from '../../domain/voice/turn-state';
import { useDependencies } from '../../platform/app-dependencies';
import { useIsOnline } from '../../platform/network-state';
import { Banner } from '../../ui/banner';
import { EngineStatusBanner } from '../server/engine-status-banner';
import { isEngineStarting, useServerHealth } from '../server/server-queries';
import type { SideRestrictions } from './use-side-restrictions';
import type { RecordingNotice } from './use-turn-recorder';

const NOTICE_TONES = {
  microphoneFailed: 'danger',
  storageFailed: 'danger',
  noSpeech: 'warning',
  tooShort: 'info',
  limitReached: 'info',
} as const;

interface VoiceBannersProps {
  notice: RecordingNotice | undefined;
  restrictions: SideRestrictions;
  isPermissionDenied: boolean;
  latestStatus: TurnStatus | undefined;
}

export function VoiceBanners({ notice, restrictions, isPermissionDenied, latestStatus }: VoiceBannersProps): ReactNode {
  const { t } = useTranslation();
  const { systemSettings } = useDependencies();
  const isOnline = useIsOnline();
  const { data: health } = useServerHealth();
  // There is room for one engine's banner, and the translation model is the first to download.
  const engineName = health && isEngineStarting(health.engines.translation) ? 'translation' : 'transcription';
  const restriction = restrictions.A ?? restrictions.B;
  return (
    <>
      {isPermissionDenied && (
        <Banner
          tone="warning"
          icon={MicOff}
          message={t('voice.notices.permissionDenied')}
          actions={[{ label: t('common.openSettings'), onPress: () => void systemSettings.openAppSettings() }]}
        />
      )}
      {notice && <Banner tone={NOTICE_TONES[notice]} message={t(`voice.notices.${notice}`)} />}
      {restriction ? <Banner tone="warning" icon={isOnline ? undefined : WifiOff} message={restriction} /> : null}
      <EngineStatusBanner
        engineName={engineName}
        isRequestPending={latestStatus === 'uploading' || latestStatus === 'translating'}
      />
    </>
  );
}
