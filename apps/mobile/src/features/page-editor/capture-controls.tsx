import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Page } from '../../database/page-repository';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { FixedBar } from '../../ui/fixed-bar';
import { IconButton } from '../../ui/icon-button';
import { StoredImage } from '../../ui/stored-image';
import { FIXED_COLORS, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface CaptureControlsProps {
  title: string;
  /** The newest page. Without one, there is nothing to review or finish. */
  lastPage: Page | undefined;
  isBusy: boolean;
  shutterButton: ReactNode;
  torchButton: ReactNode;
  onPickPhotos: () => void;
  onReview: (page: Page) => void;
  onFinish: () => void;
  onClose: () => void;
}

export function CaptureControls({ title, lastPage, isBusy, ...props }: CaptureControlsProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <FixedBar
      style={[styles.overlay, { paddingTop: insets.top + SPACING.md, paddingBottom: insets.bottom + SPACING.xl }]}
    >
      <View style={styles.row}>
        <IconButton variant="scrim" icon={X} label={t('common.close')} onPress={props.onClose} />
        <View style={styles.title}>
          <AppText
            role="heading"
            isBold
            isCentered
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.scrimText}
          >
            {title}
          </AppText>
        </View>
        {props.torchButton}
      </View>
      <View style={styles.spacer} />
      {lastPage ? (
        <Touchable
          accessibilityHint={t('pageEditor.reviewPages')}
          disabled={isBusy}
          onPress={() => props.onReview(lastPage)}
          style={styles.review}
        >
          <StoredImage path={lastPage.thumbnailPath} style={styles.thumbnail} />
          <AppText variant="secondary" isBold maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.scrimText}>
            {t('documents.pageCount', { count: lastPage.index + 1 })}
          </AppText>
        </Touchable>
      ) : (
        <View style={[styles.title, styles.hint]}>
          <AppText
            variant="secondary"
            isCentered
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.scrimText}
          >
            {t('pageEditor.captureHint')}
          </AppText>
        </View>
      )}
      <View style={styles.row}>
        <View style={styles.side}>
          <IconButton
            variant="scrim"
            icon={Images}
            label={t('pageEditor.choosePhotos')}
            isDisabled={isBusy}
            onPress={props.onPickPhotos}
          />
        </View>
        {props.shutterButton}
        <View style={styles.side}>
          {lastPage && (
            <Button
              label={t('pageEditor.finish')}
              isDisabled={isBusy}
              onPress={props.onFinish}
              style={styles.finishButton}
            />
          )}
        </View>
      </View>
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none', paddingHorizontal: SPACING.lg, gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  spacer: { flex: 1, pointerEvents: 'none' },
  side: { flex: 1, alignItems: 'center' },
  title: {
    flexShrink: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: FIXED_COLORS.scrim,
  },
  finishButton: { width: '100%', maxWidth: 128, paddingHorizontal: SPACING.xs },
  hint: { alignSelf: 'center' },
  scrimText: { color: FIXED_COLORS.white },
  review: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingEnd: SPACING.lg,
    borderRadius: RADIUS.field,
    backgroundColor: FIXED_COLORS.scrim,
  },
  thumbnail: { width: 36, height: MIN_TOUCH_SIZE, borderRadius: SPACING.xs },
});
