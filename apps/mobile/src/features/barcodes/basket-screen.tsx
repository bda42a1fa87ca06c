import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { clearBasket } from '../../database/basket-repository';
import { useStorageMutation } from '../../database/storage-queries';
import { Button } from '../../ui/button';
import { Card, RowGroup } from '../../ui/card';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { RecordFallbackScreen } from '../../ui/record-fallback-screen';
import { navigateBack, Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { BasketLineRow, BasketTotalRow } from './basket-rows';
import { useBasketLines } from './use-basket-lines';

export function BasketScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useBasketLines();
  const clearMutation = useStorageMutation(['basketLines'], clearBasket);
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t('barcodes.modes.basket');
  const lines = query.data;
  if (!lines) return <RecordFallbackScreen title={title} query={query} />;
  if (lines.length === 0) {
    return (
      <Screen title={title} isScrollable={false}>
        <StateView
          icon={ShoppingBasket}
          message={t('barcodes.basket.empty')}
          action={{ label: t('barcodes.basket.scanItems'), onPress: navigateBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          <Card color="accentSurface" style={styles.totalCard}>
            <BasketTotalRow lines={lines} />
          </Card>
          <Button label={t('barcodes.basket.clear')} onPress={() => setIsConfirming(true)} />
        </>
      }
    >
      <RowGroup>
        {lines.map((line) => (
          <BasketLineRow key={line.id} line={line} />
        ))}
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          title={t('barcodes.basket.clearTitle')}
          message={t('barcodes.basket.clearMessage')}
          confirmLabel={t('barcodes.basket.clearConfirm')}
          onConfirm={() => clearMutation.mutate(undefined, { onSuccess: navigateBack })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ totalCard: { padding: 0 } });
