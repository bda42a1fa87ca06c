import { getLocales } from 'expo-localization';
import { z } from 'zod';
import type { Setting } from '../../database/use-setting';
import { isCurrencyCode } from '../../domain/money/currencies';

const currencySchema = z.string().refine(isCurrencyCode);

export const LAST_CURRENCY_SETTING: Setting<string> = {
  key: 'lastCurrency',
  schema: currencySchema,
  defaultValue: currencySchema.safeParse(getLocales()[0].currencyCode).data ?? 'USD',
};
