export { CodeDetailScreen as default } from '../../features/barcodes/generator/code-detail-screen';
