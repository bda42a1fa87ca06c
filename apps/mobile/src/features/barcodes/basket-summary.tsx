import { router } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { BasketLineRow, BasketTotalRow } from './basket-rows';
import { useBasketLines } from './use-basket-lines';

/** The last scanned line and the totals. `onNavigate` is called before the basket opens. */
export function BasketSummary({ onNavigate }: { onNavigate?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { data: lines } = useBasketLines();
  if (!lines) return null;
  const [lastLine] = lines;
  const openBasket = (): void => {
    onNavigate?.();
    router.push('/basket');
  };
  return (
    <RowGroup>
      {lastLine ? (
        <BasketLineRow line={lastLine} isCompact />
      ) : (
        <ListRow icon={ShoppingBasket} subtitle={t('barcodes.basket.empty')} />
      )}
      {lastLine && <BasketTotalRow lines={lines} onPress={openBasket} />}
    </RowGroup>
  );
}
