import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { DISABLED_OPACITY, MAX_LABEL_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

interface ChipGroupProps<T> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | undefined;
  onChange: (value: T) => void;
  /** Scrolls in one row that extends into the screen's padding, instead of wrapping. */
  isScrollable?: boolean;
  isDisabled?: boolean;
}

/** A single choice among a few options. */
export function ChipGroup<T extends string | number>({
  label,
  options,
  value,
  onChange,
  isScrollable,
  isDisabled,
}: ChipGroupProps<T>): ReactNode {
  const colors = useColors();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.singleRow : styles.wrapping]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, isDisabled && !isSelected && { opacity: DISABLED_OPACITY }]}
          >
            <View style={[styles.chip, { backgroundColor: colors[isSelected ? 'accent' : 'surfaceMuted'] }]}>
              <AppText
                variant="secondary"
                isBold
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  return isScrollable ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  ) : (
    group
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  singleRow: { paddingHorizontal: SPACING.lg },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
  chip: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, borderRadius: RADIUS.pill },
});
