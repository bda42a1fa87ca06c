import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COUNTED_TABLES, type RecordCounts } from '../../database/backup/record-counts';
import type { BackupSummary } from '../../database/backup/restore-backup';
import { DEVICE_LOCALE, formatNumber } from '../../i18n/formatting';
import { AppText } from '../../ui/app-text';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/theme';

const COLUMNS = ['recordsColumn', 'phoneColumn', 'backupColumn'] as const;
const MAX_TABLE_FONT_SCALE = 1.3;

interface RestoreSheetProps {
  summary: BackupSummary;
  /** Undefined when the current records cannot be read. */
  currentCounts?: RecordCounts;
  onConfirm: () => void;
  onClose: () => void;
}

function CountTable({ summary, currentCounts }: Pick<RestoreSheetProps, 'summary' | 'currentCounts'>): ReactNode {
  const { t } = useTranslation();
  const renderCells = (texts: string[], role: 'columnheader' | 'cell'): ReactNode =>
    texts.map((text, index) => (
      <View key={COLUMNS[index]} role={role} style={index === 0 ? styles.nameCell : styles.countCell}>
        <AppText
          variant={role === 'cell' ? 'secondary' : 'caption'}
          color={role === 'cell' && COLUMNS[index] !== 'phoneColumn' ? 'text' : 'textSecondary'}
          isBold={COLUMNS[index] === 'backupColumn'}
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        >
          {text}
        </AppText>
      </View>
    ));
  return (
    <Card role="table" color="background">
      <View role="row" style={styles.row}>
        {renderCells(
          COLUMNS.map((column) => t(`backup.confirm.${column}`)),
          'columnheader',
        )}
      </View>
      {COUNTED_TABLES.map((table) => {
        const records = t(`backup.records.${table}`);
        const phoneCount = currentCounts ? formatNumber(currentCounts[table]) : '?';
        const backupCount = formatNumber(summary.counts[table]);
        const label = t('backup.confirm.rowLabel', { records, phoneCount, backupCount });
        return (
          <View key={table} accessible role="row" aria-label={label} style={styles.row}>
            {renderCells([records, phoneCount, backupCount], 'cell')}
          </View>
        );
      })}
    </Card>
  );
}

export function RestoreSheet({ summary, currentCounts, onConfirm, onClose }: RestoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const date = new Date(summary.createdAt).toLocaleString(DEVICE_LOCALE, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return (
    <Sheet
      title={t('backup.confirm.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button variant="danger" label={t('backup.confirm.replace')} onPress={onConfirm} />
        </ButtonRow>
      }
    >
      <AppText color="textSecondary">{t('backup.confirm.createdAt', { date })}</AppText>
      <Banner tone="warning" message={t('backup.confirm.message')} />
      <CountTable summary={summary} currentCounts={currentCounts} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  nameCell: { flex: 2 },
  countCell: { flex: 1, alignItems: 'flex-end' },
});
