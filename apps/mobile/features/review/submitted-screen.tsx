import { Redirect, router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Icon,
  KeyValueRow,
  playSuccessHaptic,
  RowGroup,
  Screen,
  Text,
  useTheme,
} from '@/components';
import { applyOpacity, radii, spacing } from '@/constants';
import { InvoiceLoader } from '@/features/invoices/invoice-loader';
import { isSubmitted } from '@/features/invoices/invoice-state';
import type { Invoice } from '@/features/invoices/queries';
import { useInvoiceContract } from '@/features/invoices/use-invoice-contract';
import { useRequestPushPermission } from '@/features/push/use-request-push-permission';
import { useProfile } from '@/features/session/profile';
import { maskIban, useFormat } from '@/lib/format';
import { EstimateRow } from './estimate-row';

export function SubmittedScreen(): ReactElement {
  const { t } = useTranslation('invoices');
  return (
    <InvoiceLoader title={t('detail.title')}>
      {(invoice) =>
        isSubmitted(invoice) ? (
          <Confirmation invoice={invoice} />
        ) : (
          <Redirect href={`/invoice/${invoice.id}`} />
        )
      }
    </InvoiceLoader>
  );
}

function Confirmation({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation(['review', 'invoices']);
  const { colors } = useTheme();
  const { formatMoney } = useFormat();
  const { iban } = useProfile();
  const insurer = useInvoiceContract(invoice)?.insurer_name ?? t('submitted.yourInsurer');
  const requestPushPermission = useRequestPushPermission();
  const { amount_eur: amount, expected_reimbursement_eur: estimate } = invoice;
  const circleColor = { backgroundColor: applyOpacity(colors.graphic.success, 0.09) };

  useEffect(() => {
    playSuccessHaptic();
    requestPushPermission();
  }, [requestPushPermission]);

  return (
    <Screen
      backdrop
      centered
      footer={
        <>
          <Button label={t('submitted.done')} onPress={() => router.dismissTo('/home')} />
          <Button variant="plain" label={t('submitted.scanNext')} onPress={scanNextInvoice} />
        </>
      }
    >
      <View style={[styles.circle, styles.outerCircle, circleColor]}>
        <View style={[styles.circle, styles.innerCircle, circleColor]}>
          <Icon name="checkmark" size={44} color="success" />
        </View>
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="pageTitle" align="center">
          {t('submitted.title')}
        </Text>
        <Text color="secondary" align="center">
          {t('submitted.message', { insurer })}
        </Text>
      </View>
      <RowGroup>
        {amount !== null && <KeyValueRow label={t('fields.amount')} value={formatMoney(amount)} />}
        {estimate !== null && <EstimateRow amount={estimate} />}
        {iban !== null && <KeyValueRow label={t('submitted.account')} value={maskIban(iban)} />}
        <KeyValueRow label={t('invoices:facts.reference')} value={invoice.reference} />
      </RowGroup>
      <Text variant="caption" color="muted" align="center">
        {t('submitted.advice')}
      </Text>
    </Screen>
  );
}

function scanNextInvoice(): void {
  router.dismissTo('/home');
  router.push('/scan');
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  outerCircle: { width: 116, height: 116 },
  innerCircle: { width: 88, height: 88 },
  texts: { maxWidth: 280, alignSelf: 'center', gap: spacing.sm, marginBottom: spacing.md },
});
