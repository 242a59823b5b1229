export { PartnerTabs as default } from '@/features/navigation/partner-tabs';
