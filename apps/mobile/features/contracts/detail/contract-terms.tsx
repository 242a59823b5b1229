import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValueRow, RowGroup, Section } from '@/components';
import { useFamilyMemberName } from '@/features/insured-persons/queries';
import { useFormat } from '@/lib/format';
import type { Contract } from '../queries';

export function ContractTerms({ contract }: { contract: Contract }): ReactElement {
  const { t } = useTranslation('contracts');
  const { formatLongDate, formatPercent } = useFormat();
  const personName = useFamilyMemberName(contract.insured_person_id);

  return (
    <Section title={t('detail.details')}>
      <RowGroup>
        <KeyValueRow label={t('fields.insurer')} value={contract.insurer_name} />
        {personName ? <KeyValueRow label={t('fields.person')} value={personName} /> : null}
        <KeyValueRow label={t('fields.policyNumber')} value={contract.policy_no} />
        <KeyValueRow label={t('fields.claimsEmail')} value={contract.insurer_claims_email} />
        <KeyValueRow label={t('fields.startDate')} value={formatLongDate(contract.start_date)} />
        <KeyValueRow
          label={t('fields.rate')}
          value={formatPercent(contract.reimbursement_percent / 100)}
        />
        <KeyValueRow
          label={t('fields.windowMonths')}
          value={
            contract.window_mode === 'calendar_year'
              ? t('calendarYears', { count: contract.window_months / 12 })
              : t('months', { months: contract.window_months })
          }
        />
        <KeyValueRow
          label={t('fields.status')}
          value={t(`coverageStates.${contract.coverage_state}`)}
        />
      </RowGroup>
    </Section>
  );
}
