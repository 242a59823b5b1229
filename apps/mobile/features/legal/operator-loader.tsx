import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ErrorState, SkeletonCard } from '@/components';
import { useApiClient } from '@/lib/api/api-client';
import { useErrorMessage } from '@/lib/api/error-messages';
import type { Schemas } from '@/lib/api/schemas';

interface OperatorLoaderProps {
  children: (operator: Schemas['Operator']) => ReactElement;
}

/** Loads the details of the company that runs the server, which its configuration supplies. */
export function OperatorLoader({ children }: OperatorLoaderProps): ReactElement {
  const apiClient = useApiClient();
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = useQuery({
    queryKey: ['operator'],
    queryFn: async () => (await apiClient.get<Schemas['Operator']>('/legal')).data,
  });

  if (data) {
    return children(data);
  }
  if (error) {
    return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  }
  return <SkeletonCard />;
}
