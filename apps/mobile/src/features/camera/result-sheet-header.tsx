import { AUTO_DETECT, UNDETERMINED_LANGUAGE } from '@translator-scanner/contracts';
import type { TFunction } from 'i18next';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PanResponder, StyleSheet, View } from 'react-native';
import type { FrameReading } from '../../domain/frame-reading';
import { hasPrice } from '../../domain/menu-order';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { ProgressBar } from '../../ui/progress-bar';
import { MAX_CONTROL_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY, useColors } from '../../ui/theme';
import { getLanguageName } from '../languages/language-names';

const DETENTS = ['minimized', 'compact', 'expanded'] as const;
export type SheetDetent = (typeof DETENTS)[number];

interface ResultSheetHeaderProps {
  reading: FrameReading;
  isTranslating: boolean;
  detent: SheetDetent;
  onDetentChange: (detent: SheetDetent) => void;
  onClose?: () => void;
}

function getTitle({ source, detected }: FrameReading, t: TFunction): string {
  if (source !== AUTO_DETECT || detected === UNDETERMINED_LANGUAGE) return getLanguageName(detected);
  const language = t('camera.languageWithCode', { language: getLanguageName(detected), code: detected });
  return t('translation.detected', { language });
}

function getHint({ blocks, detected, target }: FrameReading, t: TFunction): string | undefined {
  if (detected === target && blocks.every(({ text, translation }) => text === translation))
    return t('camera.unchanged', { language: getLanguageName(target) });
  return blocks.some(hasPrice) ? t('camera.order.hint') : undefined;
}

export function ResultSheetHeader({
  reading,
  isTranslating,
  detent,
  onDetentChange,
  onClose,
}: ResultSheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderRelease: (_event, { dy }) => {
          if (Math.abs(dy) > SPACING.lg) onDetentChange(DETENTS[DETENTS.indexOf(detent) - Math.sign(dy)] ?? detent);
        },
      }),
    [detent, onDetentChange],
  );
  const translatedCount = reading.blocks.filter(({ translation }) => translation !== undefined).length;
  const hint = isTranslating ? undefined : getHint(reading, t);
  const isExpanded = detent === 'expanded';
  return (
    <View {...panHandlers} style={styles.header}>
      <View style={[styles.grabber, { backgroundColor: useColors().border }]} />
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText
            role="heading"
            variant="secondary"
            color="accent"
            isBold
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {getTitle(reading, t)}
          </AppText>
          {isTranslating && (
            <View style={styles.progress}>
              <ProgressBar fraction={translatedCount / reading.blocks.length} label={t('translation.translating')} />
            </View>
          )}
          {hint && (
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {hint}
            </AppText>
          )}
        </View>
        <IconButton
          icon={isExpanded ? ChevronDown : ChevronUp}
          label={t(isExpanded ? 'camera.collapse' : 'camera.expand')}
          color="textSecondary"
          onPress={() => onDetentChange(isExpanded ? 'compact' : 'expanded')}
        />
        {onClose && <IconButton icon={X} label={t('common.close')} color="textSecondary" onPress={onClose} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, userSelect: 'none' },
  grabber: { alignSelf: 'center', width: 40, height: 5, marginBottom: -SPACING.xs, borderRadius: RADIUS.pill },
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.lg, paddingEnd: SPACING.xs },
  text: { flex: 1, paddingVertical: SPACING.sm },
  progress: { height: TYPOGRAPHY.caption.lineHeight, justifyContent: 'center' },
});
