import { truncateText } from '@translator-scanner/contracts';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Share2 from 'lucide-react-native/icons/share-2';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findGeneratedCode, insertGeneratedCode } from '../../../database/generated-code-repository';
import { useStorageMutation, useStorageQuery } from '../../../database/storage-queries';
import { parseBarcodeContent } from '../../../domain/barcodes/barcode-content';
import {
  FORMAT_NAMES,
  GENERATED_FORMATS,
  type Barcode,
  type GeneratedFormat,
} from '../../../domain/barcodes/barcode-format';
import { MAX_NAME_LENGTH, normalizeItemName } from '../../../domain/money/price-item';
import { AppText } from '../../../ui/app-text';
import { Button, ButtonRow } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ChipGroup } from '../../../ui/chip-group';
import { DiscardGuard } from '../../../ui/discard-guard';
import { IconButton } from '../../../ui/icon-button';
import { Screen } from '../../../ui/screen';
import { TextField } from '../../../ui/text-field';
import { showToast } from '../../../ui/toast';
import { BarcodeImage } from './barcode-image';
import { renderBarcodePng } from './render-barcode-png';
import { useShareBarcode } from './use-share-barcode';

const PREVIEW_HEIGHT = 240;
const NUMERIC_FORMATS: GeneratedFormat[] = ['ean13', 'ean8', 'upca'];

function addDefaultLabel(barcode: Barcode): Barcode & { label: string } {
  return { ...barcode, label: truncateText(normalizeItemName(barcode.content), MAX_NAME_LENGTH) };
}

export function GenerateScreen(): ReactNode {
  const { t } = useTranslation();
  const [format, setFormat] = useState<GeneratedFormat>('code128');
  const [text, setText] = useState('');
  const { barcode, error } = useMemo(() => parseBarcodeContent(format, text), [format, text]);
  // Encoding a large QR code is slower than typing.
  const previewBarcode = useDeferredValue(barcode);
  const shareMutation = useShareBarcode();
  const saveMutation = useStorageMutation(['generatedCodes'], async (storage, code: Barcode) =>
    insertGeneratedCode(storage, addDefaultLabel(code), await renderBarcodePng(code)),
  );
  const savedId = saveMutation.data?.id ?? '';
  const { data: savedCode } = useStorageQuery(['generatedCodes'], ['generatedCode', savedId], (storage) =>
    findGeneratedCode(storage, savedId),
  );
  const isSaved = savedCode?.format === format && savedCode.content === barcode?.content;
  const isShared = shareMutation.isSuccess && shareMutation.variables.content === barcode?.content;

  return (
    <Screen
      title={t('barcodes.generate.title')}
      headerActions={
        <IconButton icon={LayoutGrid} label={t('barcodes.myCodes.title')} onPress={() => router.push('/codes')} />
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Share2}
            label={t('common.share')}
            isDisabled={!barcode}
            isLoading={shareMutation.isPending}
            onPress={() => barcode && shareMutation.mutate(addDefaultLabel(barcode))}
          />
          <Button
            icon={isSaved ? Check : undefined}
            label={t(isSaved ? 'common.saved' : 'common.save')}
            isDisabled={!barcode || isSaved}
            isLoading={saveMutation.isPending}
            onPress={() =>
              barcode && saveMutation.mutate(barcode, { onSuccess: () => showToast(t('barcodes.generate.saved')) })
            }
          />
        </ButtonRow>
      }
    >
      <ChipGroup
        label={t('barcodes.generate.format')}
        options={GENERATED_FORMATS.map((value) => ({ value, label: FORMAT_NAMES[value] }))}
        value={format}
        onChange={setFormat}
      />
      <TextField
        label={t('barcodes.generate.content')}
        hint={t(`barcodes.generate.hints.${format}`)}
        error={
          error && error.reason !== 'empty' ? t(`barcodes.generate.errors.${error.reason}`, { ...error }) : undefined
        }
        value={text}
        onChangeText={setText}
        multiline={format === 'qr'}
        inputMode={NUMERIC_FORMATS.includes(format) ? 'numeric' : 'text'}
        autoCapitalize={format === 'code39' ? 'characters' : 'none'}
        autoCorrect={false}
      />
      {previewBarcode ? (
        <BarcodeImage {...previewBarcode} height={PREVIEW_HEIGHT} />
      ) : (
        <Card color="surfaceMuted" style={styles.placeholder}>
          <AppText color="textSecondary" isCentered>
            {t('barcodes.generate.placeholder')}
          </AppText>
        </Card>
      )}
      <DiscardGuard hasUnsavedChanges={text.trim() !== '' && !isSaved && !isShared} />
    </Screen>
  );
}

const styles = StyleSheet.create({ placeholder: { minHeight: PREVIEW_HEIGHT, justifyContent: 'center' } });
