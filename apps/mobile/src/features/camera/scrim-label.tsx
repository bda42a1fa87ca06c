import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/app-text';
import { FIXED_COLORS, MAX_CONTROL_FONT_SCALE, RADIUS, SPACING } from '../../ui/theme';

export function ScrimLabel({ text, isBusy }: { text: string; isBusy?: boolean }): ReactNode {
  return (
    <View role="status" aria-live="polite" style={styles.label}>
      {isBusy && <ActivityIndicator aria-hidden color={FIXED_COLORS.white} />}
      <AppText variant="secondary" isCentered maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: FIXED_COLORS.scrim,
  },
  text: { flexShrink: 1, color: FIXED_COLORS.white },
});
