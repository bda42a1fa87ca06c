import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { upsertPriceItems } from '../../database/price-list-repository';
import { useStorageMutation } from '../../database/storage-queries';
import { useSetting } from '../../database/use-setting';
import type { PriceItemValues } from '../../domain/money/price-item';
import { hasRequiredColumns } from '../../domain/price-import/column-headers';
import { createImportPlan, proposeImportOptions, type ImportOptions } from '../../domain/price-import/import-plan';
import { summarizeImportPlan, type ImportSummary } from '../../domain/price-import/import-summary';
import type { PriceTable } from '../../domain/price-import/price-table';
import { formatNumber } from '../../i18n/formatting';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { navigateBack, Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { LAST_CURRENCY_SETTING } from '../prices/currency-setting';
import { ColumnSection } from './column-section';
import { ConflictBanner } from './conflict-banner';
import { CurrencyRow } from './currency-row';
import { SeparatorQuestion } from './separator-question';
import { SummarySection } from './summary-section';
import { TaskProgress } from './task-progress';
import { useImportTask, useProgressStore } from './use-import-task';

interface ImportPreviewProps {
  tableId: string;
  table: PriceTable;
  storedItems: PriceItemValues[];
  fileSection: ReactNode;
}

export function ImportPreview({ tableId, table, storedItems, fileSection }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const [lastCurrency, setLastCurrency] = useSetting(LAST_CURRENCY_SETTING);
  const [options, setOptions] = useState(() => proposeImportOptions(table, lastCurrency));
  const [selectedRowNumbers, setSelectedRowNumbers] = useState<ReadonlySet<number>>(new Set());
  const {
    data: plan,
    error,
    progressStore,
  } = useImportTask(['plan', tableId, options], async (taskOptions) =>
    hasRequiredColumns(options.columns) ? createImportPlan(table, options, storedItems, taskOptions) : null,
  );
  const summary = useMemo(() => plan && summarizeImportPlan(plan, selectedRowNumbers), [plan, selectedRowNumbers]);
  const writeProgressStore = useProgressStore();
  const importMutation = useStorageMutation(
    ['priceItems'],
    (storage, rows: ImportSummary) =>
      upsertPriceItems(
        storage,
        [...rows.new, ...rows.changed].map(({ item }) => item),
        writeProgressStore.setState,
      ),
    { hasInlineError: true },
  );
  const changeOptions = (changes: Partial<ImportOptions>): void => {
    if (changes.columns) setSelectedRowNumbers(new Set());
    setOptions({ ...options, ...changes });
  };

  const count = summary ? summary.new.length + summary.changed.length : 0;
  const countValues = { count, formattedCount: formatNumber(count) };
  const isSeparatorOpen = Boolean(plan?.ambiguousPrice && !options.decimalSeparator);
  const canImport = count > 0 && !isSeparatorOpen && summary?.unresolvedConflictCount === 0;
  const finishImport = (): void => {
    setLastCurrency(options.currency);
    showToast(t('priceImport.imported', countValues));
    navigateBack();
  };

  if (importMutation.isPending || importMutation.isSuccess) {
    return (
      <Screen title={t('priceImport.title')}>
        <TaskProgress label={t('priceImport.writing')} store={writeProgressStore} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('priceImport.title')}
      footer={
        <>
          {(error ?? importMutation.error) && <Banner tone="danger" message={t('priceImport.failed')} />}
          <Button
            label={canImport ? t('priceImport.confirm', countValues) : t('prices.import')}
            isDisabled={!canImport}
            onPress={() => summary && importMutation.mutate(summary, { onSuccess: finishImport })}
          />
        </>
      }
    >
      {fileSection}
      {plan === undefined && !error && <TaskProgress label={t('priceImport.checking')} store={progressStore} />}
      {plan === null && <Banner tone="warning" message={t('priceImport.columnsRequired')} />}
      {plan?.ambiguousPrice && (
        <SeparatorQuestion
          price={plan.ambiguousPrice}
          value={options.decimalSeparator}
          onChange={(decimalSeparator) => changeOptions({ decimalSeparator })}
        />
      )}
      {plan && plan.conflicts.length > 0 && !isSeparatorOpen && (
        <ConflictBanner
          conflicts={plan.conflicts}
          unresolvedCount={summary?.unresolvedConflictCount ?? 0}
          selectedRowNumbers={selectedRowNumbers}
          onChange={setSelectedRowNumbers}
        />
      )}
      {summary && !isSeparatorOpen && <SummarySection summary={summary} />}
      <CurrencyRow
        value={options.currency}
        hasCurrencyColumn={options.columns.currency !== undefined}
        onChange={(currency) => changeOptions({ currency })}
      />
      <ColumnSection table={table} columns={options.columns} onChange={(columns) => changeOptions({ columns })} />
    </Screen>
  );
}
