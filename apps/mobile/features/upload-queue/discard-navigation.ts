import { router } from 'expo-router';
import { navigateBack } from '@/components';
import type { Scan } from './scan';

/** Whether page 1 may have reached the server, which then deleted the invoice's earlier pages. */
export function mayHaveReplacedPages({ isReplacement, wasQueued }: Scan): boolean {
  return isReplacement && wasQueued;
}

/** Shows the invoice's pages if `scan` may have changed them, and otherwise goes back. */
export function navigateAfterDiscard(scan: Scan | undefined): void {
  if (scan && mayHaveReplacedPages(scan)) {
    router.replace(`/invoice/${scan.id}/pages`);
  } else {
    navigateBack();
  }
}
