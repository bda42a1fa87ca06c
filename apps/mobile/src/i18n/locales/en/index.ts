import en from '../en.json';
import backup from './backup.json';
import barcodes from './barcodes.json';
import camera from './camera.json';
import capture from './capture.json';
import common from './common.json';
import documentExport from './document-export.json';
import documents from './documents.json';
import errors from './errors.json';
import history from './history.json';
import languages from './languages.json';
import pageEditor from './page-editor.json';
import priceImport from './price-import.json';
import prices from './prices.json';
import server from './server.json';
import settings from './settings.json';
import tabs from './tabs.json';
import translation from './translation.json';
import voice from './voice.json';

export const ENGLISH_CATALOG = {
  ...en,
  backup,
  barcodes,
  camera,
  capture,
  common,
  documentExport,
  documents,
  errors,
  history,
  languages,
  pageEditor,
  priceImport,
  prices,
  server,
  settings,
  tabs,
  translation,
  voice,
};
