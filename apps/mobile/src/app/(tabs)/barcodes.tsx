export { ScanScreen as default } from '../../features/barcodes/scan-screen';
