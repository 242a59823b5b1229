import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { profileQueryKey } from '@/features/session/profile';
import { useApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/schemas';

type Profile = Schemas['Profile'];

export function useUpdateProfile(): UseMutationResult<Profile, Error, Schemas['ProfileChanges']> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (changes) => (await apiClient.patch<Profile>('/me', changes)).data,
    onSuccess: async (profile) => {
      // A fetch that began before the change would bring the old profile back.
      await queryClient.cancelQueries({ queryKey: profileQueryKey });
      queryClient.setQueryData(profileQueryKey, profile);
    },
  });
}
