import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components';
import { useApiClient } from '@/lib/api/api-client';
import { useToday } from '@/lib/format';
import { useServices } from '@/services/context';
import { useErrorToast } from '@/lib/api/use-error-toast';

// The archive holds every remaining page image.
const EXPORT_TIMEOUT_MS = 300_000;

export function ExportRow(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'export' });
  const apiClient = useApiClient();
  const { fileSharing } = useServices();
  const today = useToday();
  const showErrorToast = useErrorToast();

  const exportData = useMutation({
    mutationFn: async () => {
      const response = await apiClient.get<ArrayBuffer>('/me/export', {
        responseType: 'arraybuffer',
        timeout: EXPORT_TIMEOUT_MS,
      });
      await fileSharing.shareFile({
        fileName: `salbei-${today}.zip`,
        mimeType: 'application/zip',
        bytes: new Uint8Array(response.data),
      });
    },
    onError: showErrorToast,
  });

  return (
    <ListRow
      icon="download-outline"
      title={t('title')}
      subtitle={t('subtitle')}
      busy={exportData.isPending}
      onPress={exportData.mutate}
    />
  );
}
