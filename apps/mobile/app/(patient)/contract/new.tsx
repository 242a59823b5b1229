export { NewContractScreen as default } from '@/features/contracts/form/contract-form-screens';
