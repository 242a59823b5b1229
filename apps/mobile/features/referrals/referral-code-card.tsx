import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button, Card, IconButton, Skeleton, Text } from '@/components';
import { radii, sizes, spacing } from '@/constants';
import type { Schemas } from '@/lib/api/schemas';
import { useReferralSharing } from './use-referral-sharing';

const QR_CODE_SIZE = 140;
const QUIET_ZONE_SIZE = 20;
const TILE_SIZE = QR_CODE_SIZE + 2 * QUIET_ZONE_SIZE;

export function ReferralCodeCard({
  referralCode,
}: {
  referralCode: Schemas['ReferralCode'];
}): ReactElement {
  const { t } = useTranslation('referrals', { keyPrefix: 'card' });
  const { copyCode, shareCode } = useReferralSharing(referralCode);
  const { code, url } = referralCode;

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('qrCode')} style={styles.tile}>
        <QRCode value={url} size={QR_CODE_SIZE} />
      </View>
      <View>
        <Text variant="label" color="muted" align="center">
          {t('label')}
        </Text>
        <View style={styles.codeRow}>
          {/* Spaces make screen readers spell the code. */}
          <Text variant="amountLarge" aria-label={[...code].join(' ')} style={styles.code}>
            {code}
          </Text>
          <IconButton variant="plain" icon="copy-outline" label={t('copy')} onPress={copyCode} />
        </View>
      </View>
      <Button icon="share-outline" label={t('share')} onPress={shareCode} style={styles.button} />
    </Card>
  );
}

export function ReferralCodeSkeleton(): ReactElement {
  const { t } = useTranslation('common');
  return (
    <Card accessibilityLabel={t('loading')} style={styles.card}>
      <Skeleton width={TILE_SIZE} height={TILE_SIZE} radius={radii.card} />
      <Skeleton width="25%" />
      <Skeleton width="50%" height={32} />
      <Skeleton height={sizes.button} radius={radii.control} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: spacing.xl },
  // Scanners need dark modules on white, in the dark theme too.
  tile: {
    marginBottom: spacing.xs,
    padding: QUIET_ZONE_SIZE,
    borderRadius: radii.card,
    backgroundColor: 'white',
  },
  codeRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  code: { letterSpacing: 3 },
  button: { alignSelf: 'stretch', marginTop: -spacing.xs },
});
