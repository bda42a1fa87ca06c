import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentListItem } from '../../database/document-repository';
import { createSearchSnippet } from '../../domain/pages/search-snippet';
import { formatDate } from '../../i18n/formatting';
import { AppText } from '../../ui/app-text';
import { ListRow } from '../../ui/list-row';
import { PageThumbnail } from './page-thumbnail';

interface DocumentRowProps {
  document: DocumentListItem;
  query: string;
  isReadingPaused: boolean;
}

export const DocumentRow = memo(function DocumentRow({
  document,
  query,
  isReadingPaused,
}: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const { id, title, pageCount, status, createdAt, thumbnailPath, matchingText } = document;
  const snippet = matchingText === null ? undefined : createSearchSnippet(matchingText, query);
  return (
    <ListRow
      hasChevron
      leading={<PageThumbnail path={thumbnailPath} height={68} />}
      onPress={() => router.push(`/documents/${id}`)}
    >
      <AppText isBold numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {t('documents.pageCount', { count: pageCount })} · {formatDate(createdAt)}
      </AppText>
      {status !== 'ready' && (
        <AppText variant="caption" isBold color={status === 'partial' ? 'warning' : 'accent'}>
          {t(status === 'partial' ? 'documents.partial' : isReadingPaused ? 'documents.waiting' : 'documents.reading')}
        </AppText>
      )}
      {snippet && (
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {snippet.prefix}
          <AppText variant="secondary" color="accent" isBold>
            {snippet.match}
          </AppText>
          {snippet.suffix}
        </AppText>
      )}
    </ListRow>
  );
});
