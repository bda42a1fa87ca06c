import { router } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isServiceError } from '../../api/service-error';
import { getErrorMessage } from '../../i18n/error-message';
import { useIsOnline } from '../../platform/network-state';
import { Banner } from '../../ui/banner';
import type { Action } from '../../ui/button';

export function ServiceErrorBanner({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const actions: Action[] = [];
  if (isServiceError(error, 'unreachable', 'unauthorized', 'engineUnavailable', 'notFound')) {
    actions.push({ label: t('server.settingsLink'), onPress: () => router.push('/server') });
  }
  if (onRetry) actions.push({ label: t('common.retry'), onPress: onRetry });
  if (isOnline && isServiceError(error, 'offline'))
    return <Banner tone="warning" message={t('errors.reconnected')} actions={actions} />;
  return (
    <Banner
      tone={isServiceError(error, 'modelLoading') ? 'info' : isServiceError(error, 'offline') ? 'warning' : 'danger'}
      icon={isServiceError(error, 'offline') ? WifiOff : undefined}
      message={getErrorMessage(error)}
      actions={actions}
    />
  );
}
