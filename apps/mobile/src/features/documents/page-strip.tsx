import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_PAGE_COUNT } from '../../database/document-repository';
import type { Page } from '../../database/page-repository';
import { formatNumber } from '../../i18n/formatting';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PageStatusIcon } from './page-status-icon';
import { PageThumbnail } from './page-thumbnail';

/** A document's thumbnails, each of which opens its page, with the actions that add and reorder pages. */
export function PageStrip({ documentId, pages }: { documentId: string; pages: Page[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.thumbnails}
      >
        {pages.map((page) => (
          <Touchable
            key={page.id}
            aria-label={t('documents.openPage', { number: page.index + 1 })}
            onPress={() => router.push(`/documents/${documentId}/pages?pageIndex=${page.index}`)}
          >
            <PageThumbnail
              path={page.thumbnailPath}
              height={148}
              aspectRatio={Math.max(0.5, Math.min(page.width / page.height, 1.5))}
            />
            <View style={styles.caption}>
              <PageStatusIcon page={page} />
              <AppText variant="caption" color="textSecondary">
                {formatNumber(page.index + 1)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </ScrollView>
      <View style={styles.actions}>
        {pages.length < MAX_PAGE_COUNT && (
          <Button
            variant="plain"
            icon={Plus}
            label={t('documents.addPages')}
            onPress={() => router.push({ pathname: '/scan-pages', params: { documentId } })}
          />
        )}
        {pages.length > 1 && (
          <Button
            variant="plain"
            label={t('documents.reorder')}
            onPress={() => router.push(`/documents/${documentId}/order`)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg },
  thumbnails: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
});
