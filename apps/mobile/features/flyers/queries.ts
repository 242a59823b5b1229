import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AxiosResponse } from 'axios';
import { useProfile } from '@/features/session/profile';
import { useApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/schemas';

type FlyerOrder = Schemas['FlyerOrder'];
type OrderMutation<Variables> = UseMutationResult<FlyerOrder, Error, Variables>;

const ordersQueryKey = ['flyer_orders'];

export function useFlyer(): UseQueryResult<Schemas['Flyer']> {
  const apiClient = useApiClient();
  const profile = useProfile();
  return useQuery({
    // The flyer shows the practice name, and a disclosure that depends on the role.
    queryKey: ['flyer', profile.practice_name, profile.role],
    queryFn: async () => (await apiClient.get<Schemas['Flyer']>('/flyer')).data,
  });
}

/** Newest first. */
export function useFlyerOrders(): UseQueryResult<FlyerOrder[]> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ordersQueryKey,
    queryFn: async () => (await apiClient.get<FlyerOrder[]>('/flyer-orders')).data,
  });
}

export function useCreateFlyerOrder(): OrderMutation<Schemas['FlyerOrderRequest']> {
  const apiClient = useApiClient();
  return useOrderMutation((request) => apiClient.post('/flyer-orders', request));
}

export function useCancelFlyerOrder(): OrderMutation<string> {
  const apiClient = useApiClient();
  return useOrderMutation((orderId) => apiClient.post(`/flyer-orders/${orderId}/cancel`));
}

function useOrderMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<AxiosResponse<FlyerOrder>>,
): OrderMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables) => (await sendRequest(variables)).data,
    // Only the newest order can change, so it goes first.
    onSuccess: (order) =>
      queryClient.setQueryData<FlyerOrder[]>(ordersQueryKey, (orders = []) => [
        order,
        ...orders.filter(({ id }) => id !== order.id),
      ]),
    // A refusal can mean that the order was shipped, or that another device has ordered.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ordersQueryKey }),
  });
}
