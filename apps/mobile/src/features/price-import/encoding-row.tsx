import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { decodeSampleWords, TEXT_ENCODINGS, type TextEncoding } from '../../domain/price-import/text-encoding';
import { AppText } from '../../ui/app-text';
import { ChoiceSheet } from '../../ui/choice-sheet';
import { ListRow } from '../../ui/list-row';

interface EncodingRowProps {
  bytes: Uint8Array;
  value: TextEncoding;
  onChange: (encoding: TextEncoding) => void;
}

export function EncodingRow({ bytes, value, onChange }: EncodingRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        hasChevron
        icon={CaseSensitive}
        title={t('priceImport.encoding')}
        subtitle={t(`priceImport.encodings.${value}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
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
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
