import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/app-text';
import type { Action } from '../../ui/button';
import { DISABLED_OPACITY, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** Equal-width buttons, each with an icon above its label. */
export function ToolRow({ tools, isDisabled }: { tools: Required<Action>[]; isDisabled?: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {tools.map(({ label, icon: Icon, onPress }) => (
        <Touchable
          key={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[styles.tool, isDisabled && { opacity: DISABLED_OPACITY }]}
        >
          <Icon size={22} color={colors.text} />
          <AppText variant="caption" isCentered maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tool: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
});
