import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DOCUMENT_TABLES } from '../../database/document-repository';
import { movePage } from '../../database/page-repository';
import { useStorageMutation } from '../../database/storage-queries';
import { formatNumber } from '../../i18n/formatting';
import { AppText } from '../../ui/app-text';
import { Button, ButtonRow } from '../../ui/button';
import { RecordFallbackScreen } from '../../ui/record-fallback-screen';
import { navigateBack, Screen } from '../../ui/screen';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { usePages } from '../page-editor/page-queries';
import { PageThumbnail } from './page-thumbnail';

/** The move buttons stay in one position, so repeated taps carry the selected page any distance. */
export function PageOrderScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const query = usePages(useLocalSearchParams<{ id: string }>().id);
  const [selectedId, setSelectedId] = useState<string>();
  const move = useStorageMutation(DOCUMENT_TABLES, movePage);
  const pages = query.data;
  if (!pages?.length) return <RecordFallbackScreen title={t('documents.reorderTitle')} query={query} />;

  const selectedPage = pages.find(({ id }) => id === selectedId);
  const renderMoveButton = (label: string, offset: number): ReactNode => (
    <Button
      variant="secondary"
      label={label}
      isDisabled={!selectedPage || !pages[selectedPage.index + offset]}
      onPress={() => selectedPage && move.mutate({ page: selectedPage, offset })}
    />
  );
  return (
    <Screen
      title={t('documents.reorderTitle')}
      headerActions={<Button variant="plain" label={t('common.done')} onPress={navigateBack} />}
      footer={
        <ButtonRow>
          {renderMoveButton(t('documents.moveEarlier'), -1)}
          {renderMoveButton(t('documents.moveLater'), 1)}
        </ButtonRow>
      }
    >
      <AppText variant="secondary" color="textSecondary">
        {t('documents.reorderHint')}
      </AppText>
      <View role="radiogroup" aria-label={t('documents.reorderHint')} style={styles.grid}>
        {pages.map((page) => (
          <Touchable
            key={page.id}
            role="radio"
            aria-checked={page === selectedPage}
            aria-label={t('documents.pageNumber', { number: page.index + 1 })}
            onPress={() => setSelectedId(page.id)}
            style={[styles.cell, page === selectedPage && { backgroundColor: colors.accent }]}
          >
            <PageThumbnail path={page.thumbnailPath} />
            <AppText variant="secondary" isBold isCentered color={page === selectedPage ? 'onAccent' : 'textSecondary'}>
              {formatNumber(page.index + 1)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  cell: { width: '33.3%', padding: SPACING.xs, gap: SPACING.xs, marginBottom: SPACING.xs, borderRadius: RADIUS.field },
});
