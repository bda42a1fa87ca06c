import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countPriceItems, deleteAllPriceItems, type PriceItem } from '../../database/price-item-repository';
import { useStorageMutation, useStorageQuery } from '../../database/storage-queries';
import { formatNumber } from '../../i18n/formatting';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { ShortcutRow } from '../../ui/shortcut-row';
import { NoMatchesView, StateView } from '../../ui/state-view';
import { ExportSheet } from './export-sheet';
import { openNewPriceItem } from './new-item-draft';
import { PriceItemList } from './price-item-list';
import { formatPrice } from './price-formatting';
import { usePriceSearch } from './use-price-search';

const PriceItemRow = memo(function PriceItemRow({ item }: { item: PriceItem }): ReactNode {
  return (
    <ListRow title={item.name} value={formatPrice(item)} onPress={() => router.push(`/prices/${item.id}`)}>
      <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
        {item.code}
      </AppText>
    </ListRow>
  );
});

function renderItemRow(item: PriceItem): ReactElement {
  return <PriceItemRow item={item} />;
}

export function PriceListScreen(): ReactNode {
  const { t } = useTranslation();
  const { searchText, setSearchText, items } = usePriceSearch();
  const { data: itemCount = 0 } = useStorageQuery(['priceItems'], ['priceItemCount'], countPriceItems);
  const [openDialog, setOpenDialog] = useState<'export' | 'deleteAll'>();
  const deleteMutation = useStorageMutation(['priceItems', 'scanEvents'], deleteAllPriceItems);
  // The rows arrive before the count, and would move down when the toolbar followed them.
  const hasItems = itemCount > 0 || Boolean(items.data?.length);
  const countValues = { count: itemCount, formattedCount: formatNumber(itemCount) };
  const addAction = { label: t('prices.addItem'), icon: Plus, onPress: () => openNewPriceItem() };
  const openImport = (): void => router.push('/prices/import');
  const closeDialog = (): void => setOpenDialog(undefined);

  return (
    <Screen
      title={t('prices.title')}
      isScrollable={false}
      headerActions={
        itemCount > 0 && (
          <>
            <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.2}>
              {t('prices.itemCount', countValues)}
            </AppText>
            <IconButton
              icon={Trash}
              color="textSecondary"
              label={t('prices.deleteAll')}
              onPress={() => setOpenDialog('deleteAll')}
            />
          </>
        )
      }
      toolbar={
        hasItems && (
          <>
            <SearchField label={t('prices.search')} value={searchText} onChangeText={setSearchText} />
            {searchText === '' && (
              <ShortcutRow
                actions={[
                  { label: t('prices.import'), icon: FileDown, onPress: openImport },
                  { label: t('prices.export'), icon: Share2, onPress: () => setOpenDialog('export') },
                  { label: t('prices.labels.shortcut'), icon: Printer, onPress: () => router.push('/prices/labels') },
                ]}
              />
            )}
          </>
        )
      }
      footer={hasItems && <Button {...addAction} />}
    >
      <PriceItemList
        query={items}
        renderRow={renderItemRow}
        emptyView={
          hasItems ? (
            <NoMatchesView onClear={() => setSearchText('')} />
          ) : (
            <StateView
              icon={Tags}
              title={t('prices.emptyTitle')}
              message={t('prices.empty')}
              action={addAction}
              secondaryAction={{ label: t('prices.importSpreadsheet'), onPress: openImport }}
            />
          )
        }
      />
      {openDialog === 'export' && <ExportSheet onClose={closeDialog} />}
      {openDialog === 'deleteAll' && (
        <ConfirmDialog
          title={t('prices.deleteAllTitle')}
          message={t('prices.deleteAllMessage', countValues)}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteMutation.mutate()}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
