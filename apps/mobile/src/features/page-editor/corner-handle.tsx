import type { Point } from '@translator-scanner/contracts';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS, MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme';

const ACCESSIBILITY_STEPS = { moveUp: [0, -8], moveDown: [0, 8], moveLeft: [-8, 0], moveRight: [8, 0] } as const;
type StepName = keyof typeof ACCESSIBILITY_STEPS;

interface CornerHandleProps {
  label: string;
  /** From the center of the parent, in points. */
  position: Point;
  onMove: (position: Point) => void;
  onDragChange: (isDragging: boolean) => void;
}

export function CornerHandle({ label, position: [x, y], onMove, onDragChange }: CornerHandleProps): ReactNode {
  const { t } = useTranslation();
  const touchOffsetRef = useRef<Point>([0, 0]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityActions={(Object.keys(ACCESSIBILITY_STEPS) as StepName[]).map((name) => ({
        name,
        label: t(`pageEditor.${name}`),
      }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const [stepX, stepY] = ACCESSIBILITY_STEPS[nativeEvent.actionName as StepName];
        onMove([x + stepX, y + stepY]);
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        touchOffsetRef.current = [x - pageX, y - pageY];
        onDragChange(true);
      }}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) =>
        onMove([pageX + touchOffsetRef.current[0], pageY + touchOffsetRef.current[1]])
      }
      onResponderRelease={() => onDragChange(false)}
      onResponderTerminate={() => onDragChange(false)}
      style={[styles.touchTarget, { transform: [{ translateX: x }, { translateY: y }] }]}
    >
      <View style={styles.ring} />
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: { position: 'absolute', width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 11 },
  ring: {
    flex: 1,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: FIXED_COLORS.white,
    backgroundColor: FIXED_COLORS.highlight,
    boxShadow: `0 0 3px ${FIXED_COLORS.scrim}`,
  },
});
