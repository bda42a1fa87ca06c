import { router, useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileType from 'lucide-react-native/icons/file-type';
import Languages from 'lucide-react-native/icons/languages';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listPageContents } from '../../database/document-content-repository';
import { findDocument, type ScannedDocument } from '../../database/document-repository';
import type { Page } from '../../database/page-repository';
import { useStorage, useStorageQuery } from '../../database/storage-queries';
import { joinPageTexts } from '../../domain/pages/page-content';
import { Button, ButtonRow } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { RecordFallbackScreen } from '../../ui/record-fallback-screen';
import { Screen } from '../../ui/screen';
import { copyText } from '../../ui/text-actions';
import { showToast } from '../../ui/toast';
import { createDocumentFile } from '../document-export/document-files';
import { ExportButtons } from '../document-export/export-buttons';
import { useFileExport } from '../document-export/use-file-export';
import { usePages } from '../page-editor/page-queries';
import { openTranslateTab } from '../translation/translation-draft';
import { DocumentHeaderActions } from './document-header-actions';
import { PageStrip } from './page-strip';
import { PageTextSection } from './page-text-section';
import { ReadingStatus } from './reading-status';

function DocumentDetail({ document, pages }: { document: ScannedDocument; pages: Page[] }): ReactNode {
  const { t } = useTranslation();
  const storage = useStorage();
  const { id, title } = document;
  const fileExport = useFileExport({
    title,
    getPages() {
      if (document.status !== 'ready') showToast(t('documents.partial'));
      return listPageContents(storage, id);
    },
    createFile: createDocumentFile,
  });
  const text = joinPageTexts(pages.map((page) => page.text));
  return (
    <Screen
      title={title}
      headerActions={<DocumentHeaderActions document={document} />}
      footer={<ExportButtons fileExport={fileExport} hasText={text !== ''} />}
    >
      <ReadingStatus documentId={id} pages={pages} />
      <PageStrip documentId={id} pages={pages} />
      {text !== '' && (
        <>
          <ButtonRow>
            <Button variant="secondary" icon={Copy} label={t('documents.copyAll')} onPress={() => copyText(text)} />
            <Button
              variant="secondary"
              icon={Languages}
              label={t('documents.translate')}
              onPress={() => openTranslateTab(text)}
            />
          </ButtonRow>
          <RowGroup>
            <ListRow
              icon={FileType}
              title={t('documentExport.translateDocument')}
              hasChevron
              onPress={() => router.push(`/documents/${id}/translation`)}
            />
            <ListRow
              icon={FileSearch}
              title={t('documentExport.exportSearchablePdf')}
              onPress={() => fileExport.exportFile('searchablePdf')}
            />
          </RowGroup>
        </>
      )}
      <RowGroup>
        {pages.map((page) => (
          <PageTextSection key={page.id} page={page} />
        ))}
      </RowGroup>
    </Screen>
  );
}

export function DocumentDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const documentQuery = useStorageQuery(['documents'], ['document', id], (storage) => findDocument(storage, id));
  const pagesQuery = usePages(id);
  const document = documentQuery.data;
  // Deleting the document, or its last page from the page viewer, returns to the list.
  const hasExistedRef = useRef(false);
  useEffect(() => {
    if (document === null && hasExistedRef.current) router.dismissTo('/documents');
    hasExistedRef.current = Boolean(document);
  }, [document]);

  if (!document || !pagesQuery.data)
    return <RecordFallbackScreen title={t('documents.document')} query={document ? pagesQuery : documentQuery} />;
  return <DocumentDetail document={document} pages={pagesQuery.data} />;
}
