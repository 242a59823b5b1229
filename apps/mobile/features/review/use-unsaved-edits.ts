import { useMemo } from 'react';
import { invoiceKeys, type Invoice } from '@/features/invoices/queries';
import { useActiveSession } from '@/features/session/session-context';
import type { ReviewFieldName, ReviewValues } from './review-schema';

interface UnsavedEdit {
  name: ReviewFieldName;
  value: ReviewValues[ReviewFieldName];
  /** The invoice's value that the edit replaces. */
  serverValue: Invoice[ReviewFieldName];
}

interface UnsavedEdits {
  getEdits(): UnsavedEdit[];
  /** Replaces the edits. They reach the database with the cache's next write. */
  setEdits(edits: UnsavedEdit[]): void;
  /** Writes them to the database now. */
  flushEdits(): Promise<void>;
}

/** Keeps input that the server does not have yet in the account's persisted, encrypted cache. */
export function useUnsavedEdits(invoiceId: string): UnsavedEdits {
  const { queryClient, saveCache } = useActiveSession();

  return useMemo(() => {
    const queryKey = invoiceKeys.unsavedEdits(invoiceId);
    return {
      getEdits: () => queryClient.getQueryData(queryKey) ?? [],
      setEdits(edits) {
        if (edits.length > 0) queryClient.setQueryData(queryKey, edits);
        else queryClient.removeQueries({ queryKey });
      },
      flushEdits: saveCache,
    };
  }, [invoiceId, queryClient, saveCache]);
}
