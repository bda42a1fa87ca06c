export { PageViewerScreen as default } from '../../../features/page-editor/page-viewer-screen';
