export { ContractDetailScreen as default } from '@/features/contracts/detail/contract-detail-screen';
