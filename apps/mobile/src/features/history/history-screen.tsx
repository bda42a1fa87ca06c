import { router } from 'expo-router';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deleteHistory,
  HISTORY_FILTERS,
  listHistoryEntries,
  type HistoryEntry,
  type HistoryFilter,
} from '../../database/history-repository';
import { usePagedStorageQuery, useStorageMutation } from '../../database/storage-queries';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip-group';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { NoMatchesView, StateView } from '../../ui/state-view';
import { HistoryRow } from './history-row';

const HISTORY_TABLES = ['translations', 'conversations', 'voiceTurns', 'scanEvents'] as const;

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [pendingDeletion, setPendingDeletion] = useState<HistoryEntry | 'all'>();
  const query = useDeferredValue(searchText.trim());
  const entries = usePagedStorageQuery(
    [...HISTORY_TABLES, 'priceItems'],
    ['history', filter, query],
    (storage, range) => listHistoryEntries(storage, { filter, query }, range),
  );
  const deleteMutation = useStorageMutation(HISTORY_TABLES, deleteHistory);
  // Beside a filtered list, "Delete all" would read as deleting only the visible rows.
  const canDeleteAll = filter === 'all' && query === '' && Boolean(entries.data?.length);

  return (
    <Screen
      title={t('history.title')}
      isScrollable={false}
      headerActions={
        canDeleteAll && (
          <Button variant="plain" label={t('history.deleteAll')} onPress={() => setPendingDeletion('all')} />
        )
      }
      toolbar={
        <>
          <SearchField label={t('history.search')} value={searchText} onChangeText={setSearchText} />
          <ChipGroup
            isScrollable
            label={t('history.filter')}
            options={HISTORY_FILTERS.map((value) => ({ value, label: t(`history.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <PagedList
        query={entries}
        renderRow={(entry) => <HistoryRow entry={entry} onDelete={setPendingDeletion} />}
        emptyView={
          query ? (
            <NoMatchesView onClear={() => setSearchText('')} />
          ) : (
            <StateView
              icon={History}
              title={t('history.emptyTitle')}
              message={t(filter === 'saved' ? 'history.emptySaved' : 'history.empty')}
              action={{ label: t('history.startTranslating'), onPress: () => router.dismissTo('/') }}
            />
          )
        }
      />
      {pendingDeletion && (
        <ConfirmDialog
          title={t(pendingDeletion === 'all' ? 'history.deleteAllTitle' : 'history.deleteEntryTitle')}
          message={t(pendingDeletion === 'all' ? 'history.deleteAllMessage' : 'history.deleteEntryMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteMutation.mutate(pendingDeletion)}
          onClose={() => setPendingDeletion(undefined)}
        />
      )}
    </Screen>
  );
}
