import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { decodeSampleWords, TEXT_ENCODINGS, type TextEncoding } from '../../domain/price-import/text-encoding';
import { AppText } from '../../ui/app-text';
import { ChoiceSheet } from '../../ui/choice-sheet';

interface EncodingSheetProps {
  bytes: Uint8Array;
  value: TextEncoding;
  onChange: (encoding: TextEncoding) => void;
  onClose: () => void;
}

export function EncodingSheet({ bytes, value, onChange, onClose }: EncodingSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceSheet
      title={t('priceImport.encoding')}
      toolbar={<AppText color="textSecondary">{t('priceImport.encodingHint')}</AppText>}
      options={TEXT_ENCODINGS.map((encoding) => ({
        value: encoding,
        title: t(`priceImport.encodings.${encoding}`),
        subtitle: decodeSampleWords(bytes, encoding),
      }))}
      value={value}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
