export { FlyersScreen as default } from '@/features/flyers/flyers-screen';
