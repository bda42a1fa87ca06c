import { router, type ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../ui/screen';
import { StateView } from '../ui/state-view';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      icon={TriangleAlert}
      title={t('errors.screenCrashTitle')}
      message={t('errors.screenCrash')}
      action={{ label: t('common.retry'), onPress: () => void retry() }}
      secondaryAction={{ label: t('common.back'), onPress: navigateBack }}
    />
  );
}

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StateView
      icon={Compass}
      title={t('errors.pageNotFoundTitle')}
      message={t('errors.pageNotFound')}
      action={{ label: t('errors.goHome'), onPress: () => router.replace('/') }}
    />
  );
}
