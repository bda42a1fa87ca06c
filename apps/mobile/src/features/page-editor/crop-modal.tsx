import type { CornerPoints } from '@translator-scanner/contracts';
import Maximize from 'lucide-react-native/icons/maximize';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Page } from '../../database/page-repository';
import { useStorageMutation } from '../../database/storage-queries';
import { getImageCorners } from '../../domain/pages/page-geometry';
import { readBytes } from '../../platform/file-store';
import { Button } from '../../ui/button';
import { FullScreenModal } from '../../ui/full-screen-modal';
import { FIXED_COLORS, SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { CropCanvas } from './crop-canvas';
import { MeasuredView } from './measured-view';
import { findPageCorners } from './render-page';
import { SkiaScope } from './skia-images';
import { ToolRow } from './tool-row';

interface CropModalProps {
  page: Page;
  onApply: (corners: CornerPoints) => void;
  onClose: () => void;
}

export function CropModal({ page, onApply, onClose }: CropModalProps): ReactNode {
  const { t } = useTranslation();
  const [corners, setCorners] = useState<CornerPoints>(() => JSON.parse(page.corners));
  const detection = useStorageMutation([], async ({ fileStore }) => {
    const photo = await readBytes(fileStore.openFile(page.photoPath));
    const detectedCorners = await SkiaScope.run((scope) => findPageCorners(scope, scope.decodeImage(photo)));
    if (detectedCorners) setCorners(detectedCorners);
    else showToast(t('pageEditor.noEdgesFound'));
  });
  const selectWholePhoto = (): void =>
    setCorners(getImageCorners({ width: page.photoWidth, height: page.photoHeight }));
  const applyCorners = (): void => {
    onClose();
    if (JSON.stringify(corners) !== page.corners) onApply(corners);
  };
  return (
    <FullScreenModal title={t('pageEditor.cropTitle')} onClose={onClose}>
      <MeasuredView
        style={styles.canvas}
        renderContent={(viewport) => (
          <CropCanvas page={page} viewport={viewport} corners={corners} onChange={setCorners} />
        )}
      />
      <View style={styles.footer}>
        <ToolRow
          isDisabled={detection.isPending}
          tools={[
            { label: t('pageEditor.findEdges'), icon: WandSparkles, onPress: detection.mutate },
            { label: t('pageEditor.wholePhoto'), icon: Maximize, onPress: selectWholePhoto },
          ]}
        />
        <Button label={t('common.done')} isLoading={detection.isPending} onPress={applyCorners} />
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.black,
  },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md, gap: SPACING.md },
});
