import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_TABLES, listDocuments } from '../../database/document-repository';
import { usePagedStorageQuery } from '../../database/storage-queries';
import { useIsOnline } from '../../platform/network-state';
import { Button } from '../../ui/button';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { NoMatchesView, StateView } from '../../ui/state-view';
import { DocumentRow } from './document-row';
import { useReadingState } from './reading-queue';

export function DocumentListScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const documents = usePagedStorageQuery(DOCUMENT_TABLES, ['documents', query], (storage, range) =>
    listDocuments(storage, query, range),
  );
  const isOnline = useIsOnline();
  const isReadingPaused = useReadingState(({ pauseError }) => pauseError !== undefined) || !isOnline;
  const isEmpty = searchText === '' && query === '' && !documents.isPlaceholderData && !documents.data?.length;
  const scanAction = { label: t('documents.scanPages'), icon: ScanText, onPress: () => router.push('/scan-pages') };
  return (
    <Screen
      isTab
      title={t('tabs.documents')}
      isScrollable={false}
      toolbar={
        !isEmpty && <SearchField label={t('documents.search')} value={searchText} onChangeText={setSearchText} />
      }
      footer={!isEmpty && searchText === '' && <Button {...scanAction} />}
    >
      <PagedList
        query={documents}
        renderRow={(document) => <DocumentRow document={document} query={query} isReadingPaused={isReadingPaused} />}
        emptyView={
          isEmpty ? (
            <StateView
              icon={FileText}
              title={t('documents.emptyTitle')}
              message={t('documents.empty')}
              action={scanAction}
            />
          ) : (
            <NoMatchesView onClear={() => setSearchText('')} />
          )
        }
      />
    </Screen>
  );
}
