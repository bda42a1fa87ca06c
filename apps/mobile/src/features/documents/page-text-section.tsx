import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DOCUMENT_TABLES } from '../../database/document-repository';
import type { Page } from '../../database/page-repository';
import { retryFailedPages } from '../../database/page-text-repository';
import { useStorageMutation } from '../../database/storage-queries';
import { AppText } from '../../ui/app-text';
import { Banner } from '../../ui/banner';
import { SPACING } from '../../ui/theme';
import { PageStatusIcon, useIsPageBeingRead } from './page-status-icon';
import { PageTextEditor } from './page-text-editor';

/** One page's part of the combined text, with its reading status. */
export const PageTextSection = memo(function PageTextSection({ page }: { page: Page }): ReactNode {
  const { t } = useTranslation();
  const isBeingRead = useIsPageBeingRead(page);
  const retry = useStorageMutation(DOCUMENT_TABLES, retryFailedPages);
  const { id, index, ocrStatus, ocrError, text } = page;
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="secondary" color="textSecondary" isBold style={styles.title}>
          {t('documents.pageNumber', { number: index + 1 })}
        </AppText>
        {ocrStatus === 'pending' && (
          <>
            <PageStatusIcon page={page} />
            <AppText variant="secondary" color="textSecondary">
              {t(isBeingRead ? 'documents.reading' : 'documents.waiting')}
            </AppText>
          </>
        )}
      </View>
      {ocrStatus === 'failed' && (
        <Banner
          tone="danger"
          message={t(ocrError && ocrError !== 'refused' ? `errors.${ocrError}` : 'documents.pageFailed')}
          actions={[{ label: t('common.retry'), onPress: () => retry.mutate({ id }) }]}
        />
      )}
      {(ocrStatus !== 'pending' || text !== '') && <PageTextEditor page={page} />}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { padding: SPACING.lg, gap: SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1 },
});
