import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deleteDocument,
  DOCUMENT_TABLES,
  renameDocument,
  type ScannedDocument,
} from '../../database/document-repository';
import { useStorageMutation } from '../../database/storage-queries';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { IconButton } from '../../ui/icon-button';
import { RenameSheet } from '../../ui/rename-sheet';

export function DocumentHeaderActions({ document: { id, title } }: { document: ScannedDocument }): ReactNode {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete'>();
  const rename = useStorageMutation(['documents'], renameDocument);
  const deletion = useStorageMutation(DOCUMENT_TABLES, deleteDocument);
  const closeDialog = (): void => setOpenDialog(undefined);
  return (
    <>
      <IconButton icon={Pencil} label={t('common.rename')} onPress={() => setOpenDialog('rename')} />
      <IconButton icon={Trash2} label={t('common.delete')} onPress={() => setOpenDialog('delete')} />
      {openDialog === 'rename' && (
        <RenameSheet
          initialName={title}
          onSubmit={(name) => rename.mutate({ id, title: name }, { onSuccess: closeDialog })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={t('documents.deleteTitle')}
          message={t('documents.deleteMessage', { title })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deletion.mutate(id)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
