import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFallbackScreen } from '../../ui/record-fallback-screen';
import { PageEditor } from './page-editor';
import { usePages } from './page-queries';

export function PageViewerScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, pageIndex } = useLocalSearchParams<{ id: string; pageIndex?: string }>();
  const [selectedIndex, setSelectedIndex] = useState(Math.max(0, Math.floor(Number(pageIndex)) || 0));
  const query = usePages(id);
  if (!query.data?.length) return <RecordFallbackScreen title={t('documents.document')} query={query} />;
  return (
    <PageEditor
      pages={query.data}
      pageIndex={Math.min(selectedIndex, query.data.length - 1)}
      onSelectPage={setSelectedIndex}
      onRetake={(page) => router.push({ pathname: '/scan-pages', params: { documentId: id, retakePageId: page.id } })}
    />
  );
}
