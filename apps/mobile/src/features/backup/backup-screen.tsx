import { usePreventRemove } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Tag from 'lucide-react-native/icons/tag';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { COUNTED_TABLES, countRecords } from '../../database/backup/record-counts';
import { useStorageQuery } from '../../database/storage-queries';
import { formatNumber } from '../../i18n/formatting';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { BackupProgress } from './backup-progress';
import { OutcomeBanner } from './outcome-banner';
import { RestoreSheet } from './restore-sheet';
import { useBackupTask } from './use-backup-task';

const TABLE_ICONS = {
  translations: Languages,
  conversations: Mic,
  documents: FileText,
  priceItems: Tag,
  generatedCodes: QrCode,
  scanEvents: ScanBarcode,
};

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: counts } = useStorageQuery(COUNTED_TABLES, ['recordCounts'], countRecords);
  const { state, startBackup, startRestore, cancelTask } = useBackupTask();
  usePreventRemove(state.status === 'running', () => showToast(t('backup.busy')));

  const outcome = state.status === 'idle' ? state.outcome : undefined;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    if (outcome) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [outcome]);

  const footer =
    state.status === 'running' ? (
      <BackupProgress state={state} onCancel={cancelTask} />
    ) : (
      <>
        <Button icon={Archive} label={t('backup.create')} onPress={startBackup} />
        <Button variant="secondary" icon={ArchiveRestore} label={t('backup.restore')} onPress={startRestore} />
      </>
    );
  return (
    <Screen title={t('backup.title')} footer={footer} scrollViewRef={scrollViewRef}>
      {outcome ? (
        <OutcomeBanner outcome={outcome} />
      ) : (
        <AppText color="textSecondary" style={styles.paragraph}>
          {t('backup.intro')}
        </AppText>
      )}
      <RowGroup title={t('backup.contentsSection')}>
        {COUNTED_TABLES.map((table) => (
          <ListRow
            key={table}
            icon={TABLE_ICONS[table]}
            title={t(`backup.records.${table}`)}
            value={counts && formatNumber(counts[table])}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textSecondary" style={styles.paragraph}>
        {t('backup.contentsNote')}
      </AppText>
      {state.status === 'confirming' && (
        <RestoreSheet
          summary={state.summary}
          currentCounts={counts}
          onConfirm={state.confirmRestore}
          onClose={cancelTask}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ paragraph: { marginHorizontal: SPACING.xs } });
