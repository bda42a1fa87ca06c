export { CaptureScreen as default } from '../features/page-editor/capture-screen';
