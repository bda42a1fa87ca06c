import { useLocalSearchParams } from 'expo-router';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findPriceItem } from '../../database/price-item-repository';
import { useStorageQuery } from '../../database/storage-queries';
import { RecordFallbackScreen } from '../../ui/record-fallback-screen';
import { useNewItemDraft } from './new-item-draft';
import { PriceItemForm } from './price-item-form';

export function NewPriceItemScreen(): ReactNode {
  return <PriceItemForm initialCode={useNewItemDraft().productCode} />;
}

export function EditPriceItemScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  // The form reads its values once, so each visit has its own query key and never starts from a cached row.
  const visitId = useId();
  const query = useStorageQuery([], ['priceItem', id, visitId], (storage) => findPriceItem(storage, id));
  return query.data ? (
    <PriceItemForm item={query.data} />
  ) : (
    <RecordFallbackScreen title={t('prices.editItem')} query={query} />
  );
}
