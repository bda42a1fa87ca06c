import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { FIXED_COLORS, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ShutterButton } from '../capture/camera-controls';
import type { CaptureTrigger } from './camera-session';

interface CaptureControlsProps {
  isDisabled: boolean;
  isCameraReady: boolean;
  isBusy: boolean;
  isAutoOn: boolean;
  onCapture: (trigger: CaptureTrigger) => void;
  onAutoChange: (isOn: boolean) => void;
}

export function CaptureControls({
  isDisabled,
  isCameraReady,
  isBusy,
  isAutoOn,
  onCapture,
  onAutoChange,
}: CaptureControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <IconButton
          variant="scrim"
          icon={Images}
          label={t('capture.choosePhoto')}
          isDisabled={isDisabled}
          onPress={() => onCapture('gallery')}
        />
      </View>
      <ShutterButton
        label={t('camera.shutter')}
        isBusy={isBusy}
        isDisabled={isDisabled || !isCameraReady}
        onPress={() => onCapture('shutter')}
      />
      <View style={styles.side}>
        <Touchable
          role="switch"
          aria-checked={isAutoOn}
          onPress={() => onAutoChange(!isAutoOn)}
          style={[styles.autoSwitch, { backgroundColor: FIXED_COLORS[isAutoOn ? 'white' : 'scrim'] }]}
        >
          <AppText
            variant="secondary"
            isBold
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={{ color: FIXED_COLORS[isAutoOn ? 'black' : 'white'] }}
          >
            {t('camera.auto')}
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.xs },
  autoSwitch: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  side: { flex: 1, alignItems: 'center' },
});
