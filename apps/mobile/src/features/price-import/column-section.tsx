import { truncateText } from '@translator-scanner/contracts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColumnMapping } from '../../domain/price-import/column-headers';
import { getSampleValues, type PriceTable } from '../../domain/price-import/price-table';
import { formatNumber } from '../../i18n/formatting';
import { RowGroup } from '../../ui/card';
import { ChoiceSheet } from '../../ui/choice-sheet';
import { ListRow } from '../../ui/list-row';

const EDITABLE_ROLES = [
  'code',
  'name',
  'price',
  'fallbackCode',
  'variant',
  'secondVariant',
  'thirdVariant',
  'currency',
  'note',
] as const;
const MAX_SAMPLE_LENGTH = 60;

interface ColumnSectionProps {
  table: PriceTable;
  columns: ColumnMapping;
  onChange: (columns: ColumnMapping) => void;
}

export function ColumnSection({ table, columns, onChange }: ColumnSectionProps): ReactNode {
  const { t } = useTranslation();
  const [editedRole, setEditedRole] = useState<(typeof EDITABLE_ROLES)[number]>();
  const visibleRoles = EDITABLE_ROLES.filter((role) => !role.endsWith('Variant') || role in columns);
  const getColumnTitle = (index: number | undefined): string =>
    index === undefined
      ? t('priceImport.noColumn')
      : table.headers[index] || t('priceImport.columnNumber', { number: formatNumber(index + 1) });
  return (
    <>
      <RowGroup title={t('priceImport.columns')}>
        {visibleRoles.map((role) => (
          <ListRow
            key={role}
            hasChevron
            title={t(`priceImport.roles.${role}`)}
            subtitle={getColumnTitle(columns[role])}
            onPress={() => setEditedRole(role)}
          />
        ))}
      </RowGroup>
      {editedRole && (
        <ChoiceSheet
          title={t(`priceImport.roles.${editedRole}`)}
          options={[undefined, ...table.headers.keys()].map((index) => ({
            value: index,
            title: getColumnTitle(index),
            subtitle: truncateText(
              [...new Set(getSampleValues(table, index))].slice(0, 3).join(' · '),
              MAX_SAMPLE_LENGTH,
            ),
          }))}
          value={columns[editedRole]}
          onChange={(index) => onChange({ ...columns, [editedRole]: index })}
          onClose={() => setEditedRole(undefined)}
        />
      )}
    </>
  );
}
