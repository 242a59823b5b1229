import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/schemas';

type Referral = Schemas['Referral'];
type ReferralCode = Schemas['ReferralCode'];

const PAGE_SIZE = 50;

/** Looks `code` up, unless it is null. An unknown code fails with `not_found`. */
export function useReferralCode(code: string | null): UseQueryResult<ReferralCode> {
  const apiClient = useApiClient();
  const path = code && `/referral-codes/${encodeURIComponent(code)}`;
  return useQuery({
    queryKey: ['referral_codes', code],
    queryFn: path ? async () => (await apiClient.get<ReferralCode>(path)).data : skipToken,
  });
}

/** The referrals of all pages loaded so far, newest first. */
export function useReferrals(): UseInfiniteQueryResult<Referral[]> {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey: ['referrals'],
    async queryFn({ pageParam }) {
      const params = { limit: PAGE_SIZE, before_number: pageParam };
      return (await apiClient.get<Referral[]>('/referrals', { params })).data;
    },
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1]?.number,
    select: ({ pages }) => pages.flat(),
  });
}
