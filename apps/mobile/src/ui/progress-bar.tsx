import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from './theme';

/** `fraction` is from 0 to 1; `label` is the accessible name. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.pill } });
