import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import type { PlannedRow } from '../../domain/price-import/import-plan';
import { formatNumber } from '../../i18n/formatting';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { SectionTitle } from '../../ui/card';
import { ChoiceRow } from '../../ui/choice-row';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/theme';
import { formatPrice } from '../prices/price-formatting';

interface ConflictProps {
  conflicts: PlannedRow[][];
  selectedRowNumbers: ReadonlySet<number>;
  onChange: (selectedRowNumbers: ReadonlySet<number>) => void;
}

function ConflictSheet({
  conflicts,
  selectedRowNumbers,
  onChange,
  onClose,
}: ConflictProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const selectRow = (rows: readonly PlannedRow[], selectedRow: PlannedRow): void => {
    const rowNumbers = new Set(selectedRowNumbers);
    for (const { rowNumber } of rows) rowNumbers.delete(rowNumber);
    onChange(rowNumbers.add(selectedRow.rowNumber));
  };
  const selectInEveryConflict = (rowIndex: number): void =>
    onChange(new Set(conflicts.map((rows) => rows.at(rowIndex)!.rowNumber)));
  return (
    <Sheet
      isFullHeight
      title={t('priceImport.conflictsTitle')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <SectionList
        sections={conflicts.map((rows) => ({ data: rows }))}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <View style={styles.toolbar}>
            <ButtonRow>
              <Button variant="secondary" label={t('priceImport.keepFirst')} onPress={() => selectInEveryConflict(0)} />
              <Button variant="secondary" label={t('priceImport.keepLast')} onPress={() => selectInEveryConflict(-1)} />
            </ButtonRow>
          </View>
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionTitle>{section.data[0]!.item.code}</SectionTitle>
          </View>
        )}
        renderItem={({ item: row, section }) => (
          <ChoiceRow
            role="radio"
            title={row.item.name}
            subtitle={t('priceImport.row', { row: row.rowNumber })}
            value={formatPrice(row.item)}
            isChecked={selectedRowNumbers.has(row.rowNumber)}
            onPress={() => selectRow(section.data, row)}
          />
        )}
      />
    </Sheet>
  );
}

export function ConflictBanner({ unresolvedCount, ...props }: ConflictProps & { unresolvedCount: number }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Banner
        tone={unresolvedCount > 0 ? 'warning' : 'info'}
        message={
          unresolvedCount > 0
            ? t('priceImport.conflicts', { count: unresolvedCount, formattedCount: formatNumber(unresolvedCount) })
            : t('priceImport.conflictsResolved')
        }
        actions={[{ label: t('priceImport.conflictsTitle'), onPress: () => setIsOpen(true) }]}
      />
      {isOpen && <ConflictSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg },
  sectionHeader: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
});
