import type { Generated } from 'kysely';

export interface PriceTables {
  priceItems: {
    id: Generated<string>;
    code: string;
    format: string;
    name: string;
    /** In minor units of `currency`. */
    price: number;
    currency: string;
    note: string | null;
    searchText: string;
    updatedAt: Generated<string>;
  };
}
