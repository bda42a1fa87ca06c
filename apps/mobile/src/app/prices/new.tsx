export { NewPriceItemScreen as default } from '../../features/prices/price-item-screens';
