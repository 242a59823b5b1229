import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/services/context';

const STORAGE_KEY = 'pending-referral-code';
const queryKey = ['pending_referral_code'];

interface PendingReferralCode {
  code: string | null;
  saveCode: (code: string) => Promise<void>;
  clearCode: () => void;
}

/** The code of an opened referral link. It stays on the device until onboarding has used it. */
export function usePendingReferralCode(): PendingReferralCode {
  const { secureStore } = useServices();
  const queryClient = useQueryClient();
  const { data = null } = useQuery({
    queryKey,
    queryFn: () => secureStore.getItem(STORAGE_KEY),
    meta: { isPersisted: false },
  });
  const { mutate, mutateAsync } = useMutation({
    mutationFn: (code: string | null) =>
      code === null ? secureStore.deleteItem(STORAGE_KEY) : secureStore.setItem(STORAGE_KEY, code),
    onSuccess: (_result, code) => queryClient.setQueryData(queryKey, code),
  });
  return { code: data, saveCode: mutateAsync, clearCode: () => mutate(null) };
}
