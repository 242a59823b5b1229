export { FamilyScreen as default } from '@/features/insured-persons/family-screen';
