import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FrameBlock } from '../../domain/frame-reading';
import { removePrice, splitMenuRow } from '../../domain/overlay/menu-row';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/icon-button';
import { Stepper } from '../../ui/stepper';
import { SPACING } from '../../ui/theme';

/** Longer text uses the body size. */
const MAX_LARGE_TEXT_LENGTH = 60;

interface BlockRowProps {
  block: FrameBlock;
  blockIndex: number;
  source: string;
  target: string;
  isOnlyBlock: boolean;
  isTranslating: boolean;
  /** Undefined for a block that cannot be ordered. */
  quantity: number | undefined;
  onQuantityChange: (blockIndex: number, change: number) => void;
}

export const BlockRow = memo(function BlockRow({
  block,
  blockIndex,
  source,
  target,
  isOnlyBlock,
  isTranslating,
  quantity,
  onQuantityChange,
}: BlockRowProps): ReactNode {
  const { t } = useTranslation();
  const { label, price } = splitMenuRow(block);
  const translation = block.translation && removePrice(block.translation, price);
  const dish = translation ?? label;
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        {translation === undefined ? (
          <AppText color={isTranslating ? 'textSecondary' : 'warning'}>
            {t(isTranslating ? 'translation.translating' : 'camera.notTranslated')}
          </AppText>
        ) : (
          <AppText
            selectable
            variant={isOnlyBlock && label.length <= MAX_LARGE_TEXT_LENGTH ? 'translation' : 'body'}
            language={target}
          >
            {translation}
          </AppText>
        )}
        <AppText selectable variant="secondary" color="textSecondary" language={source}>
          {price ? `${label} · ${price}` : label}
        </AppText>
        {!isOnlyBlock && translation !== undefined && Boolean(block.warnings?.length) && (
          <AppText variant="caption" color="warning" isBold>
            {t('camera.checkBlock')}
          </AppText>
        )}
      </View>
      {quantity ? (
        <Stepper
          label={dish}
          value={quantity}
          min={0}
          onChange={(value) => onQuantityChange(blockIndex, value - quantity)}
        />
      ) : null}
      {quantity === 0 && (
        <IconButton
          icon={Plus}
          label={t('camera.order.add', { dish })}
          onPress={() => onQuantityChange(blockIndex, 1)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.lg, paddingEnd: SPACING.xs },
  text: { flex: 1, gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.md, paddingEnd: SPACING.md },
});
