import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, ListRow, RowGroup, SplitBar, useTheme } from '@/components';
import { sizes, spacing } from '@/constants';
import { isPdf, type Scan, type ScanPage } from './scan';
import { ScanPageThumbnail } from './scan-page-image';
import { useUploadProgress } from './upload-queue-context';
import type { UploadProgress } from './upload-scan';

type StepState = 'waiting' | 'running' | 'done' | 'refused';

const stepIcons = {
  waiting: { name: 'time-outline', color: 'muted' },
  done: { name: 'checkmark-circle', color: 'success' },
  refused: { name: 'alert-circle', color: 'danger' },
} as const;

/** One row for each page, and one for the extraction. */
export function UploadSteps({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation('uploads');
  const progress = useUploadProgress(scan.id);

  return (
    <RowGroup>
      {scan.pages.map((page, index) => (
        <PageStep
          key={page.uploadId}
          page={page}
          pageNumber={index + 1}
          isRefused={scan.refusal?.uploadId === page.uploadId}
          progress={progress}
        />
      ))}
      <ListRow
        icon="document-text-outline"
        title={t('extractionStep.title')}
        subtitle={t('extractionStep.subtitle')}
        trailing={<StepMarker state={progress?.step === 'extracting' ? 'running' : 'waiting'} />}
      />
    </RowGroup>
  );
}

interface PageStepProps {
  page: ScanPage;
  pageNumber: number;
  isRefused: boolean;
  progress: UploadProgress | undefined;
}

function PageStep({ page, pageNumber, isRefused, progress }: PageStepProps): ReactElement {
  const { t } = useTranslation('uploads');
  const isCurrent = progress?.step === 'uploading' && progress.pageNumber === pageNumber;
  const percent = isCurrent ? Math.round(progress.fraction * 100) : 0;

  function getState(): StepState {
    if (isRefused) return 'refused';
    if (page.isUploaded) return 'done';
    return isCurrent ? 'running' : 'waiting';
  }
  const state = getState();
  const statusText = t(`pageStatus.${state}`, { percent });

  return (
    <>
      <ListRow
        leading={<ScanPageThumbnail page={page} width={sizes.iconContainer} />}
        title={isPdf(page) ? t('pdf') : t('page', { pageNumber })}
        subtitle={statusText}
        trailing={<StepMarker state={state} />}
      />
      {state === 'running' && (
        <View style={styles.bar}>
          <SplitBar
            segments={[{ value: percent, tone: 'success' }]}
            total={100}
            summary={statusText}
          />
        </View>
      )}
    </>
  );
}

function StepMarker({ state }: { state: StepState }): ReactElement {
  const { colors } = useTheme();
  return state === 'running' ? (
    <ActivityIndicator color={colors.success} />
  ) : (
    <Icon {...stepIcons[state]} size={22} />
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.inset, paddingBottom: spacing.md },
});
