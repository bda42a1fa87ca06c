import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { CurrencyPicker } from '../prices/currency-picker';

interface CurrencyRowProps {
  value: string;
  hasCurrencyColumn: boolean;
  onChange: (currency: string) => void;
}

export function CurrencyRow({ value, hasCurrencyColumn, onChange }: CurrencyRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          hasChevron
          icon={Coins}
          title={t('prices.currency')}
          subtitle={hasCurrencyColumn ? t('priceImport.currencyHint') : undefined}
          value={value}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && <CurrencyPicker value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
