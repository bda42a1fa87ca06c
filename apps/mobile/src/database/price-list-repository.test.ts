import { beforeEach, expect, it } from 'vitest';
import { previewPriceImport } from '../../../../dev/testing/preview-price-import';
import { createTestStorage } from '../../../../dev/testing/test-storage';
import { readPriceList, upsertPriceItems } from './price-list-repository';

let storage;
beforeEach(async () => void (storage = await createTestStorage()));

async function importCsv(csv) {
  const { rows } = await previewPriceImport(csv, { storedItems: await readPriceList(storage) });
  await upsertPriceItems(
    storage,
    rows.map(({ item }) => item),
  );
  return rows.map(({ status }) => status);
}

it('updates by product code, and keeps identifiers, notes and items that the file lacks', async () => {
  const listIds = () => storage.database.selectFrom('priceItems').select('id').execute();
  await importCsv('Code,Name,Price,Note\n042100005264,Gum,1,Top shelf\nA,Ink,2,\nB,Pad,3,');
  const ids = await listIds();
  expect(await importCsv('Code,Name,Price\n04252614,Mint gum,1.10\nA,Ink,2\nC,Pen,4')).toEqual([
    'changed',
    'unchanged',
    'new',
  ]);
  expect(await readPriceList(storage)).toMatchObject([
    { code: '042100005264', name: 'Mint gum', price: 110, note: 'Top shelf' },
    { code: 'A' },
    { code: 'B' },
    { code: 'C' },
  ]);
  expect(await listIds()).toEqual(expect.arrayContaining(ids));
});

it('writes nothing when the last batch fails', async () => {
  await importCsv(`Code,Name,Price\n${Array.from({ length: 4500 }, (_value, index) => `A${index},Pen,1`).join('\n')}`);
  const items = await readPriceList(storage);
  expect(items).toHaveLength(4500);
  const changedItems = items.map((item) => ({ ...item, price: item === items.at(-1) ? -1 : 200 }));
  await expect(upsertPriceItems(storage, changedItems)).rejects.toThrow('CHECK constraint');
  expect(await readPriceList(storage)).toEqual(items);
});
