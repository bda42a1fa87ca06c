import X from 'lucide-react-native/icons/x';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, PanResponder, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FixedBar } from './fixed-bar';
import { HeaderBar } from './header-bar';
import { IconButton } from './icon-button';
import { ANIMATION_DURATION_MS, FIXED_COLORS, MAX_CONTENT_WIDTH, RADIUS, SPACING, useColors } from './theme';
import { ToastHost } from './toast';

const ENTRY_OFFSET = 48;
const DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Fills the screen height and leaves scrolling and padding to `children`, for a list. */
  isFullHeight?: boolean;
}

/** A modal bottom sheet. It is open while it is mounted. */
export function Sheet({ title, onClose, children, footer, isFullHeight }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  // withTiming ends at once under the system's reduced motion setting.
  useEffect(() => offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS })), [offset]);
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        // A native Modal takes every unclaimed touch at its start, after which no descendant is asked on a move.
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => offset.set(Math.max(0, dy)),
        onPanResponderEnd: (_event, { dy }) => {
          offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
          if (dy > DISMISS_DISTANCE) onClose();
        },
      }),
    [offset, onClose],
  );
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <View style={styles.backdrop} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + SPACING.md }]}>
        <Animated.View
          style={[
            styles.sheet,
            isFullHeight && styles.fill,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            animatedStyle,
          ]}
        >
          <View {...panHandlers}>
            <View style={[styles.grabber, { backgroundColor: colors.border }]} />
            <HeaderBar
              title={title}
              actions={<IconButton icon={X} label={t('common.close')} color="textSecondary" onPress={onClose} />}
              style={styles.header}
            />
          </View>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? <FixedBar style={styles.footer}>{footer}</FixedBar> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: FIXED_COLORS.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  grabber: { alignSelf: 'center', width: 40, height: 5, marginTop: SPACING.sm, borderRadius: RADIUS.pill },
  header: { minHeight: 0, paddingTop: 0 },
  content: { padding: SPACING.lg, paddingTop: SPACING.xs, gap: SPACING.md },
  footer: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.sm },
});
