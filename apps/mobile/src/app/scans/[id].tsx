export { ScanDetailScreen as default } from '../../features/barcodes/scan-detail-screen';
