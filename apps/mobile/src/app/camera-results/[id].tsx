export { SavedResultScreen as default } from '../../features/camera/saved-result-screen';
