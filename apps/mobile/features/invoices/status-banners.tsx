import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';
import { preventHyphenBreaks } from '@/lib/format';
import { getInvoiceState, hasUnknownSubmissionOutcome } from './invoice-state';
import type { Invoice } from './queries';

/** Explains a send that is running, was refused or has an unknown outcome, and a rejection. */
export function StatusBanners({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation('invoices', { keyPrefix: 'banners' });
  const { id, contract_id, reference, reject_reason } = invoice;
  const state = getInvoiceState(invoice);

  return (
    <>
      {state === 'sending' && (
        <Banner
          tone="info"
          icon="paper-plane-outline"
          title={t('sending.title')}
          message={t('sending.message')}
        />
      )}
      {state === 'refused' && (
        <Banner
          tone="danger"
          title={t('refused.title')}
          message={t('refused.message')}
          action={{
            label: t('refused.action'),
            onPress: () =>
              contract_id
                ? router.navigate(`/contract/${contract_id}`)
                : router.dismissTo('/contracts'),
          }}
        />
      )}
      {hasUnknownSubmissionOutcome(invoice) && (
        <Banner
          tone="warning"
          icon="help-circle-outline"
          title={t('unknown.title')}
          message={t('unknown.message', { reference: preventHyphenBreaks(reference) })}
          action={{
            label: t('unknown.action'),
            onPress: () => router.navigate(`/invoice/${id}/outcome`),
          }}
        />
      )}
      {reject_reason !== null && (
        <Banner tone="danger" title={t('rejected.title')} message={reject_reason} />
      )}
    </>
  );
}
