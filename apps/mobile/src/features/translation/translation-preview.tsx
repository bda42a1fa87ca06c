import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTimestamp } from '../../i18n/formatting';
import { AppText } from '../../ui/app-text';
import { MAX_CONTROL_FONT_SCALE, SPACING, useColors } from '../../ui/theme';

const MAX_PREVIEW_LENGTH = 200;
const NO_BREAK_SPACE = '\u00A0';

interface TranslationPreviewProps {
  caption: string;
  record: { sourceText: string; resultText: string | null; createdAt: string; saved: number };
}

function formatPreview(text: string): string {
  return text.slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ');
}

/** The text of a row in the recent list and in History. */
export function TranslationPreview({ caption, record }: TranslationPreviewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const timestamp = formatTimestamp(record.createdAt).replaceAll(' ', NO_BREAK_SPACE);
  return (
    <>
      <AppText numberOfLines={1}>{formatPreview(record.sourceText)}</AppText>
      {record.resultText ? (
        <AppText numberOfLines={1} color="accent">
          {formatPreview(record.resultText)}
        </AppText>
      ) : null}
      <View style={styles.captionRow}>
        {record.saved === 1 && (
          <View role="img" aria-label={t('common.saved')}>
            <Star size={13} color={colors.accent} fill={colors.accent} />
          </View>
        )}
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.caption}
        >
          {caption} · {timestamp}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  caption: { flexShrink: 1 },
});
