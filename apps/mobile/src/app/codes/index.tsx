export { MyCodesScreen as default } from '../../features/barcodes/generator/my-codes-screen';
