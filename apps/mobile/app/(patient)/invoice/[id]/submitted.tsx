export { SubmittedScreen as default } from '@/features/review/submitted-screen';
