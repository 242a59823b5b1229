import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon, ListRow, useIsNarrowWindow, useTheme, type IconName } from '@/components';
import { isPdf, type Scan } from './scan';
import { useScanPhase, type ScanPhase } from './scan-phase';

const phaseIcons: Record<ScanPhase, IconName> = {
  unfinished: 'scan-outline',
  waiting: 'cloud-upload-outline',
  uploading: 'cloud-upload-outline',
  extracting: 'document-text-outline',
  refused: 'cloud-offline-outline',
};

/** A scan that has not reached Review yet, for a `RowGroup`. */
export function QueuedScanRow({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation('uploads');
  const { colors } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const phase = useScanPhase(scan);
  const contents = scan.pages.some(isPdf) ? t('pdf') : t('pageCount', { count: scan.pages.length });
  const spinner = <ActivityIndicator color={colors.muted} />;
  const trailingByPhase: Partial<Record<ScanPhase, ReactElement>> = {
    uploading: spinner,
    extracting: spinner,
    refused: <Icon name="alert-circle" color="danger" />,
  };

  function openScan(): void {
    router.push(
      phase === 'unfinished'
        ? { pathname: '/scan', params: { invoiceId: scan.id } }
        : `/uploads/${scan.id}`,
    );
  }

  return (
    <ListRow
      // The invoice rows beside it have no icon in a narrow window.
      icon={isNarrowWindow ? undefined : phaseIcons[phase]}
      title={scan.isReplacement ? t('newPages') : t('newScan')}
      subtitle={`${contents} · ${t(`rowStatus.${phase}`)}`}
      trailing={trailingByPhase[phase]}
      onPress={openScan}
    />
  );
}
