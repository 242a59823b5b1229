export { ReferralLinkScreen as default } from '@/features/referrals/referral-link-screen';
