import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { PlannedRow } from '../../domain/price-import/import-plan';
import type { ImportSummary } from '../../domain/price-import/import-summary';
import type { RejectedRow } from '../../domain/price-import/parse-rows';
import { formatNumber } from '../../i18n/formatting';
import { AppText } from '../../ui/app-text';
import { Banner } from '../../ui/banner';
import { Card, Divider, RowGroup } from '../../ui/card';
import { Chevron } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ImportRow } from './import-row';

const OUTCOMES = ['new', 'changed', 'unchanged', 'rejected'] as const;
const OUTCOME_COLORS = { new: 'success', changed: 'accent', unchanged: 'text', rejected: 'danger' } as const;
const SAMPLE_ROW_COUNT = 2;

/** The row count of each outcome, which opens the list of those rows, and the first rows as they will be stored. */
export function SummarySection({ summary }: { summary: ImportSummary }): ReactNode {
  const { t } = useTranslation();
  const [openList, setOpenList] = useState<(typeof OUTCOMES)[number] | 'adjusted'>();
  const sampleRows = [summary.changed, summary.new, summary.unchanged]
    .flatMap((rows) => rows.slice(0, SAMPLE_ROW_COUNT))
    .slice(0, SAMPLE_ROW_COUNT);
  const adjustedCount = summary.adjusted.length;
  return (
    <>
      <View style={styles.grid}>
        {OUTCOMES.map((outcome) => {
          const rowCount = summary[outcome].length;
          return (
            <Touchable key={outcome} disabled={rowCount === 0} onPress={() => setOpenList(outcome)} style={styles.cell}>
              <Card style={styles.tile}>
                <View style={styles.countRow}>
                  <AppText
                    variant="heading"
                    color={rowCount === 0 ? 'textSecondary' : OUTCOME_COLORS[outcome]}
                    maxFontSizeMultiplier={1.3}
                  >
                    {formatNumber(rowCount)}
                  </AppText>
                  {rowCount > 0 && <Chevron />}
                </View>
                <AppText variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.3}>
                  {t(`priceImport.outcomes.${outcome}`)}
                </AppText>
              </Card>
            </Touchable>
          );
        })}
      </View>
      {adjustedCount > 0 && (
        <Banner
          tone="warning"
          message={t('priceImport.adjusted', { count: adjustedCount, formattedCount: formatNumber(adjustedCount) })}
          actions={[{ label: t('priceImport.showRows'), onPress: () => setOpenList('adjusted') }]}
        />
      )}
      {sampleRows.length > 0 && (
        <RowGroup>
          {sampleRows.map((row) => (
            <ImportRow key={row.rowNumber} row={row} />
          ))}
        </RowGroup>
      )}
      {openList && (
        <Sheet isFullHeight title={t(`priceImport.outcomes.${openList}`)} onClose={() => setOpenList(undefined)}>
          <FlatList<PlannedRow | RejectedRow>
            tabIndex={0}
            data={summary[openList]}
            keyExtractor={({ rowNumber }) => String(rowNumber)}
            renderItem={({ item }) => <ImportRow row={item} />}
            ItemSeparatorComponent={Divider}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
  tile: { paddingVertical: SPACING.md, paddingEnd: SPACING.md, gap: 2 },
  countRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
