import type { ReactElement } from 'react';
import { ErrorState } from '@/components';
import { useErrorMessage } from '@/lib/api/error-messages';

interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => Promise<unknown> };
  skeleton: ReactElement;
}

/** Stands in for a query that has no data: `skeleton` while it loads, or its error with a retry. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const getErrorMessage = useErrorMessage();
  if (!query.error) {
    return skeleton;
  }
  return <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />;
}
