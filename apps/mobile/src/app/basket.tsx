export { BasketScreen as default } from '../features/barcodes/basket-screen';
