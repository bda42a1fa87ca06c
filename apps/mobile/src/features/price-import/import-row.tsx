import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlannedRow } from '../../domain/price-import/import-plan';
import type { RejectedRow } from '../../domain/price-import/parse-rows';
import { isolateText } from '../../i18n/isolate-text';
import { AppText } from '../../ui/app-text';
import { ListRow } from '../../ui/list-row';
import { formatPrice } from '../prices/price-formatting';

export function ImportRow({ row }: { row: PlannedRow | RejectedRow }): ReactNode {
  const { t } = useTranslation();
  const rowLabel = t('priceImport.row', { row: row.rowNumber });
  if ('reason' in row) {
    return (
      <ListRow
        title={row.name ? `${rowLabel} · ${row.name}` : rowLabel}
        subtitle={t(`priceImport.reasons.${row.reason}`, { value: row.value })}
      />
    );
  }
  const { item, storedItem, status, adjustments } = row;
  const remarks: string[] = adjustments.map((adjustment) => t(`priceImport.adjustments.${adjustment}`));
  if (storedItem && status === 'changed') {
    remarks.push(t('priceImport.previous', { name: storedItem.name, price: formatPrice(storedItem) }));
    if (storedItem.note && storedItem.note !== item.note)
      remarks.push(t('priceImport.previousNote', { note: storedItem.note }));
  }
  return (
    <ListRow title={item.name} subtitle={`${rowLabel} · ${isolateText(item.code)}`} value={formatPrice(item)}>
      {remarks.map((remark) => (
        <AppText key={remark} variant="caption" color="warning">
          {remark}
        </AppText>
      ))}
    </ListRow>
  );
}
