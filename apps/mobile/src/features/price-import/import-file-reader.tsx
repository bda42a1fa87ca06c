import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readPriceList } from '../../database/price-list-repository';
import { useStorage } from '../../database/storage-queries';
import { ImportFileError } from '../../domain/price-import/import-file-error';
import { selectDefaultTable } from '../../domain/price-import/propose-columns';
import { readPriceTables } from '../../domain/price-import/read-price-tables';
import type { TextEncoding } from '../../domain/price-import/text-encoding';
import { formatNumber } from '../../i18n/formatting';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ChipGroup } from '../../ui/chip-group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { EncodingSheet } from './encoding-sheet';
import { getImportErrorMessage } from './import-error-message';
import { ImportPreview } from './import-preview';
import type { ImportFile } from './pick-import-file';
import { TaskProgress } from './task-progress';
import { useImportTask } from './use-import-task';

/** Reads `file`, and shows the progress, the failure or the preview. */
export function ImportFileReader({ file, onPickFile }: { file: ImportFile; onPickFile: () => void }): ReactNode {
  const { t } = useTranslation();
  const storage = useStorage();
  const [encoding, setEncoding] = useState<TextEncoding>('utf-8');
  const [isEncodingSheetOpen, setIsEncodingSheetOpen] = useState(false);
  const [tableName, setTableName] = useState<string>();
  const { data, error, progressStore } = useImportTask(['tables', file.id, encoding], async (options) => {
    const storedItems = await readPriceList(storage);
    const tables = await readPriceTables(file.bytes, encoding, options);
    return { storedItems, tables, defaultTable: selectDefaultTable(tables) };
  });
  const table = data?.tables.find(({ name }) => name === tableName) ?? data?.defaultTable;
  const isEncodingInvalid = error instanceof ImportFileError && error.reason === 'invalidEncoding';
  const openEncodingSheet = (): void => setIsEncodingSheetOpen(true);

  const fileSection = (
    <>
      <RowGroup>
        <ListRow
          hasChevron
          icon={FileSpreadsheet}
          title={file.name}
          subtitle={
            table &&
            t('priceImport.rowCount', { count: table.rows.length, formattedCount: formatNumber(table.rows.length) })
          }
          onPress={onPickFile}
        />
        {(encoding !== 'utf-8' || isEncodingInvalid) && (
          <ListRow
            hasChevron
            icon={CaseSensitive}
            title={t('priceImport.encoding')}
            subtitle={t(`priceImport.encodings.${encoding}`)}
            onPress={openEncodingSheet}
          />
        )}
      </RowGroup>
      {isEncodingSheetOpen && (
        <EncodingSheet
          bytes={file.bytes}
          value={encoding}
          onChange={setEncoding}
          onClose={() => setIsEncodingSheetOpen(false)}
        />
      )}
      {data && data.tables.length > 1 && (
        <Banner message={t('priceImport.severalSheets')}>
          <ChipGroup
            label={t('priceImport.sheet')}
            options={data.tables.map(({ name }) => ({ value: name, label: name }))}
            value={table?.name}
            onChange={setTableName}
          />
        </Banner>
      )}
    </>
  );

  if (data && table) {
    const tableId = `${file.id} ${encoding} ${table.name}`;
    return (
      <ImportPreview
        key={tableId}
        tableId={tableId}
        table={table}
        storedItems={data.storedItems}
        fileSection={fileSection}
      />
    );
  }
  return (
    <Screen
      title={t('priceImport.title')}
      footer={
        error && (
          <>
            {isEncodingInvalid && <Button label={t('priceImport.chooseEncoding')} onPress={openEncodingSheet} />}
            <Button variant="secondary" label={t('priceImport.chooseOtherFile')} onPress={onPickFile} />
          </>
        )
      }
    >
      {error && <Banner tone="danger" message={getImportErrorMessage(error)} />}
      {fileSection}
      {!error && <TaskProgress label={t('priceImport.reading')} store={progressStore} />}
    </Screen>
  );
}
