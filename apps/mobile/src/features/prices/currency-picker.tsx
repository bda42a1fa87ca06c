import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CURRENCIES, findCurrencies, type Currency } from '../../domain/money/currencies';
import { foldSearchText } from '../../domain/search-text';
import { findDisplayName } from '../../i18n/display-names';
import { ChoiceSheet } from '../../ui/choice-sheet';
import { SearchField } from '../../ui/search-field';
import { NoMatchesView } from '../../ui/state-view';
import { LAST_CURRENCY_SETTING } from './currency-setting';

const PINNED_CURRENCIES = [LAST_CURRENCY_SETTING.defaultValue, 'EUR', 'GBP', 'USD'];

function getCurrencyName({ code, name }: Currency): string {
  return findDisplayName('currency', code) ?? name;
}

interface CurrencyPickerProps {
  value: string;
  onChange: (currency: string) => void;
  onClose: () => void;
}

export function CurrencyPicker(props: CurrencyPickerProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const pinnedCodes = query ? findCurrencies(query) : [props.value, ...PINNED_CURRENCIES];
  const currencies = new Set([
    ...CURRENCIES.filter(({ code }) => pinnedCodes.includes(code)),
    ...CURRENCIES.filter((currency) =>
      foldSearchText(`${currency.code} ${currency.name} ${getCurrencyName(currency)}`).includes(foldSearchText(query)),
    ),
  ]);
  return (
    <ChoiceSheet
      {...props}
      title={t('prices.currency')}
      options={[...currencies].map((currency) => ({
        value: currency.code,
        title: currency.code,
        subtitle: getCurrencyName(currency),
      }))}
      toolbar={<SearchField label={t('prices.searchCurrencies')} value={searchText} onChangeText={setSearchText} />}
      emptyView={<NoMatchesView onClear={() => setSearchText('')} />}
    />
  );
}
