import { describe, expect, it } from 'vitest';
import { compressUpcA, expandUpcE } from './gtin';
import { DuplicateReadFilter, isInsideFrame, isWebUrl, normalizeCameraRead } from './scan';

describe('normalizeCameraRead', () => {
  it.each([
    [{ type: 'upc_a', data: '036000291452', raw: '036000291452' }, '036000291452', 'upca'],
    [{ type: 'ean13', data: '036000291452' }, '036000291452', 'upca'],
    [{ type: 'ean13', data: '0036000291452' }, '036000291452', 'upca'],
    [{ type: 'ean13', data: '4006381333931' }, '4006381333931', 'ean13'],
    [{ type: 'upc_e', data: '0042100005264' }, '04252614', 'upce'],
    [{ type: 'qr', data: 'Shop', raw: 'WIFI:S:Shop;;' }, 'WIFI:S:Shop;;', 'qr'],
  ])('normalizes %j', (read, code, format) => expect(normalizeCameraRead(read)).toEqual({ code, format }));

  it.each([
    { type: 'qr', data: null },
    { type: 'qr', data: ' ' },
    { type: 'aztec', data: 'A' },
  ])('ignores %j', (read) => expect(normalizeCameraRead(read)).toBeUndefined());
});

it.each([
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('converts between UPC-E %s and UPC-A %s', (upcE, upcA) => {
  expect(expandUpcE(upcE)).toBe(upcA);
  expect(compressUpcA(upcA)).toBe(upcE);
});

describe('DuplicateReadFilter', () => {
  it('counts 2 s from the last detection of each code', () => {
    const filter = new DuplicateReadFilter();
    const reads = [
      ['A', 0],
      ['B', 100],
      ['A', 1999],
      ['A', 3998],
      ['B', 3999],
      ['A', 5998],
    ];
    expect(reads.map(([code, timeMs]) => filter.acceptRead(code, timeMs))).toEqual([
      true,
      true,
      false,
      false,
      true,
      true,
    ]);
  });

  it('keeps a window open during a pause, and accepts another code after it', () => {
    const filter = new DuplicateReadFilter();
    const reads = [
      ['A', 0],
      ['A', 1500, true],
      ['B', 2900, true],
      ['A', 3000],
      ['B', 3000],
    ];
    expect(reads.map((read) => filter.acceptRead(...read))).toEqual([true, false, false, false, true]);
  });
});

it.each([
  [
    [
      { x: 20, y: 250 },
      { x: 380, y: 260 },
    ],
    true,
  ],
  [
    [
      { x: 100, y: 20 },
      { x: 200, y: 80 },
    ],
    false,
  ],
  [
    [
      { x: -90, y: 250 },
      { x: -10, y: 260 },
    ],
    false,
  ],
  [[{ x: 0, y: 0 }], true],
  [[], true],
  [undefined, true],
])('isInsideFrame(%j) is %s', (cornerPoints, expected) => {
  expect(isInsideFrame(cornerPoints, { x: 40, y: 200, width: 300, height: 200 })).toBe(expected);
});

it('treats only http and https addresses as links', () => {
  const links = ['https://example.com/a?b', 'HTTP://EXAMPLE.COM'];
  const otherCodes = ['javascript:alert(1)', 'tel:123', 'file:///a', 'see https://example.com', 'https://'];
  expect([...links, ...otherCodes].filter(isWebUrl)).toEqual(links);
});
