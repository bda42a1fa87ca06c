import { countCodePoints } from '@translator-scanner/contracts';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import { formatDecimalPrice, parsePrice } from '../../domain/money/price';
import { MAX_CODE_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, normalizeItemName } from '../../domain/money/price-item';
import { formatNumber } from '../../i18n/formatting';
import { DEVICE_DECIMAL_SEPARATOR } from './price-formatting';

export type PriceItemInput = Record<'name' | 'code' | 'price' | 'currency' | 'note', string>;
type PriceItemOutput = Omit<PriceItemInput, 'price'> & { price: number };

export function createPriceItemSchema(t: TFunction): z.ZodType<PriceItemOutput, PriceItemInput> {
  const limitLength = (limit: number): z.core.$ZodCheck<string> =>
    z.refine<string>(
      (text) => countCodePoints(text) <= limit,
      t('prices.errors.tooLong', { limit: formatNumber(limit) }),
    );
  return z
    .object({
      name: z
        .string()
        .overwrite(normalizeItemName)
        .min(1, t('common.nameRequired'))
        .check(limitLength(MAX_NAME_LENGTH)),
      code: z.string().trim().min(1, t('prices.errors.codeRequired')).check(limitLength(MAX_CODE_LENGTH)),
      price: z.string(),
      currency: z.string(),
      note: z.string().trim().check(limitLength(MAX_NOTE_LENGTH)),
    })
    .superRefine(({ price, currency }, context) => {
      const result = parsePrice(price, currency, DEVICE_DECIMAL_SEPARATOR);
      if (typeof result === 'number') return;
      const example = formatDecimalPrice({ price: 1250, currency }, DEVICE_DECIMAL_SEPARATOR);
      context.addIssue({
        code: 'custom',
        path: ['price'],
        message: t(`prices.errors.${result}`, { currency, example }),
      });
    })
    .transform((input) => ({
      ...input,
      price: Number(parsePrice(input.price, input.currency, DEVICE_DECIMAL_SEPARATOR)),
    }));
}
