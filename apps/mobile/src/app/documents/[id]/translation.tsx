export { DocumentTranslationScreen as default } from '../../../features/document-export/document-translation-screen';
