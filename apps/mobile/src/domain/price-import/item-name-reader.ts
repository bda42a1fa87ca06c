import { normalizeItemName } from '../money/price-item';
import { VARIANT_ROLES, type ColumnMapping } from './column-headers';
import { unescapeText } from './spreadsheet-text';
import { getCellText, type Cell } from './worksheet';

/** What Shopify and Square write for a product that has no variants. */
const PLACEHOLDER_VARIANTS = new Set(['', 'Default Title', 'Regular']);

/**
 * Returns a function that must receive every row in order, and that returns the row's name with its variant values.
 * A variant row without a name inherits its product's. Any other row without a name yields an empty string.
 */
export function createItemNameReader(columns: ColumnMapping): (cells: Cell[]) => string {
  const variantColumns = VARIANT_ROLES.map((role) => columns[role]).filter((index) => index !== undefined);
  const namesByProduct = new Map<string, string>();
  let previousName = '';
  return (cells) => {
    const variants = variantColumns
      .map((index) => getCellText(cells, index))
      .filter((text) => !PLACEHOLDER_VARIANTS.has(text));
    const product = getCellText(cells, columns.product);
    let name = unescapeText(getCellText(cells, columns.name));
    if (name) {
      previousName = name;
      // A variant row repeats the handle of its product, or names the SKU of its parent.
      if (columns.product !== undefined)
        namesByProduct.set(product || getCellText(cells, columns.fallbackCode ?? columns.code), name);
    } else if (product) {
      name = namesByProduct.get(product) ?? '';
    } else if (variants.length > 0) {
      name = previousName;
    }
    return normalizeItemName(name && variants.length > 0 ? `${name} – ${variants.join(' / ')}` : name);
  };
}
