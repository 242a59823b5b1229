export { EditPersonScreen as default } from '@/features/insured-persons/person-form-screens';
