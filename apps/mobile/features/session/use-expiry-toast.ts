import { useEffect } from 'react';
import { useToast } from '@/components';
import { i18n } from '@/lib/i18n';
import { useSession } from './session-context';

/** Tells the user why they see the sign-in screens after the server ended their session. */
export function useExpiryToast(): void {
  const { expiry } = useSession();
  const showToast = useToast();

  useEffect(() => {
    if (expiry) {
      const code = expiry.isAccountDeleted ? 'account_deleted' : 'unauthenticated';
      showToast({ tone: 'info', message: i18n.t(`codes.${code}`, { ns: 'errors' }) });
    }
  }, [expiry, showToast]);
}
