import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './app-text';
import { FixedBar } from './fixed-bar';
import { HEADER_HEIGHT, MAX_CONTROL_FONT_SCALE, SPACING } from './theme';

interface HeaderBarProps {
  title: string;
  isLarge?: boolean;
  /** The button before the title. */
  navigationButton?: ReactNode;
  actions?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function HeaderBar({ title, isLarge, navigationButton, actions, style }: HeaderBarProps): ReactNode {
  return (
    <FixedBar style={[styles.bar, !navigationButton && styles.titleInset, isLarge && styles.largeBar, style]}>
      {navigationButton}
      <AppText
        role="heading"
        variant={isLarge ? 'title' : 'heading'}
        numberOfLines={navigationButton ? 2 : 3}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  largeBar: { minHeight: HEADER_HEIGHT + SPACING.sm, paddingTop: SPACING.sm },
  titleInset: { paddingStart: SPACING.lg },
  title: { flex: 1 },
});
