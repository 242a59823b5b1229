export { UploadScreen as default } from '@/features/upload-queue/upload-screen';
