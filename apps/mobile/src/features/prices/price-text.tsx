import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Money } from '../../domain/money/price';
import { AppText } from '../../ui/app-text';
import { formatPrice } from './price-formatting';

/** A price at the end of a list row. */
export function PriceText({ money }: { money: Money }): ReactNode {
  return (
    <AppText isBold maxFontSizeMultiplier={1.4} style={styles.price}>
      {formatPrice(money)}
    </AppText>
  );
}

const styles = StyleSheet.create({ price: { maxWidth: '50%', fontVariant: ['tabular-nums'] } });
