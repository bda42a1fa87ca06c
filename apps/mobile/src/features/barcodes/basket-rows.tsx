import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { changeBasketQuantity, type BasketLine } from '../../database/basket-repository';
import { useStorageMutation } from '../../database/storage-queries';
import { computeTotals } from '../../domain/money/price';
import { formatNumber } from '../../i18n/formatting';
import { AppText } from '../../ui/app-text';
import { ListRow } from '../../ui/list-row';
import { Stepper } from '../../ui/stepper';
import { MAX_CONTROL_FONT_SCALE } from '../../ui/theme';
import { formatPrice } from '../prices/price-formatting';

export function BasketLineRow({ line, isCompact }: { line: BasketLine; isCompact?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { mutate } = useStorageMutation(['basketLines'], changeBasketQuantity);
  const { id, name, price, currency, quantity } = line;
  const textProps = {
    numberOfLines: isCompact ? 1 : undefined,
    maxFontSizeMultiplier: isCompact ? 1.3 : MAX_CONTROL_FONT_SCALE,
  };
  return (
    <ListRow
      accessory={
        <Stepper
          label={name}
          value={quantity}
          min={0}
          onChange={(value) => mutate({ priceItemId: id, difference: value - quantity })}
        />
      }
    >
      <AppText {...textProps}>{name}</AppText>
      <AppText {...textProps} variant="secondary" color="textSecondary">
        {quantity === 1
          ? formatPrice(line)
          : t('barcodes.basket.lineTotal', {
              total: formatPrice({ price: price * quantity, currency }),
              price: formatPrice(line),
            })}
      </AppText>
    </ListRow>
  );
}

export function BasketTotalRow({ lines, onPress }: { lines: BasketLine[]; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const count = lines.reduce((sum, { quantity }) => sum + quantity, 0);
  return (
    <ListRow
      hasChevron={onPress !== undefined}
      onPress={onPress}
      trailing={
        <View aria-live="polite" style={styles.totals}>
          {computeTotals(lines).map((total) => (
            <AppText key={total.currency} variant="title" maxFontSizeMultiplier={1.2}>
              {formatPrice(total)}
            </AppText>
          ))}
        </View>
      }
    >
      <AppText isBold maxFontSizeMultiplier={1.3}>
        {t('barcodes.basket.total')}
      </AppText>
      <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {t('prices.itemCount', { count, formattedCount: formatNumber(count) })}
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({ totals: { maxWidth: '70%', alignItems: 'flex-end' } });
