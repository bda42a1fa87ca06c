import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import type { Page } from '../../database/page-repository';
import { StoredImage } from '../../ui/stored-image';
import { FIXED_COLORS, RADIUS, SPACING, useColors } from '../../ui/theme';
import { ZoomableView } from '../../ui/zoomable-view';
import { MeasuredView } from './measured-view';

interface PageImageProps {
  page: Page | undefined;
  /** Shown instead of `page` while a new image is being stored. */
  previewUri: string | undefined;
  isBusy: boolean;
}

/** Fills its parent with a page that can be zoomed. */
export function PageImage({ page, previewUri, isBusy }: PageImageProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <MeasuredView
      style={[styles.frame, { backgroundColor: colors.border }]}
      renderContent={({ width, height }) => {
        const imageSize = { width: width - 2 * SPACING.md, height: height - 2 * SPACING.md };
        const label =
          page && !previewUri ? t('documents.pageNumber', { number: page.index + 1 }) : t('pageEditor.preview');
        return (
          <>
            <ZoomableView key={page?.imagePath} width={width} height={height} label={label}>
              {previewUri ? (
                <Image source={{ uri: previewUri }} resizeMode="contain" fadeDuration={0} style={imageSize} />
              ) : (
                page && (
                  <StoredImage
                    path={page.imagePath}
                    resizeMode="contain"
                    resizeMethod="none"
                    fadeDuration={0}
                    style={imageSize}
                  />
                )
              )}
            </ZoomableView>
            {isBusy && (
              <View style={styles.spinner}>
                <ActivityIndicator aria-label={t('pageEditor.saving')} color={FIXED_COLORS.white} />
              </View>
            )}
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 200, overflow: 'hidden' },
  spinner: {
    position: 'absolute',
    bottom: SPACING.xl,
    alignSelf: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
});
