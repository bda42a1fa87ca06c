import type { TextLine } from '@translator-scanner/contracts';
import { memo, type ReactNode } from 'react';
import { I18nManager, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import type { FrameBlock } from '../../domain/frame-reading';
import { getEnclosingBox, type OverlayBox, type Size } from '../../domain/overlay/geometry';
import { layoutBlock, type OverlayPage } from '../../domain/overlay/layout-block';
import { formatNumber } from '../../i18n/formatting';
import { useColors } from '../../ui/theme';

/** In a right-to-left layout, React Native swaps "left" and "right". */
const MIRRORED_ALIGNMENTS = { left: 'right', center: 'center', right: 'left' } as const;
/** Only the aligned edge is padded, which leaves room for a font that is wider than estimated. */
const PADDING_SIGNS = { left: 1, center: 0, right: -1 };
/** A fraction of the photo's width. */
const BADGE_SIZE = 0.06;

/** Positions `box` from the center of `page` with a transform, which a right-to-left layout does not mirror. */
function getBoxStyle({ left, top, width, height, angle }: OverlayBox, page: Size): ViewStyle {
  const translateX = left + (width - page.width) / 2;
  const translateY = top + (height - page.height) / 2;
  return {
    position: 'absolute',
    width,
    height,
    transform: [{ translateX }, { translateY }, { rotate: `${angle.toFixed(4)}rad` }],
  };
}

/** `page` changes whenever any block is translated, but its geometry does not, so only `block` is compared. */
export const BlockTranslation = memo(
  function BlockTranslation({ block, page }: { block: FrameBlock; page: OverlayPage }): ReactNode {
    const overlay = block.translation === undefined ? undefined : layoutBlock(block, block.translation, page);
    if (!overlay) return null;
    const { covers, textBox, padding, text, fontSize, lineHeight, textAlign, direction, backgroundColor } = overlay;
    // The shadow blends the flat color into the photo's uneven lighting.
    const boxShadow = `0 0 ${Math.ceil(padding)}px ${backgroundColor}`;
    return (
      <>
        {[...covers, textBox].map((box, index) => (
          <View key={index} style={[getBoxStyle(box, page), { backgroundColor }, box === textBox && { boxShadow }]} />
        ))}
        <View style={[getBoxStyle(textBox, page), styles.textBox]}>
          <Text
            allowFontScaling={false}
            textBreakStrategy="simple"
            style={{
              fontSize,
              lineHeight,
              color: overlay.textColor,
              fontWeight: '500',
              transform: [{ translateX: PADDING_SIGNS[textAlign] * padding }],
              writingDirection: direction,
              textAlign: I18nManager.isRTL ? MIRRORED_ALIGNMENTS[textAlign] : textAlign,
              textDecorationLine: block.warnings?.includes('number_mismatch') ? 'underline' : 'none',
              textDecorationStyle: 'dotted',
            }}
          >
            {text}
          </Text>
        </View>
      </>
    );
  },
  (previous, next) => previous.block === next.block,
);

export function OrderHighlight({
  lines,
  quantity,
  page,
}: {
  lines: TextLine[];
  quantity: number;
  page: Size;
}): ReactNode {
  const { accent, onAccent } = useColors();
  if (lines.length === 0) return null;
  const size = BADGE_SIZE * page.width;
  return (
    <View
      style={[
        getBoxStyle(getEnclosingBox(lines), page),
        styles.highlight,
        { outlineColor: accent, outlineWidth: size / 10, outlineOffset: size / 10, borderRadius: size / 5 },
      ]}
    >
      <View style={{ minWidth: size, margin: -0.75 * size, borderRadius: size, backgroundColor: accent }}>
        <Text
          allowFontScaling={false}
          style={[styles.quantity, { color: onAccent, fontSize: 0.62 * size, lineHeight: size }]}
        >
          {formatNumber(quantity)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Line boxes overlap, so all text is drawn above all covers.
  textBox: { zIndex: 1, justifyContent: 'center' },
  highlight: { zIndex: 2, alignItems: 'flex-end', outlineStyle: 'solid' },
  quantity: { fontWeight: '700', textAlign: 'center' },
});
