export { PageOrderScreen as default } from '../../../features/documents/page-order-screen';
