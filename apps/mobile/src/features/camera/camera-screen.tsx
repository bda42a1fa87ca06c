import Images from 'lucide-react-native/icons/images';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSetting, type Setting } from '../../database/use-setting';
import { useIsOnline } from '../../platform/network-state';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { TorchButton } from '../capture/camera-controls';
import { CameraPermissionGate } from '../capture/camera-permission-gate';
import { CameraPreview } from '../capture/camera-preview';
import { usePhotoCamera } from '../capture/use-photo-camera';
import type { CaptureTrigger } from './camera-session';
import { CameraStatus, NoticeBanner } from './camera-status';
import { CaptureControls } from './capture-controls';
import { FrameScreen } from './frame-screen';
import { LanguagePill } from './language-pill';
import { SaveFrameButton } from './save-frame-button';
import { useAutoCapture } from './use-auto-capture';
import { useCameraLanguages } from './use-camera-languages';
import { useCameraSession } from './use-camera-session';
import { useFrameSource } from './use-frame-source';

const AUTO_CAPTURE_SETTING: Setting<boolean> = { key: 'autoLiveCapture', schema: z.boolean(), defaultValue: false };

export function CameraScreen(): ReactNode {
  const { t } = useTranslation();
  const [languages, setLanguages] = useCameraLanguages();
  const [state, session] = useCameraSession(languages);
  const [isAutoOn, setIsAutoOn] = useSetting(AUTO_CAPTURE_SETTING);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const camera = usePhotoCamera();
  const getFrame = useFrameSource(camera);
  const canTranslate = useIsOnline() && languages.source !== languages.target;

  const { phase, view, image, reading } = state;
  const isFrozen = view === 'frozen';
  const isTranslating = phase === 'translating';
  const photo = useMemo(
    () => image && { uri: `data:image/jpeg;base64,${image.base64}`, width: image.width, height: image.height },
    [image],
  );
  const captureFrame = (trigger: CaptureTrigger): void =>
    void session.captureFrame(trigger, () => getFrame(trigger), languages);
  const changeAutoMode = (isOn: boolean): void => {
    setIsAutoOn(isOn);
    session.resetSession();
  };
  useAutoCapture(session, isAutoOn && canTranslate && camera.isReady && !isFrozen, () => captureFrame('auto'));

  return (
    <CameraPermissionGate
      isBypassed={isFrozen}
      explanation={t('camera.explanation')}
      alternativeAction={{ label: t('capture.choosePhoto'), icon: Images, onPress: () => captureFrame('gallery') }}
      renderFallback={(fallback) => (
        <Screen
          isTab
          isScrollable={false}
          title={t('tabs.camera')}
          footer={state.notice && <NoticeBanner notice={state.notice} />}
        >
          {fallback}
        </Screen>
      )}
    >
      <FrameScreen
        photo={view === 'preview' ? undefined : photo}
        reading={reading}
        preview={
          !isFrozen && <CameraPreview {...camera.previewProps} enableTorch={isTorchOn} animateShutter={!isAutoOn} />
        }
        header={
          <>
            <LanguagePill languages={languages} onChange={setLanguages} />
            {!isFrozen && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
          </>
        }
        isTranslating={isTranslating}
        saveButton={image && reading && <SaveFrameButton image={image} reading={reading} isDisabled={isTranslating} />}
        onTouch={() => session.freezeFrame()}
        onClose={() => session.resetSession()}
      >
        <CameraStatus
          state={state}
          languages={languages}
          isAutoOn={isAutoOn}
          onRetry={() => void session.retranslateFrame(languages)}
        />
        {isFrozen && !reading && (
          <Button variant="secondary" label={t('common.cancel')} onPress={() => session.resetSession()} />
        )}
        {!isFrozen && (
          <CaptureControls
            isDisabled={!canTranslate}
            isCameraReady={camera.isReady}
            isBusy={phase === 'capturing' && !isAutoOn}
            isAutoOn={isAutoOn}
            onCapture={captureFrame}
            onAutoChange={changeAutoMode}
          />
        )}
      </FrameScreen>
    </CameraPermissionGate>
  );
}
