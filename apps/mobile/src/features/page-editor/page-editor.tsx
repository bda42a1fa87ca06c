import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crop from 'lucide-react-native/icons/crop';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DOCUMENT_TABLES } from '../../database/document-repository';
import { adjustPage, type Page } from '../../database/page-repository';
import { useStorageMutation } from '../../database/storage-queries';
import { COLOR_FILTERS, type PageAdjustments } from '../../domain/pages/page-adjustments';
import { ChipGroup } from '../../ui/chip-group';
import { IconButton } from '../../ui/icon-button';
import { getMirrorStyle } from '../../ui/layout-direction';
import { Screen } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { CropModal } from './crop-modal';
import { DeletePageDialog } from './delete-page-dialog';
import { PageImage } from './page-image';
import { useReloadPages } from './page-queries';
import { ToolRow } from './tool-row';
import type { ScanPreview } from './use-page-capture';
import { usePageRenderer } from './use-page-renderer';

interface PageEditorProps {
  pages: Page[];
  /** Equals the page count while a new page is being stored. */
  pageIndex: number;
  onSelectPage: (pageIndex: number) => void;
  onRetake: (page: Page) => void;
  scanPreview?: ScanPreview;
  footer?: ReactNode;
}

/** Shows one page at a time with its tools. Each adjustment is stored at once. */
export function PageEditor({
  pages,
  pageIndex,
  onSelectPage,
  onRetake,
  scanPreview,
  footer,
}: PageEditorProps): ReactNode {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'crop' | 'delete'>();
  const renderer = usePageRenderer();
  const reloadPages = useReloadPages();
  const adjustment = useStorageMutation(
    DOCUMENT_TABLES,
    async (storage, [page, changes]: [Page, Partial<PageAdjustments>]) => {
      try {
        await adjustPage(storage, page, await renderer.renderAdjustedPage(page, changes));
        await reloadPages(page.documentId);
      } finally {
        renderer.clearPreview();
      }
    },
  );

  const page = pages[pageIndex];
  const isBusy = adjustment.isPending || scanPreview !== undefined;
  const applyChanges = (changes: Partial<PageAdjustments>): void => {
    if (page && !isBusy) adjustment.mutate([page, changes]);
  };
  const closeDialog = (): void => setOpenDialog(undefined);
  const pagerButtons = [
    { icon: ChevronLeft, label: t('pageEditor.previousPage'), index: pageIndex - 1 },
    { icon: ChevronRight, label: t('pageEditor.nextPage'), index: pageIndex + 1 },
  ].map(({ index, ...button }) => (
    <IconButton
      key={button.label}
      {...button}
      isDisabled={isBusy || !pages[index]}
      onPress={() => onSelectPage(index)}
      style={getMirrorStyle()}
    />
  ));
  return (
    <Screen
      title={t('pageEditor.position', { number: pageIndex + 1, total: scanPreview?.finalPageCount ?? pages.length })}
      isScrollable={false}
      headerActions={pages.length > 1 && pagerButtons}
      footer={footer}
    >
      <PageImage page={page} previewUri={scanPreview?.uri ?? renderer.previewUri} isBusy={isBusy} />
      <View style={[styles.controls, !footer && styles.lastControls]}>
        <ChipGroup
          isScrollable
          isDisabled={isBusy}
          label={t('pageEditor.filter')}
          options={COLOR_FILTERS.map((value) => ({ value, label: t(`pageEditor.filters.${value}`) }))}
          value={(adjustment.isPending && adjustment.variables[1].colorFilter) || page?.colorFilter}
          onChange={(colorFilter) => applyChanges({ colorFilter })}
        />
        <ToolRow
          isDisabled={isBusy}
          tools={[
            { label: t('pageEditor.retake'), icon: RefreshCw, onPress: () => page && onRetake(page) },
            { label: t('pageEditor.crop'), icon: Crop, onPress: () => setOpenDialog('crop') },
            {
              label: t('pageEditor.rotate'),
              icon: RotateCwSquare,
              onPress: () => page && applyChanges({ rotation: (page.rotation + 90) % 360 }),
            },
            { label: t('common.delete'), icon: Trash2, onPress: () => setOpenDialog('delete') },
          ]}
        />
      </View>
      {page && openDialog === 'crop' && (
        <CropModal page={page} onApply={(corners) => applyChanges({ corners })} onClose={closeDialog} />
      )}
      {page && openDialog === 'delete' && (
        <DeletePageDialog page={page} pageCount={pages.length} onClose={closeDialog} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  lastControls: { paddingBottom: SPACING.md },
});
