import { useQuery } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import DatabaseIcon from 'lucide-react-native/icons/database';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteTemporaryBackupFiles } from '../database/backup/staging';
import { NewerDatabaseError, openDatabase } from '../database/open-database';
import { StorageContext } from '../database/storage-queries';
import { getSettingsQuery } from '../database/use-setting';
import { useDependencies } from '../platform/app-dependencies';
import { StateView } from '../ui/state-view';

/** Renders `children` once the database is open, or explains why it cannot be opened. */
export function StorageProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { sqlDatabase, fileStore } = useDependencies();
  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['openStorage'],
    async queryFn({ client }) {
      const storage = { database: await openDatabase(sqlDatabase), fileStore };
      await deleteTemporaryBackupFiles(storage);
      await client.fetchQuery({ ...getSettingsQuery(storage), gcTime: Infinity });
      return storage;
    },
    structuralSharing: false,
  });
  useEffect(() => {
    if (!isPending) hideSplashScreen();
  }, [isPending]);

  if (error) {
    const problem = error instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadableDatabase';
    return (
      <StateView
        icon={DatabaseIcon}
        title={t(`errors.${problem}Title`)}
        message={t(`errors.${problem}`)}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  return data && <StorageContext value={data}>{children}</StorageContext>;
}
