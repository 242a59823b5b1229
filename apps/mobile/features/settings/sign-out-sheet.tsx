import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmSheet } from '@/components';
import { useActiveSession, useSession } from '@/features/session/session-context';
import { countUnsentScans } from '@/features/upload-queue/scan-queries';
import { useErrorMessage } from '@/lib/api/error-messages';

interface SignOutSheetProps {
  visible: boolean;
  onClose: () => void;
}

/** Confirms a sign-out, and warns about the unsent scans that it would delete. */
export function SignOutSheet({ visible, onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const { database } = useActiveSession();
  const getErrorMessage = useErrorMessage();
  const signOut = useMutation({ mutationFn: useSession().signOut });
  const { data: unsentScanCount = 0, isFetching } = useQuery({
    queryKey: ['unsent_scan_count'],
    queryFn: () => countUnsentScans(database),
    enabled: visible,
    meta: { isPersisted: false },
  });
  const hasUnsentScans = unsentScanCount > 0;

  return (
    <ConfirmSheet
      visible={visible}
      title={t('title')}
      message={t('message')}
      confirmLabel={hasUnsentScans ? t('confirmWithLoss') : t('confirm')}
      destructive={hasUnsentScans}
      // Until the count is known, a confirmation would skip the warning.
      busy={isFetching || signOut.isPending}
      error={signOut.error ? getErrorMessage(signOut.error) : undefined}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    >
      {hasUnsentScans && (
        <Banner tone="danger" message={t('unsentScans', { count: unsentScanCount })} />
      )}
    </ConfirmSheet>
  );
}
