import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SkeletonCard } from '@/components';
import { QueryFallback } from '@/features/offline/query-fallback';
import { useApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/schemas';

interface OperatorLoaderProps {
  children: (operator: Schemas['Operator']) => ReactElement;
}

/** Loads the details of the company that runs the server, which its configuration supplies. */
export function OperatorLoader({ children }: OperatorLoaderProps): ReactElement {
  const apiClient = useApiClient();
  const query = useQuery({
    queryKey: ['operator'],
    queryFn: async () => (await apiClient.get<Schemas['Operator']>('/legal')).data,
  });

  return query.data ? (
    children(query.data)
  ) : (
    <QueryFallback query={query} skeleton={<SkeletonCard />} />
  );
}
