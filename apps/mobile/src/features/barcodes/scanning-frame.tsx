import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FIXED_COLORS, RADIUS, SPACING } from '../../ui/theme';

const MAX_FRAME_WIDTH = 420;
const FRAME_ASPECT_RATIO = 1.3;
const FULL_SCREEN_PATH = 'M0 0H9999V9999H0Z';

/** Centers the frame in `area`, the part of the preview that no control covers. */
export function computeScanningFrame(area: LayoutRectangle): LayoutRectangle {
  const width = Math.min(area.width - 2 * SPACING.xxl, MAX_FRAME_WIDTH);
  const height = Math.min(width / FRAME_ASPECT_RATIO, area.height - 2 * SPACING.sm);
  return { x: area.x + (area.width - width) / 2, y: area.y + (area.height - height) / 2, width, height };
}

/** Outlines `frame` and dims the preview around it. */
export const ScanningFrame = memo(function ScanningFrame({
  frame: { x, y, width, height },
}: {
  frame: LayoutRectangle;
}): ReactNode {
  const radius = RADIUS.sheet;
  const drawCorner = (signX: number, signY: number): string =>
    `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`;
  const outline = [
    `M${x + radius} ${y}H${x + width - radius}${drawCorner(1, 1)}`,
    `V${y + height - radius}${drawCorner(-1, 1)}`,
    `H${x + radius}${drawCorner(-1, -1)}`,
    `V${y + radius}${drawCorner(1, -1)}Z`,
  ].join('');
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%">
        <Path d={FULL_SCREEN_PATH + outline} fillRule="evenodd" fill={FIXED_COLORS.backdrop} />
        <Path d={outline} fill="none" stroke={FIXED_COLORS.white} strokeWidth={3} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
