import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components';
import { invoiceKeys } from '@/features/invoices/queries';
import { useOptionalProfile } from '@/features/session/profile';
import { useSession } from '@/features/session/session-context';
import type { Schemas } from '@/lib/api/schemas';
import { useServices } from '@/services/context';
import { ScanStore } from './scan-store';
import { UploadQueue } from './upload-queue';
import { UploadQueueContext, useUploadQueue } from './upload-queue-context';
import { useScanRecovery } from './use-scan-recovery';

/**
 * Runs the signed-in patient's upload queue, whichever screen is open. It stands above the router,
 * which can mount a layout twice and would then run two queues on one database.
 */
export function UploadQueueProvider({ children }: PropsWithChildren): ReactElement {
  const { session } = useSession();
  const isPatient = useOptionalProfile()?.role === 'patient';
  const contextValue = useMemo(() => {
    if (!session || !isPatient) {
      return null;
    }
    const store = new ScanStore(session.database);
    return { store, queue: new UploadQueue(store, session.apiClient) };
  }, [isPatient, session]);

  return (
    <UploadQueueContext value={contextValue}>
      {children}
      {contextValue && <UploadQueueEffects />}
    </UploadQueueContext>
  );
}

function UploadQueueEffects(): null {
  const { queue } = useUploadQueue();
  useEffect(() => queue.start(), [queue]);
  useScanRecovery();
  useImmediateRetries(queue);
  useCompletionToast(queue);
  return null;
}

function useImmediateRetries(queue: UploadQueue): void {
  const { appLifecycle, network } = useServices();

  useEffect(() => {
    const unsubscribeFunctions = [
      network.subscribe((isConnected) => isConnected && queue.retryAllScans()),
      appLifecycle.subscribe((state) => state === 'active' && queue.retryAllScans()),
      // The server can become reachable again without a change of the device's network.
      onlineManager.subscribe((isOnline) => isOnline && queue.retryOfflineScans()),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [appLifecycle, network, queue]);
}

function useCompletionToast(queue: UploadQueue): void {
  const { t } = useTranslation('uploads');
  const queryClient = useQueryClient();
  const showToast = useToast();
  const pathname = usePathname();

  const handleCompletion = useEffectEvent((invoice: Schemas['Invoice']) => {
    queryClient.setQueryData(invoiceKeys.detail(invoice.id), invoice);
    void queryClient.invalidateQueries({ queryKey: invoiceKeys.all });
    // The scan's progress screen opens Review by itself.
    if (pathname !== `/uploads/${invoice.id}`) {
      showToast({
        message: t('completed.message'),
        action: {
          label: t('completed.action'),
          onPress: () => router.push(`/invoice/${invoice.id}/review`),
        },
      });
    }
  });

  useEffect(() => queue.subscribeToCompletions((invoice) => handleCompletion(invoice)), [queue]);
}
