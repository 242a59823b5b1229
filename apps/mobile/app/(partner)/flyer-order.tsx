export { FlyerOrderScreen as default } from '@/features/flyers/flyer-order-screen';
