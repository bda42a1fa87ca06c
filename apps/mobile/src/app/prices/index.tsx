export { PriceListScreen as default } from '../../features/prices/price-list-screen';
