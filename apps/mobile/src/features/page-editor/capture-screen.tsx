import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PAGE_COUNT } from '../../database/document-repository';
import { AppText } from '../../ui/app-text';
import { Button, ButtonRow } from '../../ui/button';
import { navigateBack, Screen } from '../../ui/screen';
import { FIXED_COLORS, SPACING } from '../../ui/theme';
import { ShutterButton, TorchButton } from '../capture/camera-controls';
import { CameraPermissionGate } from '../capture/camera-permission-gate';
import { CameraPreview } from '../capture/camera-preview';
import { pickImages } from '../capture/pick-images';
import { usePhotoCamera } from '../capture/use-photo-camera';
import { CaptureControls } from './capture-controls';
import { PageEditor } from './page-editor';
import { usePageCapture } from './use-page-capture';

/** Scans a new document, or with `documentId` adds pages to that one. */
export function CaptureScreen(): ReactNode {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<{ documentId?: string; retakePageId?: string }>();
  const { pages, view, setView, scanPreview, isBusy, addPhotos } = usePageCapture(parameters);
  const camera = usePhotoCamera();
  const [isTorchOn, setIsTorchOn] = useState(false);

  const isCameraShown = view.name === 'camera';
  const replacedPage = pages.find(({ id }) => isCameraShown && id === view.retakePageId);
  const isFull = pages.length >= MAX_PAGE_COUNT && !replacedPage;
  const reviewPage = (pageIndex: number): void => setView({ name: 'review', pageIndex });
  const pickPhotos = (): void => addPhotos(pickImages);
  const finishCapture = (): void => {
    const documentId = pages[0]?.documentId;
    if (documentId === parameters.documentId) navigateBack();
    else router.replace(`/documents/${documentId}`);
  };

  const reviewFooter = (
    <>
      {isFull && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('pageEditor.pageLimit', { limit: MAX_PAGE_COUNT })}
        </AppText>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Plus}
          label={t('pageEditor.addPage')}
          isDisabled={isBusy || isFull}
          onPress={() => setView({ name: 'camera' })}
        />
        <Button label={t('pageEditor.finish')} isDisabled={isBusy} onPress={finishCapture} />
      </ButtonRow>
    </>
  );
  // The camera keeps running behind the review, so that the next page needs no restart.
  return (
    <>
      <CameraPermissionGate
        explanation={t('pageEditor.cameraExplanation')}
        alternativeAction={{ label: t('pageEditor.choosePhotos'), icon: Images, onPress: pickPhotos }}
        renderFallback={(fallback) =>
          isCameraShown && (
            <Screen title={t('documents.scanPages')} isScrollable={false}>
              {fallback}
            </Screen>
          )
        }
      >
        <View style={styles.backdrop}>
          <View style={styles.viewfinder}>
            <CameraPreview {...camera.previewProps} enableTorch={isTorchOn && isCameraShown} />
          </View>
        </View>
        {isCameraShown && (
          <CaptureControls
            title={
              replacedPage
                ? t('pageEditor.retakeTitle', { number: replacedPage.index + 1 })
                : t('documents.pageNumber', { number: pages.length + 1 })
            }
            lastPage={replacedPage ? undefined : pages.at(-1)}
            isBusy={isBusy}
            shutterButton={
              <ShutterButton
                label={t('pageEditor.takePhoto')}
                isBusy={isBusy}
                isDisabled={!camera.isReady || isFull}
                onPress={() => addPhotos(async () => [await camera.takePhoto()])}
              />
            }
            torchButton={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
            onPickPhotos={pickPhotos}
            onReview={(page) => reviewPage(page.index)}
            onFinish={finishCapture}
            onClose={replacedPage && !parameters.retakePageId ? () => reviewPage(replacedPage.index) : navigateBack}
          />
        )}
      </CameraPermissionGate>
      {!isCameraShown && (
        <View style={StyleSheet.absoluteFill}>
          <StatusBar style="auto" />
          <PageEditor
            pages={pages}
            pageIndex={view.pageIndex}
            scanPreview={scanPreview}
            onSelectPage={reviewPage}
            onRetake={(page) => setView({ name: 'camera', retakePageId: page.id })}
            footer={reviewFooter}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingBottom: 2 * SPACING.xxl,
    backgroundColor: FIXED_COLORS.black,
  },
  // A full-screen preview hides the sides of the sensor, so a page that fits it would get far fewer pixels.
  viewfinder: { width: '100%', maxHeight: '100%', aspectRatio: 3 / 4, alignSelf: 'center' },
});
