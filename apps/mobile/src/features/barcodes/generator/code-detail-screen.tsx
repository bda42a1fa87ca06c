import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  deleteGeneratedCode,
  findGeneratedCode,
  renameGeneratedCode,
} from '../../../database/generated-code-repository';
import { useStorageMutation, useStorageQuery } from '../../../database/storage-queries';
import { Button } from '../../../ui/button';
import { RowGroup } from '../../../ui/card';
import { ConfirmDialog } from '../../../ui/confirm-dialog';
import { ListRow } from '../../../ui/list-row';
import { RecordFallbackScreen } from '../../../ui/record-fallback-screen';
import { RenameSheet } from '../../../ui/rename-sheet';
import { navigateBack, Screen } from '../../../ui/screen';
import { CodeValue } from '../code-value';
import { BarcodeImage } from './barcode-image';
import { useShareBarcode } from './use-share-barcode';

const IMAGE_HEIGHT = 300;

export function CodeDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStorageQuery(['generatedCodes'], ['generatedCode', id], (storage) => findGeneratedCode(storage, id));
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete'>();
  const shareMutation = useShareBarcode();
  const renameMutation = useStorageMutation(['generatedCodes'], renameGeneratedCode);
  const deleteMutation = useStorageMutation(['generatedCodes'], deleteGeneratedCode);
  const closeDialog = (): void => setOpenDialog(undefined);
  const code = query.data;
  if (!code) return <RecordFallbackScreen title={t('barcodes.myCodes.title')} query={query} />;
  return (
    <Screen
      title={code.label}
      footer={
        <Button
          icon={Share2}
          label={t('common.share')}
          isLoading={shareMutation.isPending}
          onPress={() => shareMutation.mutate(code)}
        />
      }
    >
      <BarcodeImage format={code.format} content={code.content} height={IMAGE_HEIGHT} />
      <CodeValue format={code.format} code={code.content} />
      <RowGroup>
        <ListRow icon={Pencil} title={t('common.rename')} onPress={() => setOpenDialog('rename')} />
        <ListRow
          isDestructive
          icon={Trash}
          title={t('barcodes.myCodes.delete')}
          onPress={() => setOpenDialog('delete')}
        />
      </RowGroup>
      {openDialog === 'rename' && (
        <RenameSheet
          initialName={code.label}
          onSubmit={(label) => renameMutation.mutate({ id, label }, { onSuccess: closeDialog })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={t('barcodes.myCodes.deleteTitle')}
          message={t('barcodes.myCodes.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteMutation.mutate(id, { onSuccess: navigateBack })}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
