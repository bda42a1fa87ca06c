export { DocumentDetailScreen as default } from '../../../features/documents/document-detail-screen';
