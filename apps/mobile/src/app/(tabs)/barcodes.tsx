export { NotFoundScreen as default } from '../../navigation/error-screens';
