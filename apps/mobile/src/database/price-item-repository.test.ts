import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestStorage } from '../../../../dev/testing/test-storage';
import { identifyProductCode } from '../domain/barcodes/product-code';
import { normalizeCameraRead } from '../domain/barcodes/scan';
import { addToBasket, changeBasketQuantity, listBasketLines } from './basket-repository';
import {
  allocateInStoreCode,
  deletePriceItem,
  DuplicateCodeError,
  findPriceItemByCode,
  savePriceItem,
  searchPriceItems,
} from './price-item-repository';
import { insertScanEvent } from './scan-event-repository';

let storage;
beforeEach(async () => void (storage = await createTestStorage()));
afterEach(() => vi.restoreAllMocks());

const saveItem = (code, values) =>
  savePriceItem(storage, {
    ...identifyProductCode(code),
    name: 'Pen',
    price: 120,
    currency: 'EUR',
    note: null,
    ...values,
  });

function findByRead(type, data) {
  const { code, format } = normalizeCameraRead({ type, data });
  return findPriceItemByCode(storage, identifyProductCode(code, format));
}

describe('product identity', () => {
  it.each([
    ['036000291452', 'upc_a', '036000291452'],
    ['036000291452', 'ean13', '036000291452'],
    ['036000291452', 'ean13', '0036000291452'],
    ['0036000291452', 'upc_a', '036000291452'],
    ['36000291452', 'upc_a', '036000291452'],
    ['36000291452', 'code128', '36000291452'],
    ['042100005264', 'upc_e', '04252614'],
    ['04252614', 'upc_e', '0042100005264'],
    ['04252614', 'upc_a', '042100005264'],
    ['04252614', 'code128', '04252614'],
    ['01234565', 'upc_e', '01234565'],
    ['01234565', 'ean8', '01234565'],
    ['4006381333931', 'qr', 'https://example.com/01/04006381333931/10/A1'],
    ['4006381333931', 'code128', ']C1010400638133393110A1'],
    ['978-3-16-148410-0', 'ean13', '9783161484100'],
  ])('the item %s is found by a %s read of %s', async (code, type, data) => {
    const item = await saveItem(code);
    expect(await findByRead(type, data)).toEqual(item);
  });

  it.each([
    ['0012', 'code128', '12'],
    ['4006381333931', 'code128', '400638133393'],
    ['012345000065', 'ean8', '01234565'],
    ['00000001234565', 'upc_e', '01234565'],
    ['4006381333931', 'qr', 'https://example.com/?next=/01/04006381333931'],
  ])('the item %s is not found by a %s read of %s', async (code, type, data) => {
    await saveItem(code);
    expect(await findByRead(type, data)).toBeNull();
  });

  it.each([
    ['A1', 'A1'],
    ['036000291452', '0036000291452'],
    ['042100005264', '04252614'],
    ['012345000065', '01234565'],
  ])('%s and %s cannot both be saved', async (code, otherCode) => {
    const { id } = await saveItem(code);
    await expect(saveItem(otherCode)).rejects.toThrow(DuplicateCodeError);
    expect(await saveItem(otherCode, { id, price: 130 })).toMatchObject({ id, code: otherCode, price: 130 });
  });
});

it('searches without case, accents or wildcards, and by any form of a code', async () => {
  for (const [code, name] of [
    ['A', 'Crème brûlée'],
    ['B', 'Cocoa 50%'],
    ['042100005264', 'Cocoa 500 g'],
  ])
    await saveItem(code, { name });
  const searchNames = async (query) =>
    (await searchPriceItems(storage, query, { offset: 0, limit: 10 })).map(({ name }) => name);
  expect(await searchNames('')).toEqual(['Cocoa 50%', 'Cocoa 500 g', 'Crème brûlée']);
  expect(await searchNames('creme')).toEqual(['Crème brûlée']);
  expect(await searchNames('50%')).toEqual(['Cocoa 50%']);
  expect(await searchNames('04252614')).toEqual(['Cocoa 500 g']);
});

it('allocates an in-store EAN-13 that is not in use', async () => {
  await saveItem('2000000000008');
  vi.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValue(0.5);
  expect(await allocateInStoreCode(storage)).toBe('2050000000003');
});

it('links earlier scans to a new item, and keeps them when it is deleted', async () => {
  const listLinks = () => storage.database.selectFrom('scanEvents').select('priceItemId').execute();
  await insertScanEvent(storage, { code: 'A', format: 'code39' }, null);
  const { id } = await saveItem('A');
  expect(await listLinks()).toEqual([{ priceItemId: id }]);
  await deletePriceItem(storage, id);
  expect(await listLinks()).toEqual([{ priceItemId: null }]);
});

it('counts basket quantities at the current price, and removes a line at 0', async () => {
  const { id } = await saveItem('A');
  await addToBasket(storage, id);
  await addToBasket(storage, id);
  await saveItem('A', { id, price: 150 });
  expect(await listBasketLines(storage)).toMatchObject([{ quantity: 2, price: 150 }]);
  await changeBasketQuantity(storage, { priceItemId: id, difference: -1 });
  expect(await listBasketLines(storage)).toMatchObject([{ quantity: 1 }]);
  await changeBasketQuantity(storage, { priceItemId: id, difference: -1 });
  expect(await listBasketLines(storage)).toEqual([]);
});
