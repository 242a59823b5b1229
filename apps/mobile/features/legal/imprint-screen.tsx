import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValueRow, RowGroup, Screen, Section, StackHeader } from '@/components';
import type { Schemas } from '@/lib/api/schemas';
import { OperatorLoader } from './operator-loader';
import { TextCard } from './text-card';

export function ImprintScreen(): ReactElement {
  const { t } = useTranslation('legal', { keyPrefix: 'imprint' });

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <OperatorLoader>
        {(operator) => (
          <>
            <Section title={t('provider')}>
              <TextCard icon="business-outline" title={operator.name} body={operator.address} />
            </Section>
            <DetailSection title={t('contact')} operator={operator} fields={['email', 'phone']} />
            <DetailSection
              title={t('company')}
              operator={operator}
              fields={['representative', 'register', 'vat_id']}
            />
          </>
        )}
      </OperatorLoader>
    </Screen>
  );
}

interface DetailSectionProps {
  title: string;
  operator: Schemas['Operator'];
  fields: ('email' | 'phone' | 'representative' | 'register' | 'vat_id')[];
}

/** Lists those of `fields` that the operator has configured. */
function DetailSection({ title, operator, fields }: DetailSectionProps): ReactNode {
  const { t } = useTranslation('legal', { keyPrefix: 'imprint' });
  const rows = fields.flatMap((field) => {
    const value = operator[field];
    return value ? [<KeyValueRow key={field} label={t(field)} value={value} />] : [];
  });

  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>{rows}</RowGroup>
    </Section>
  );
}
