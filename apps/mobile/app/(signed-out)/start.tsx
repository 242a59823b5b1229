export { StartScreen as default } from '@/features/auth/start-screen';
