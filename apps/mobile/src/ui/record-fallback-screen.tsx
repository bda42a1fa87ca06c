import type { UseQueryResult } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack, Screen } from './screen';
import { LoadErrorView, LoadingView, StateView } from './state-view';

/** Stands in for a detail screen whose record is loading, failed to load or no longer exists. */
export function RecordFallbackScreen({ title, query }: { title: string; query: UseQueryResult<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={title} isScrollable={false}>
      {query.isPending && <LoadingView />}
      {query.isError && <LoadErrorView onRetry={() => void query.refetch()} />}
      {query.isSuccess && (
        <StateView
          icon={FileX}
          message={t('errors.recordDeleted')}
          action={{ label: t('common.close'), onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}
