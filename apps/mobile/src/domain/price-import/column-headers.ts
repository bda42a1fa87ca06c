import { foldSearchText } from '../search-text';
import type { Cell } from './worksheet';

/**
 * `fallbackCode` is read where `code` is empty. `product` links a variant row to its product's row. `format` exists
 * only in this app's own exports.
 */
export type ColumnRole =
  | 'code'
  | 'fallbackCode'
  | 'name'
  | 'variant'
  | 'secondVariant'
  | 'thirdVariant'
  | 'price'
  | 'currency'
  | 'note'
  | 'product'
  | 'format';

/** Column indexes by role. */
export type ColumnMapping = Partial<Record<ColumnRole, number>>;

const REQUIRED_ROLES = ['code', 'name', 'price'] as const;
export const VARIANT_ROLES = ['variant', 'secondVariant', 'thirdVariant'] as const;

/** `alternatives` are separated by white space. `_` stands for the space that surrounds every word of a folded header. */
function createPattern(alternatives: string): RegExp {
  return new RegExp(foldSearchText(alternatives).trim().split(/\s+/).join('|').replaceAll('_', ' '));
}

const HEADER_PATTERNS = {
  barcode:
    createPattern(`bar_?[ck]od _(ean|upc|gtin|isbn|jan)(?![a-z]) barras? barres? strichcode streepjescode streckkod
    stregkode strekkode viivakoodi kreskowy čárový vonalkód cod_de_bare штрих баркод باركود ברקוד 条码 条形码 條碼 バーコード 바코드
    बारकोड บาร์โค้ด mã_vạch`),
  sku: createPattern(`_(sku|plu|ref|mpn)_ code_ _cod(igo|ice)?_ _kod[eu]?_ _referen šifra artikelnummer artikel_?nr _art_?n[ro]_
    (order|item|part|article|product)_?(number|no_|id_) код артикул κωδικ رمز كود 编码 货号 コード 品番 코드 कोड รหัส _mã_`),
  name: createPattern(`name_ _title_ _titel_ _nom(e|bre)?_ _naam navn_ namn_ _nimi _nama_ naziv nazwa název _név_ megnevezés
    denumire bezeichnung designation libellé _adı_ _tên_ назва наименование найменування όνομα اسم _שם_ 名称 名稱 品名 상품명 नाम ชื่อ`),
  description:
    createPattern(`_items?_ produ[ck]?t prodotto _arti[ck] descri beschreibung omschrijving _opis ürün товар описание
    περιγραφή منتج صنف 商品 상품 สินค้า`),
  price: createPattern(`price preis prix precio preço prezzo prijs pris_ hinta _c(ij)?ena_ _preț _ár_ fiyat harga _giá_
    _(mpc|pvp|vk|mrp|rrp|msrp|uvp|retail)_ цена ціна τιμή سعر מחיר قیمت 价 價 価格 単価 売価 가격 판매가 कीमत मूल्य ราคา`),
  retail:
    createPattern(`regular retail selling _sales_ verkauf _vk_ vente venta vend maloprodajna _mpc_ _pvp_ _ttc_ brutto gross
    _incl? satış jual _bán_ розн продаж بيع 售 売 판매`),
  cost: createPattern(`cost purchase _buy einkauf _ek_ achat compra custo acquisto inkoop nabavna zakup alış _beli_
    закуп опт شراء 进 原価 仕入 supplier vendor`),
  otherPrice: createPattern(`wholesale compare pseudo _old_ _was_ _sale_ special promo discount posebn najniž sidren
    bazna _per_ jedinicu grundpreis _net(to)?_ _ht_ _excl? group _date_`),
  otherEntity:
    createPattern(`categor kategor brand marka vendor supplier lieferant manufacturer option attribute variation _seo_
    image download _tax _hs_ currency country format posebn`),
  variant: createPattern(`^_(variation|variante?)(_name|_title)?_$ ^_option_?[1-3]?_value(_[1-3])?_$ additional_?text`),
  currency: createPattern(
    `currency währung waehrung devise moneda moeda valuta waluta _měna_ para_birimi валюта عملة 货币 币种 通貨 통화 मुद्रा`,
  ),
  note: createPattern(
    `^_(notes?|notas?|notiz|comments?|remarks?|remarques?|bemerkung|napomena|uwagi|примечание|ملاحظات|备注|備考)_$`,
  ),
  product: createPattern(`^_((url_)?handle|parent(_sku)?)_$`),
  format: createPattern(`^_symbology_$`),
};

export type HeaderKeyword = keyof typeof HEADER_PATTERNS;

const ESSENTIAL_KEYWORDS: HeaderKeyword[] = ['barcode', 'sku', 'name', 'description', 'price'];

export function findHeaderKeywords(header: string): Set<HeaderKeyword> {
  const words =
    foldSearchText(header.slice(0, 200).replace(/([a-z])([A-Z])/g, '$1 $2')).match(/[\p{L}\p{M}\d]+/gu) ?? [];
  const foldedHeader = ` ${words.join(' ')} `;
  return new Set(
    (Object.keys(HEADER_PATTERNS) as HeaderKeyword[]).filter((keyword) => HEADER_PATTERNS[keyword].test(foldedHeader)),
  );
}

/** Counts the cells that name a code, name or price column. */
export function countKnownHeaders(cells: readonly Cell[]): number {
  return cells.filter((cell) => {
    const keywords = findHeaderKeywords(String(cell));
    return ESSENTIAL_KEYWORDS.some((keyword) => keywords.has(keyword));
  }).length;
}

export function hasRequiredColumns(columns: ColumnMapping): boolean {
  return REQUIRED_ROLES.every((role) => columns[role] !== undefined);
}
