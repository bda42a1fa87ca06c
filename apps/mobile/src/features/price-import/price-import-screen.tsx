import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../platform/app-dependencies';
import { Banner } from '../../ui/banner';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { getImportErrorMessage, IMPORT_LIMITS } from './import-error-message';
import { ImportFileReader } from './import-file-reader';
import { pickImportFile, type ImportFile } from './pick-import-file';

export function PriceImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { fileStore } = useDependencies();
  const [file, setFile] = useState<ImportFile>();
  const { mutate: pickFile, error } = useMutation({
    mutationFn: () => pickImportFile(fileStore),
    onSuccess: (pickedFile) => pickedFile && setFile(pickedFile),
    meta: { hasInlineError: true },
  });
  if (file && !error) return <ImportFileReader key={file.id} file={file} onPickFile={pickFile} />;
  return (
    <Screen
      title={t('priceImport.title')}
      isScrollable={false}
      toolbar={error && <Banner tone="danger" message={getImportErrorMessage(error)} />}
    >
      <StateView
        icon={FileSpreadsheet}
        title={t('priceImport.introTitle')}
        message={t('priceImport.intro', IMPORT_LIMITS)}
        action={{ label: t('priceImport.chooseFile'), onPress: pickFile }}
      />
    </Screen>
  );
}
