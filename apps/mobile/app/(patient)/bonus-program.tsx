export { BonusFormScreen as default } from '@/features/bonus/bonus-form-screen';
