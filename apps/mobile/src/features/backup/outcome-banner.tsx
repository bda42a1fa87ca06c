import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchiveError } from '../../database/backup/archive-error';
import { AppText } from '../../ui/app-text';
import { Banner } from '../../ui/banner';
import type { BackupOutcome } from './use-backup-task';

export function OutcomeBanner({ outcome }: { outcome: BackupOutcome }): ReactNode {
  const { t } = useTranslation();
  switch (outcome.kind) {
    case 'created':
      return outcome.missingFileCount > 0 ? (
        <Banner tone="warning" message={t('backup.createdWithMissingFiles', { count: outcome.missingFileCount })} />
      ) : (
        <Banner icon={CircleCheck} message={t('backup.created')} />
      );
    case 'restored':
      return <Banner icon={CircleCheck} message={t('backup.restored')} />;
    case 'createFailed':
      return <Banner tone="danger" message={t('backup.createFailed')} />;
    case 'restoreFailed': {
      const { error } = outcome;
      const message = t(
        error instanceof ArchiveError ? `backup.archiveErrors.${error.reason}` : 'backup.restoreFailed',
      );
      return (
        <Banner tone="danger" message={message}>
          <AppText variant="secondary" isBold>
            {t('backup.unchanged')}
          </AppText>
        </Banner>
      );
    }
  }
}
