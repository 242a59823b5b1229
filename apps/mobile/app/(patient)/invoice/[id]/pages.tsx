export { PageViewerScreen as default } from '@/features/pages/page-viewer-screen';
