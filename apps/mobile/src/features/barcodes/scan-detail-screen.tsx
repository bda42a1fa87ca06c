import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findScanEvent } from '../../database/scan-event-repository';
import { useStorageQuery } from '../../database/storage-queries';
import { RecordFallbackScreen } from '../../ui/record-fallback-screen';
import { Screen } from '../../ui/screen';
import { ScanResultView } from './scan-result-view';

export function ScanDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStorageQuery(['scanEvents', 'priceItems'], ['scanEvent', id], (storage) =>
    findScanEvent(storage, id),
  );
  if (!query.data) return <RecordFallbackScreen title={t('barcodes.result')} query={query} />;
  return (
    <Screen title={t('barcodes.result')}>
      <ScanResultView result={query.data} />
    </Screen>
  );
}
