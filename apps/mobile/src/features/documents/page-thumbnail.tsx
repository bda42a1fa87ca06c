import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredImage } from '../../ui/stored-image';
import { FIXED_COLORS, SPACING, useColors } from '../../ui/theme';

interface PageThumbnailProps {
  path: string | null;
  /** Without it, the thumbnail takes the width of its parent. */
  height?: number;
  aspectRatio?: number;
}

export function PageThumbnail({ path, height, aspectRatio = 0.75 }: PageThumbnailProps): ReactNode {
  return (
    <View style={[styles.frame, { height, aspectRatio, borderColor: useColors().border }]}>
      {path && <StoredImage path={path} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: 1, borderRadius: SPACING.sm, backgroundColor: FIXED_COLORS.white },
});
