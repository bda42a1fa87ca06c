import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import type { FileExport } from './use-file-export';

/** The footer of a screen that exports as text and as PDF. */
export function ExportButtons({ fileExport, hasText }: { fileExport: FileExport; hasText: boolean }): ReactNode {
  const { t } = useTranslation();
  const { exportFile, pendingFormat, completedFraction } = fileExport;
  return (
    <>
      {pendingFormat && <ProgressBar fraction={completedFraction} label={t('documentExport.exporting')} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('documentExport.exportText')}
          isDisabled={!hasText}
          isLoading={pendingFormat === 'text'}
          onPress={() => exportFile('text')}
        />
        <Button
          label={t('documentExport.exportPdf')}
          isLoading={pendingFormat === 'pdf'}
          onPress={() => exportFile('pdf')}
        />
      </ButtonRow>
    </>
  );
}
