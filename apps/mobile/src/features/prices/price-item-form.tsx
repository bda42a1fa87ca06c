import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  deletePriceItem,
  DuplicateCodeError,
  savePriceItem,
  type PriceItem,
} from '../../database/price-item-repository';
import { useStorageMutation } from '../../database/storage-queries';
import { useSetting } from '../../database/use-setting';
import { identifyProductCode, type ProductCode } from '../../domain/barcodes/product-code';
import { formatDecimalPrice } from '../../domain/money/price';
import { getErrorMessage } from '../../i18n/error-message';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { DiscardGuard } from '../../ui/discard-guard';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { LAST_CURRENCY_SETTING } from './currency-setting';
import { DEVICE_DECIMAL_SEPARATOR } from './price-formatting';
import { PriceItemFields } from './price-item-fields';
import { createPriceItemSchema } from './price-item-schema';

export function PriceItemForm({
  item,
  initialCode = item,
}: {
  item?: PriceItem;
  initialCode?: ProductCode;
}): ReactNode {
  const { t } = useTranslation();
  const [lastCurrency, setLastCurrency] = useSetting(LAST_CURRENCY_SETTING);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const saveMutation = useStorageMutation(['priceItems', 'scanEvents'], savePriceItem, { hasInlineError: true });
  const deleteMutation = useStorageMutation(['priceItems', 'scanEvents'], deletePriceItem);
  const form = useForm({
    resolver: zodResolver(createPriceItemSchema(t)),
    defaultValues: {
      name: item?.name ?? '',
      code: initialCode?.code ?? '',
      price: item ? formatDecimalPrice(item, DEVICE_DECIMAL_SEPARATOR) : '',
      currency: item?.currency ?? lastCurrency,
      note: item?.note ?? '',
    },
  });

  const submitForm = form.handleSubmit((values) => {
    // An unchanged code keeps the format that the scanner reported.
    const { code, format, codeKey, alternateCodeKey } =
      values.code === initialCode?.code ? initialCode : identifyProductCode(values.code);
    saveMutation.mutate(
      { ...values, id: item?.id, code, format, codeKey, alternateCodeKey, note: values.note || null },
      {
        onSuccess() {
          setLastCurrency(values.currency);
          showToast(t('common.saved'));
        },
        onError(error) {
          if (error instanceof DuplicateCodeError) form.setError('code', { message: t('prices.errors.duplicateCode') });
          else showToast(getErrorMessage(error));
        },
      },
    );
  });

  return (
    <Screen
      title={t(item ? 'prices.editItem' : 'prices.newItem')}
      headerActions={
        item && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('prices.deleteItem')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          isLoading={saveMutation.isPending || saveMutation.isSuccess}
          onPress={() => void submitForm()}
        />
      }
    >
      <PriceItemFields form={form} />
      <DiscardGuard
        hasUnsavedChanges={form.formState.isDirty}
        shouldClose={saveMutation.isSuccess || deleteMutation.isSuccess}
      />
      {item && isConfirmingDeletion && (
        <ConfirmDialog
          title={t('prices.deleteItemTitle', { name: item.name })}
          message={t('prices.deleteItemMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteMutation.mutate(item.id)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
