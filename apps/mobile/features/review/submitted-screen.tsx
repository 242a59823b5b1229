import { Redirect, router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  KeyValueRow,
  playSuccessHaptic,
  RowGroup,
  Screen,
  SuccessMessage,
  Text,
} from '@/components';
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
  const { formatMoney } = useFormat();
  const { iban } = useProfile();
  const insurer = useInvoiceContract(invoice)?.insurer_name ?? t('submitted.yourInsurer');
  const requestPushPermission = useRequestPushPermission();
  const { amount_eur: amount, expected_reimbursement_eur: estimate } = invoice;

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
      <SuccessMessage title={t('submitted.title')} message={t('submitted.message', { insurer })} />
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
