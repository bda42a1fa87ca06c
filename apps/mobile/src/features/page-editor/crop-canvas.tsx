import type { CornerPoints, Point } from '@translator-scanner/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Page } from '../../database/page-repository';
import type { Size } from '../../domain/overlay/geometry';
import {
  clampPoint,
  getFitScale,
  getImageCorners,
  isValidOutline,
  scaleCorners,
} from '../../domain/pages/page-geometry';
import { StoredImage } from '../../ui/stored-image';
import { FIXED_COLORS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { CornerHandle } from './corner-handle';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
const MAGNIFIER_SIZE = 120;
const MAGNIFICATION = 2.5;

interface CropCanvasProps {
  page: Page;
  viewport: Size;
  /** In photo pixels. */
  corners: CornerPoints;
  onChange: (corners: CornerPoints) => void;
}

/** Shows the photo with a draggable outline. Everything is positioned from the center, whatever the layout direction. */
export function CropCanvas({ page, viewport, corners, onChange }: CropCanvasProps): ReactNode {
  const { t } = useTranslation();
  const [draggedIndex, setDraggedIndex] = useState<number>();
  const photoSize = { width: page.photoWidth, height: page.photoHeight };
  const scale = getFitScale(photoSize, {
    width: viewport.width - 2 * SPACING.xxl,
    height: viewport.height - MIN_TOUCH_SIZE,
  });
  const size = { width: photoSize.width * scale, height: photoSize.height * scale };
  const outline = scaleCorners(corners, photoSize, size);
  const positions = outline.map(([x, y]): Point => [x - size.width / 2, y - size.height / 2]);
  const moveCorner = (index: number, [x, y]: Point): void => {
    const movedCorners: CornerPoints = [...corners];
    movedCorners[index] = clampPoint([(x + size.width / 2) / scale, (y + size.height / 2) / scale], photoSize);
    if (isValidOutline(movedCorners, SPACING.lg / scale)) onChange(movedCorners);
  };

  const outlinePath = `M${outline.join(' ')}Z`;
  const renderPhoto = (strokeWidth: number): ReactNode => (
    <>
      <StoredImage path={page.photoPath} fadeDuration={0} style={size} />
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Path
          d={`M${getImageCorners(size).join(' ')}Z${outlinePath}`}
          fillRule="evenodd"
          fill={FIXED_COLORS.backdrop}
        />
        <Path d={outlinePath} fill="none" stroke={FIXED_COLORS.highlight} strokeWidth={strokeWidth} />
      </Svg>
    </>
  );
  const [draggedX, draggedY] = positions[draggedIndex ?? 0]!;
  // The magnifier stays on the side opposite the finger.
  const magnifierOffset = (draggedY > 0 ? -1 : 1) * (viewport.height / 2 - MAGNIFIER_SIZE);
  return (
    <>
      <View style={[size, styles.inert]}>{renderPhoto(2)}</View>
      {CORNER_NAMES.map((name, index) => (
        <CornerHandle
          key={name}
          label={t(`pageEditor.corners.${name}`)}
          position={positions[index]!}
          onMove={(position) => moveCorner(index, position)}
          onDragChange={(isDragging) => setDraggedIndex(isDragging ? index : undefined)}
        />
      ))}
      <View
        style={[
          styles.magnifier,
          styles.inert,
          { opacity: draggedIndex === undefined ? 0 : 1, transform: [{ translateY: magnifierOffset }] },
        ]}
      >
        <View
          style={[
            size,
            { transform: [{ scale: MAGNIFICATION }, { translateX: -draggedX }, { translateY: -draggedY }] },
          ]}
        >
          {renderPhoto(0.75)}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  magnifier: {
    position: 'absolute',
    width: MAGNIFIER_SIZE,
    height: MAGNIFIER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: FIXED_COLORS.highlight,
    backgroundColor: FIXED_COLORS.black,
  },
});
