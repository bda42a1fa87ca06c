export { TranslationDetailScreen as default } from '../../features/translation/translation-detail-screen';
