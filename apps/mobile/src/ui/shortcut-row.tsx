import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import type { Action } from './button';
import { MAX_CONTROL_FONT_SCALE, RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

/** Equally wide buttons with an icon above the label. */
export function ShortcutRow({ actions }: { actions: Required<Action>[] }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon: Icon, onPress }) => (
        <Touchable
          key={label}
          onPress={() => onPress()}
          style={[styles.shortcut, { backgroundColor: colors.accentSurface }]}
        >
          <Icon size={22} color={colors.accent} />
          <AppText variant="caption" color="accent" isBold isCentered maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.field,
  },
});
