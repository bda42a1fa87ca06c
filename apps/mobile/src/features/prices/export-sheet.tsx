import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readPriceList } from '../../database/price-list-repository';
import { useStorageMutation } from '../../database/storage-queries';
import { createFileName } from '../../domain/file-name';
import { createPriceListCsv, createPriceListXlsx } from '../../domain/price-import/export-price-list';
import { useDependencies } from '../../platform/app-dependencies';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';

const EXPORT_FORMATS = [
  {
    extension: 'xlsx',
    icon: FileSpreadsheet,
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    createContent: createPriceListXlsx,
  },
  { extension: 'csv', icon: FileText, mimeType: 'text/csv', createContent: createPriceListCsv },
] as const;

export function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { shareService } = useDependencies();
  const { mutate, isPending, variables } = useStorageMutation(
    [],
    async (storage, { extension, mimeType, createContent }: (typeof EXPORT_FORMATS)[number]) => {
      const content = await createContent(await readPriceList(storage));
      await shareService.shareFile({ fileName: createFileName(t('prices.title'), extension), mimeType, content });
    },
  );
  return (
    <Sheet title={t('prices.exportTitle')} onClose={onClose}>
      <AppText color="textSecondary">{t('prices.exportHint')}</AppText>
      {EXPORT_FORMATS.map((format) => (
        <Button
          key={format.extension}
          variant="secondary"
          icon={format.icon}
          label={t(`prices.exportFormats.${format.extension}`)}
          isLoading={isPending && variables === format}
          isDisabled={isPending && variables !== format}
          onPress={() => mutate(format, { onSuccess: onClose })}
        />
      ))}
    </Sheet>
  );
}
