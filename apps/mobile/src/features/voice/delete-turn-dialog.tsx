import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStorageMutation } from '../../database/storage-queries';
import { deleteVoiceTurn, VOICE_TABLES, type VoiceTurn } from '../../database/voice-repository';
import { ConfirmDialog } from '../../ui/confirm-dialog';

interface DeleteTurnDialogProps {
  turn: VoiceTurn;
  onClose: () => void;
  onConfirm?: () => void;
}

export function DeleteTurnDialog({ turn, onClose, onConfirm }: DeleteTurnDialogProps): ReactNode {
  const { t } = useTranslation();
  const { mutate } = useStorageMutation(VOICE_TABLES, deleteVoiceTurn);
  return (
    <ConfirmDialog
      title={t('voice.deleteTitle')}
      message={t('voice.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={() => {
        mutate(turn);
        onConfirm?.();
      }}
      onClose={onClose}
    />
  );
}
