import type { Bounds, Point } from '@translator-scanner/contracts';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../domain/overlay/geometry';
import {
  clampTransform,
  convertToContentPoint,
  getInitialTransform,
  zoomAtPoint,
} from '../domain/overlay/zoom-transform';
import { ANIMATION_DURATION_MS } from './theme';

interface ZoomableViewProps extends Size {
  /** The accessible name. */
  label: string;
  /** The part of the content to keep in view until the user pans or zooms. */
  focus?: Bounds;
  /** `point` is in content coordinates. */
  onTap?: (point: Point, scale: number) => void;
  onTouch?: () => void;
  children: ReactNode;
}

function ZoomableContent({
  width,
  height,
  viewport,
  label,
  focus,
  onTap,
  onTouch,
  children,
}: ZoomableViewProps & { viewport: Size }): ReactNode {
  const area = useMemo(() => ({ content: { width, height }, viewport }), [width, height, viewport]);
  const { x, y, scale } = getInitialTransform(area, focus);
  const transform = useSharedValue({ x, y, scale });
  const isUserControlled = useSharedValue(false);
  useEffect(() => {
    const nextTransform = isUserControlled.get() ? clampTransform(transform.get(), area) : { x, y, scale };
    transform.set(withTiming(nextTransform, { duration: ANIMATION_DURATION_MS }));
  }, [area, isUserControlled, transform, x, y, scale]);

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const current = transform.get();
      isUserControlled.set(true);
      transform.set(clampTransform({ x: current.x + changeX, y: current.y + changeY, scale: current.scale }, area));
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      isUserControlled.set(true);
      transform.set(zoomAtPoint(transform.get(), scaleChange, [focalX, focalY], area));
    },
  });
  const tap = useTapGesture({
    onBegin: () => {
      if (onTouch) scheduleOnRN(onTouch);
    },
    onActivate: (event) => {
      if (onTap)
        scheduleOnRN(onTap, convertToContentPoint([event.x, event.y], transform.get(), area), transform.get().scale);
    },
  });
  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), tap);
  const animatedStyle = useAnimatedStyle(() => {
    const current = transform.get();
    return { transform: [{ translateX: current.x }, { translateY: current.y }, { scale: current.scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View accessible collapsable={false} role="img" aria-label={label} style={[styles.fill, styles.centered]}>
        <Animated.View style={[styles.content, styles.centered, { width, height }, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/**
 * Pans and zooms content of `width` × `height`, which may extend beyond this view.
 * An absolutely positioned child starts at the content's center, whatever the layout direction.
 */
export function ZoomableView(props: ZoomableViewProps): ReactNode {
  const [viewport, setViewport] = useState<Size>();
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setViewport({ width: layout.width, height: layout.height });
      }}
    >
      {viewport && <ZoomableContent {...props} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  content: { position: 'absolute', pointerEvents: 'none' },
});
