import { useEffect, useId, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { AppText } from './app-text';
import { HEADER_HEIGHT, RADIUS, SPACING, useColors } from './theme';

const MIN_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 70;

const useToastStore = create<{ message?: string; hostIds: string[] }>(() => ({ hostIds: [] }));
let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string): void {
  clearTimeout(hideTimer);
  useToastStore.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
  hideTimer = setTimeout(
    () => useToastStore.setState({ message: undefined }),
    Math.max(MIN_DURATION_MS, message.length * DURATION_PER_CHARACTER_MS),
  );
}

/** A native modal covers the root view, so each modal has its own host and the newest host shows the toast. */
export function ToastHost(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const message = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.message : undefined));
  useEffect(() => {
    useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);
  if (!message) return null;
  // Below the header, it is clear of the title, the keyboard and the primary button.
  return (
    <View style={[styles.host, { top: insets.top + HEADER_HEIGHT }]}>
      <View role="status" style={[styles.toast, { backgroundColor: colors.text }]}>
        <AppText variant="secondary" color="background" isBold isCentered>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', start: SPACING.lg, end: SPACING.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md, borderRadius: RADIUS.sheet },
});
