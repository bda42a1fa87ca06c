import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FrameReading } from '../../domain/frame-reading';
import { IconButton } from '../../ui/icon-button';
import { FIXED_COLORS, MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme';
import { ResultSheet, type ResultSheetOptions } from './result-sheet';
import { TranslatedPhoto, type Photo } from './translated-photo';
import { useMenuOrder } from './use-menu-order';

interface FrameScreenProps extends ResultSheetOptions {
  photo: Photo | undefined;
  reading: FrameReading | undefined;
  header: ReactNode;
  /** Visible while there is no `photo`. */
  preview?: ReactNode;
  /** Messages and controls above the result sheet. */
  children?: ReactNode;
}

/** An edge-to-edge camera preview or photo, with the result sheet once there is a `reading`. */
export function FrameScreen({
  photo,
  reading,
  header,
  preview,
  children,
  ...sheetOptions
}: FrameScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const menu = useMenuOrder(reading);
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  if (!reading && isOriginalShown) setIsOriginalShown(false);
  const hasOverlay = photo && reading?.blocks.some(({ lines }) => lines.length > 0);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {preview}
      {photo && <View style={[StyleSheet.absoluteFill, styles.screen]} />}
      <View style={[styles.header, { marginTop: insets.top }]}>
        {header}
        {hasOverlay && !preview && (
          <IconButton
            variant="scrim"
            icon={Eye}
            label={t(isOriginalShown ? 'camera.showTranslation' : 'camera.showOriginal')}
            isActive={isOriginalShown}
            onPress={() => setIsOriginalShown(!isOriginalShown)}
          />
        )}
      </View>
      {photo && (
        <View style={reading ? styles.viewport : StyleSheet.absoluteFill}>
          <TranslatedPhoto
            photo={photo}
            reading={reading}
            menu={menu}
            isOriginalShown={isOriginalShown}
            onTouch={sheetOptions.onTouch}
          />
        </View>
      )}
      <View style={styles.panel}>{children}</View>
      {reading && <ResultSheet {...sheetOptions} reading={reading} menu={menu} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: FIXED_COLORS.black },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  viewport: { flex: 1 },
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.md,
    marginTop: 'auto',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
