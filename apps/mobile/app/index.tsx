export { HomeRedirect as default } from '@/features/navigation/home-redirect';
