import { useCameraPermissions } from 'expo-camera';
import { useFocusEffect } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDependencies } from '../../platform/app-dependencies';
import type { Action } from '../../ui/button';
import { LoadingView, StateView } from '../../ui/state-view';

interface CameraPermissionGateProps {
  /** One sentence that says what this screen uses the camera for. */
  explanation: string;
  /** A way to continue without the camera. */
  alternativeAction?: Action;
  /** Wraps the explanation, for example in a `Screen`. */
  renderFallback?: (view: ReactNode) => ReactNode;
  /** Renders `children` without the permission, while they show no camera. */
  isBypassed?: boolean;
  children: ReactNode;
}

let hasRequestedPermission = false;

/** Asks for camera permission at most once per launch, and renders `children` once it is granted. */
export function CameraPermissionGate({
  explanation,
  alternativeAction,
  renderFallback = (view) => view,
  isBypassed,
  children,
}: CameraPermissionGateProps): ReactNode {
  const { t } = useTranslation();
  const { systemSettings } = useDependencies();
  const [permission, requestPermission, getPermission] = useCameraPermissions({ get: false });
  useFocusEffect(
    useCallback(() => {
      void getPermission().then(({ granted, canAskAgain }) => {
        // Android reports an expired "Only this time" permission as denied, although it can be requested again.
        if (granted || !canAskAgain || hasRequestedPermission) return;
        hasRequestedPermission = true;
        void requestPermission();
      });
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && void getPermission());
      return () => subscription.remove();
    }, [getPermission, requestPermission]),
  );

  if (permission?.granted || isBypassed) return children;
  if (!permission) return renderFallback(<LoadingView />);
  const isDenied = permission.status === 'denied';
  return renderFallback(
    <StateView
      icon={CameraOff}
      title={t('capture.permissionTitle')}
      message={isDenied ? `${explanation} ${t('capture.permissionDenied')}` : explanation}
      action={
        isDenied
          ? { label: t('common.openSettings'), onPress: () => void systemSettings.openAppSettings() }
          : { label: t('capture.allowCamera'), onPress: () => void requestPermission() }
      }
      secondaryAction={alternativeAction}
    />,
  );
}
