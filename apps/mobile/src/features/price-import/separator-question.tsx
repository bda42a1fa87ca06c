import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecimalSeparator } from '../../domain/money/amount';
import type { AmbiguousPrice } from '../../domain/price-import/price-column';
import { Banner } from '../../ui/banner';
import { ChipGroup } from '../../ui/chip-group';

interface SeparatorQuestionProps {
  price: AmbiguousPrice;
  value: DecimalSeparator | undefined;
  onChange: (separator: DecimalSeparator) => void;
}

export function SeparatorQuestion({ price, value, onChange }: SeparatorQuestionProps): ReactNode {
  const { t } = useTranslation();
  const hasComma = price.text.includes(',');
  const question = t(hasComma ? 'priceImport.ambiguousComma' : 'priceImport.ambiguousPoint', {
    row: price.rowNumber,
    value: price.text,
  });
  return (
    <Banner tone={value ? 'info' : 'warning'} message={question}>
      <ChipGroup<DecimalSeparator>
        label={question}
        options={[
          { value: hasComma ? '.' : ',', label: t('priceImport.thousands') },
          { value: hasComma ? ',' : '.', label: t('priceImport.decimals') },
        ]}
        value={value}
        onChange={onChange}
      />
    </Banner>
  );
}
