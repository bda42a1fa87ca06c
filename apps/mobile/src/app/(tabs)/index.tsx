export { TranslateScreen as default } from '../../features/translation/translate-screen';
