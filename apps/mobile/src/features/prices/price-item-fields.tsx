import Barcode from 'lucide-react-native/icons/barcode';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { allocateInStoreCode } from '../../database/price-item-repository';
import { useStorageMutation } from '../../database/storage-queries';
import { isValidGtin } from '../../domain/barcodes/gtin';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/text-field';
import { CurrencyPicker } from './currency-picker';
import type { PriceItemInput } from './price-item-schema';

export function PriceItemFields<Output>({ form }: { form: UseFormReturn<PriceItemInput, unknown, Output> }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [code, currency] = useWatch({ control, name: ['code', 'currency'] });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const allocateMutation = useStorageMutation([], allocateInStoreCode);

  const setField = (name: keyof PriceItemInput, value: string): void => {
    form.setValue(name, value, { shouldDirty: true });
    if (form.formState.isSubmitted) void form.trigger();
  };
  const renderField = (name: keyof PriceItemInput, props: ComponentProps<typeof TextField>): ReactNode => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField {...props} value={field.value} onChangeText={field.onChange} error={fieldState.error?.message} />
      )}
    />
  );
  // Such a number is allowed, because it can be a SKU.
  const hasWrongCheckDigit = /^\d{12,13}$/.test(code) && !isValidGtin(code);

  return (
    <>
      {renderField('code', {
        label: t('prices.code'),
        hint: hasWrongCheckDigit ? t('prices.checkDigitHint') : undefined,
        autoCapitalize: 'none',
        autoCorrect: false,
      })}
      {code === '' && (
        <Button
          variant="secondary"
          icon={Barcode}
          label={t('prices.allocateCode')}
          onPress={() => allocateMutation.mutate(undefined, { onSuccess: (value) => setField('code', value) })}
        />
      )}
      {renderField('name', { label: t('common.name') })}
      {renderField('price', {
        label: t('prices.price'),
        inputMode: 'decimal',
        accessory: <Button variant="plain" icon={ChevronDown} label={currency} onPress={() => setIsPickerOpen(true)} />,
      })}
      {renderField('note', { label: t('prices.note'), multiline: true })}
      {isPickerOpen && (
        <CurrencyPicker
          value={currency}
          onChange={(value) => setField('currency', value)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
