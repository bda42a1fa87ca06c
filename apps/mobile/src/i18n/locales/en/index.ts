import en from '../en.json';
import barcodes from './barcodes.json';
import documentExport from './document-export.json';
import documents from './documents.json';
import pageEditor from './page-editor.json';
import priceImport from './price-import.json';
import prices from './prices.json';

export const ENGLISH_CATALOG = {
  ...en,
  barcodes,
  documentExport,
  documents,
  pageEditor,
  priceImport,
  prices,
};
