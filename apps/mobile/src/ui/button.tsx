import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './app-text';
import { useMaxButtonFontScale } from './fixed-bar';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentSurface', foreground: 'accent' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  plain: { background: undefined, foreground: 'accent' },
} satisfies Record<string, { background: ColorName | undefined; foreground: ColorName }>;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon: Icon,
  variant = 'primary',
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const maxFontScale = useMaxButtonFontScale();
  const { background } = VARIANTS[variant];
  const foreground = isDisabled ? 'textSecondary' : VARIANTS[variant].foreground;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[isDisabled ? 'surfaceMuted' : background] }],
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        Icon && <Icon size={20} color={colors[foreground]} style={styles.icon} />
      )}
      <AppText isBold isCentered color={foreground} maxFontSizeMultiplier={maxFontScale} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Places buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
  },
  filled: { minHeight: 52, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
