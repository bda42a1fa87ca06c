import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCANNER_TYPES, type Scan } from '../../domain/barcodes/scan';
import { AppText } from '../../ui/app-text';
import type { Action } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { FIXED_COLORS, RADIUS, SPACING } from '../../ui/theme';
import { TorchButton } from '../capture/camera-controls';
import { CameraPreview } from '../capture/camera-preview';
import { computeScanningFrame, ScanningFrame } from './scanning-frame';
import { useCameraReads } from './use-camera-reads';

const SCANNER_SETTINGS = { barcodeTypes: SCANNER_TYPES };
/** Fractions of the camera's maximum zoom, which differs between devices. */
const ZOOM_LEVELS = [0, 0.2, 0.35];

interface BarcodeScannerProps {
  header: ReactNode;
  typeAction: Required<Action>;
  isPaused: boolean;
  onScan: (scan: Scan) => Promise<void>;
}

export function BarcodeScanner({ header, typeAction, isPaused, onScan }: BarcodeScannerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomIndex, setZoomIndex] = useState(0);
  const handleRead = useCameraReads({ frame, isPaused, onScan });
  const isFullyZoomed = zoomIndex === ZOOM_LEVELS.length - 1;
  return (
    <View style={styles.container}>
      <CameraPreview
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={handleRead}
        enableTorch={isTorchOn}
        zoom={ZOOM_LEVELS[zoomIndex]}
      />
      {frame && <ScanningFrame frame={frame} />}
      <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>{header}</View>
      <View
        style={styles.frameArea}
        onLayout={({ nativeEvent }) => setFrame(computeScanningFrame(nativeEvent.layout))}
      />
      <AppText variant="secondary" isCentered maxFontSizeMultiplier={1.3} style={styles.hint}>
        {t('barcodes.scanHint')}
      </AppText>
      <View style={styles.controls}>
        <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
        <IconButton
          variant="scrim"
          icon={isFullyZoomed ? ZoomOut : ZoomIn}
          label={t(isFullyZoomed ? 'barcodes.zoomOut' : 'barcodes.zoomIn')}
          isActive={zoomIndex > 0}
          onPress={() => setZoomIndex((zoomIndex + 1) % ZOOM_LEVELS.length)}
        />
        <IconButton variant="scrim" {...typeAction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  header: { alignItems: 'center', paddingHorizontal: SPACING.lg },
  frameArea: { flex: 1, pointerEvents: 'none' },
  hint: {
    alignSelf: 'center',
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    color: FIXED_COLORS.white,
    backgroundColor: FIXED_COLORS.scrim,
  },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xxl, padding: SPACING.lg },
});
