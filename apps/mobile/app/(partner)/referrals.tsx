export { ReferralListScreen as default } from '@/features/referrals/referral-list-screen';
