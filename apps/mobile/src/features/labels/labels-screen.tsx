import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { searchPriceItems, type PriceItem } from '../../database/price-item-repository';
import { useStorageMutation } from '../../database/storage-queries';
import { MAX_LABEL_COUNT } from '../../domain/labels/label-sheet-html';
import { formatNumber } from '../../i18n/formatting';
import { Button } from '../../ui/button';
import { ChoiceRow } from '../../ui/choice-row';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { NoMatchesView } from '../../ui/state-view';
import { showToast } from '../../ui/toast';
import { PriceItemList } from '../prices/price-item-list';
import { formatPrice } from '../prices/price-formatting';
import { usePriceSearch } from '../prices/use-price-search';
import { LabelOptionsSheet } from './label-options-sheet';

export function LabelsScreen(): ReactNode {
  const { t } = useTranslation();
  const { searchText, setSearchText, items } = usePriceSearch();
  const [selection, setSelection] = useState<ReadonlyMap<string, PriceItem>>(new Map());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectAllMutation = useStorageMutation([], async (storage) => {
    const matches = await searchPriceItems(storage, searchText.trim(), { offset: 0, limit: MAX_LABEL_COUNT + 1 });
    if (matches.length > MAX_LABEL_COUNT)
      showToast(t('prices.labels.tooMany', { limit: formatNumber(MAX_LABEL_COUNT) }));
    else setSelection((current) => new Map([...current, ...matches.map((item) => [item.id, item] as const)]));
  });
  const toggleItem = (item: PriceItem): void => {
    const nextSelection = new Map(selection);
    if (!nextSelection.delete(item.id)) nextSelection.set(item.id, item);
    setSelection(nextSelection);
  };
  const isAllSelected = selection.size > 0 && items.data?.every(({ id }) => selection.has(id));

  return (
    <Screen
      title={t('prices.labels.title')}
      isScrollable={false}
      headerActions={
        <Button
          variant="plain"
          label={t(isAllSelected ? 'prices.labels.selectNone' : 'prices.labels.selectAll')}
          onPress={() => (isAllSelected ? setSelection(new Map()) : selectAllMutation.mutate())}
        />
      }
      toolbar={<SearchField label={t('prices.search')} value={searchText} onChangeText={setSearchText} />}
      footer={
        <Button
          label={
            selection.size === 0
              ? t('prices.labels.selectItems')
              : t('prices.labels.continue', { count: selection.size, formattedCount: formatNumber(selection.size) })
          }
          isDisabled={selection.size === 0}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <PriceItemList
        query={items}
        renderRow={(item) => (
          <ChoiceRow
            role="checkbox"
            title={item.name}
            subtitle={item.code}
            value={formatPrice(item)}
            isChecked={selection.has(item.id)}
            onPress={() => toggleItem(item)}
          />
        )}
        emptyView={<NoMatchesView onClear={() => setSearchText('')} />}
      />
      {isSheetOpen && <LabelOptionsSheet items={[...selection.values()]} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
