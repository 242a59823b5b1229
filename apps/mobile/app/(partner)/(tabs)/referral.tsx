export { ReferralScreen as default } from '@/features/referrals/referral-screen';
