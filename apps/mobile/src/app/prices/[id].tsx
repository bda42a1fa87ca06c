export { EditPriceItemScreen as default } from '../../features/prices/price-item-screens';
