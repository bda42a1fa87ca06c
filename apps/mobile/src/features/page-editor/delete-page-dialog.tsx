import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_TABLES } from '../../database/document-repository';
import { deletePage, type Page } from '../../database/page-repository';
import { useStorageMutation } from '../../database/storage-queries';
import { ConfirmDialog } from '../../ui/confirm-dialog';

interface DeletePageDialogProps {
  page: Page;
  pageCount: number;
  onClose: () => void;
}

export function DeletePageDialog({ page, pageCount, onClose }: DeletePageDialogProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useStorageMutation(DOCUMENT_TABLES, deletePage);
  return (
    <ConfirmDialog
      title={t('pageEditor.deleteTitle', { number: page.index + 1 })}
      message={t(pageCount === 1 ? 'pageEditor.deleteOnlyPageMessage' : 'pageEditor.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={() => deletion.mutate(page)}
      onClose={onClose}
    />
  );
}
