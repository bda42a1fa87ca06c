import type { Point } from '@translator-scanner/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { FrameReading } from '../../domain/frame-reading';
import { findBlockAtPoint } from '../../domain/overlay/find-block-at-point';
import { getLineBounds, type Size } from '../../domain/overlay/geometry';
import { SPACING } from '../../ui/theme';
import { ZoomableView } from '../../ui/zoomable-view';
import { BlockTranslation, OrderHighlight } from './block-overlay';
import type { MenuOrderState } from './use-menu-order';

export interface Photo extends Size {
  uri: string;
}

interface TranslatedPhotoProps {
  photo: Photo;
  reading: FrameReading | undefined;
  menu: MenuOrderState;
  isOriginalShown: boolean;
  onTouch?: () => void;
}

export function TranslatedPhoto({ photo, reading, menu, isOriginalShown, onTouch }: TranslatedPhotoProps): ReactNode {
  const { t } = useTranslation();
  // Corner points refer to the size that the server reports.
  const { width, height } = reading ?? photo;
  const blocks = reading?.blocks ?? [];
  const lines = blocks.flatMap((block) => block.lines);
  const orderDishAtPoint = (point: Point, scale: number): void => {
    const blockIndex = findBlockAtPoint(blocks, point, SPACING.lg / scale);
    if (blockIndex !== undefined && menu.dishIndexes.has(blockIndex)) menu.addQuantity(blockIndex, 1);
  };
  return (
    <ZoomableView
      label={t(reading && !isOriginalShown ? 'camera.photo' : 'camera.originalPhoto')}
      width={width}
      height={height}
      focus={lines.length > 0 ? getLineBounds(lines) : undefined}
      onTap={orderDishAtPoint}
      onTouch={onTouch}
    >
      <Image source={{ uri: photo.uri }} resizeMode="stretch" fadeDuration={0} style={StyleSheet.absoluteFill} />
      {reading &&
        !isOriginalShown &&
        blocks.map((block, index) => <BlockTranslation key={index} block={block} page={reading} />)}
      {[...menu.order].map(([index, quantity]) => (
        <OrderHighlight key={index} lines={blocks[index]?.lines ?? []} quantity={quantity} page={{ width, height }} />
      ))}
    </ZoomableView>
  );
}
