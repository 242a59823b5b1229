import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section, Timeline, type TimelineItem } from '@/components';
import { useFormat } from '@/lib/format';
import { isSubmissionEvent, isSubmitted } from '../invoice-state';
import type { Invoice, TimelineEvent } from '../queries';
import { useInvoiceContract } from '../use-invoice-contract';

const upcomingSteps: Record<Invoice['status'], ('submission' | 'decision' | 'payment')[]> = {
  draft: ['submission', 'payment'],
  extracting: ['submission', 'payment'],
  review: ['submission', 'payment'],
  submitted: ['decision', 'payment'],
  approved: ['payment'],
  rejected: [],
  paid: [],
};

/** The submissions and outcomes so far, or else the scan, followed by the steps still to come. */
export function InvoiceTimeline({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation('invoices');
  const { formatDayMonth, formatMoney } = useFormat();
  const insurer = useInvoiceContract(invoice)?.insurer_name;
  const events = invoice.timeline.filter(
    (event) => isSubmitted(event) || event.status === 'rejected',
  );
  // An earlier submission may have gone to another contract than the invoice has now.
  const currentSubmission = isSubmitted(invoice) ? events.findLast(isSubmissionEvent) : undefined;

  function describeEvent(event: TimelineEvent): TimelineItem {
    const details = [
      formatDayMonth(event.occurred_at),
      event === currentSubmission && insurer && t('timeline.sentTo', { insurer }),
      event.reimbursed_eur && formatMoney(event.reimbursed_eur),
      event.actor === 'patient' && t('timeline.ownEntry'),
    ];
    return {
      title: t(`states.${event.status}`),
      subtitle: details.filter(Boolean).join(' · '),
      state: event.status === 'rejected' ? 'failed' : 'done',
    };
  }

  const scanItem: TimelineItem = {
    title: t('timeline.scanned'),
    subtitle: formatDayMonth(invoice.created_at),
    state: 'done',
  };
  const pastItems = events.length > 0 ? events.map(describeEvent) : [scanItem];
  const upcomingItems = upcomingSteps[invoice.status].map((step): TimelineItem => ({
    title: t(`timeline.${step}`),
    state: step === 'decision' ? 'current' : 'upcoming',
  }));

  return (
    <Section title={t('timeline.title')}>
      <Card>
        <Timeline items={[...pastItems, ...upcomingItems]} />
      </Card>
    </Section>
  );
}
