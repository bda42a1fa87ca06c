import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteFeedback, listFeedback } from '../../database/feedback-repository';
import { useStorageMutation, useStorageQuery } from '../../database/storage-queries';
import { formatTimestamp } from '../../i18n/formatting';
import { RowGroup } from '../../ui/card';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { useShareText } from '../../ui/text-actions';
import { formatFeedbackMessage } from './feedback-message';

export function SavedFeedbackList(): ReactNode {
  const { t } = useTranslation();
  const shareText = useShareText();
  const { data: entries = [] } = useStorageQuery(['feedback'], ['feedback'], listFeedback);
  const deleteMutation = useStorageMutation(['feedback'], deleteFeedback);
  const [pendingDeletionId, setPendingDeletionId] = useState<string>();
  if (entries.length === 0) return null;
  return (
    <>
      <RowGroup title={t('settings.feedback.savedSection')}>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            title={`${t('settings.feedback.stars', { count: entry.stars })} · ${formatTimestamp(entry.createdAt)}`}
            subtitle={entry.text}
            accessory={
              <>
                <IconButton
                  icon={Share2}
                  label={t('common.share')}
                  onPress={() => shareText(formatFeedbackMessage(entry))}
                />
                <IconButton
                  icon={Trash}
                  label={t('common.delete')}
                  color="textSecondary"
                  onPress={() => setPendingDeletionId(entry.id)}
                />
              </>
            }
          />
        ))}
      </RowGroup>
      {pendingDeletionId ? (
        <ConfirmDialog
          title={t('settings.feedback.deleteTitle')}
          message={t('settings.feedback.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteMutation.mutate(pendingDeletionId)}
          onClose={() => setPendingDeletionId(undefined)}
        />
      ) : null}
    </>
  );
}
