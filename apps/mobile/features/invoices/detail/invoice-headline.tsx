import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusPill, Text } from '@/components';
import { spacing } from '@/constants';
import { useFormat } from '@/lib/format';
import { getInvoiceState, stateProperties } from '../invoice-state';
import type { Invoice } from '../queries';

export function InvoiceHeadline({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormat();
  const title = invoice.provider_name ?? t('untitled');
  const state = getInvoiceState(invoice);
  const { tone, icon } = stateProperties[state];
  const statusLabel = invoice.reimbursed_eur
    ? t(state === 'paid' ? 'detail.amountPaid' : 'detail.amountApproved', {
        amount: formatMoney(invoice.reimbursed_eur),
      })
    : t(`states.${state}`);

  return (
    <View style={styles.headline}>
      {invoice.amount_eur === null ? (
        <Text variant="sheetTitle" align="center" style={styles.titleWithoutAmount}>
          {title}
        </Text>
      ) : (
        <>
          <Text variant="rowTitle" color="secondary" align="center">
            {title}
          </Text>
          <Text variant="amountHero" align="center">
            {formatMoney(invoice.amount_eur)}
          </Text>
        </>
      )}
      <StatusPill label={statusLabel} tone={tone} icon={icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 3 },
  titleWithoutAmount: { marginBottom: spacing.sm },
});
