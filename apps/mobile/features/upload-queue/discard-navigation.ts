import { router } from 'expo-router';
import { navigateBack } from '@/components';
import type { Scan } from './scan';

/** Whether the invoice may hold old and new pages at once. A queued scan may have lost a reply. */
export function mayHaveReplacedPages({ isReplacement, status, pages }: Scan): boolean {
  return isReplacement && (status === 'queued' || pages.some((page) => page.isUploaded));
}

/** Shows the invoice's pages if `scan` may have changed them, and otherwise goes back. */
export function navigateAfterDiscard(scan: Scan | undefined): void {
  if (scan && mayHaveReplacedPages(scan)) {
    router.replace(`/invoice/${scan.id}/pages`);
  } else {
    navigateBack();
  }
}
