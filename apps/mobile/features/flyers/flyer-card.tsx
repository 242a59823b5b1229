import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Banner, Button, Card, Skeleton, useTheme } from '@/components';
import { radii, sizes, spacing } from '@/constants';
import { useProfile } from '@/features/session/profile';
import { useServices } from '@/services/context';
import { A5_PAGE_SIZE, buildFlyerDocument } from './flyer-document';

const PREVIEW_WIDTH = 228;
const PREVIEW_HEIGHT = (PREVIEW_WIDTH * A5_PAGE_SIZE.height) / A5_PAGE_SIZE.width;

interface FlyerCardProps {
  svg: string;
  onOrder: () => void;
}

export function FlyerCard({ svg, onOrder }: FlyerCardProps): ReactElement {
  const { t } = useTranslation('flyers');
  const { colors } = useTheme();
  const { pdfExport } = useServices();
  const practiceName = useProfile().practice_name;
  const savePdf = useMutation({ mutationFn: () => pdfExport.sharePdf(buildFlyerDocument(svg)) });

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('preview', { practiceName })}
        style={[styles.preview, { borderColor: colors.border }]}
      >
        <SvgXml xml={svg} override={{ width: PREVIEW_WIDTH, height: PREVIEW_HEIGHT }} />
      </View>
      {savePdf.isError && <Banner tone="danger" message={t('pdfFailed')} />}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('savePdf')}
          busy={savePdf.isPending}
          onPress={savePdf.mutate}
          style={styles.button}
        />
        <Button icon="cube-outline" label={t('order')} onPress={onOrder} style={styles.button} />
      </View>
    </Card>
  );
}

export function FlyerCardSkeleton(): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Card accessibilityLabel={t('loading')} style={styles.skeleton}>
      <Skeleton width={PREVIEW_WIDTH} height={PREVIEW_HEIGHT} />
      <Skeleton height={sizes.button} radius={radii.control} />
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.bar,
    borderWidth: sizes.border,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%' },
  skeleton: { alignItems: 'center' },
});
