export { PriceImportScreen as default } from '../../features/price-import/price-import-screen';
