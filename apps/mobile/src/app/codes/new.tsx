export { GenerateScreen as default } from '../../features/barcodes/generator/generate-screen';
