import type { IconName } from '@/components';
import type { Tone } from '@/constants';
import type { Invoice, InvoiceSummary, TimelineEvent } from './queries';

/** The status as the patient sees it, which also tells how the latest submission went. */
export type InvoiceState = InvoiceSummary['status'] | 'sending' | 'refused' | 'unknown';
export type InvoiceGroup = 'toDo' | 'pending' | 'reimbursed';

interface StateProperties {
  tone: Tone;
  icon: IconName;
  group: InvoiceGroup;
}

export const stateProperties: Record<InvoiceState, StateProperties> = {
  draft: { tone: 'neutral', icon: 'create-outline', group: 'toDo' },
  extracting: { tone: 'neutral', icon: 'scan-outline', group: 'toDo' },
  review: { tone: 'info', icon: 'eye-outline', group: 'toDo' },
  sending: { tone: 'warning', icon: 'paper-plane-outline', group: 'pending' },
  refused: { tone: 'danger', icon: 'alert-circle', group: 'toDo' },
  unknown: { tone: 'warning', icon: 'help-circle', group: 'toDo' },
  submitted: { tone: 'warning', icon: 'time', group: 'pending' },
  approved: { tone: 'info', icon: 'checkmark-circle', group: 'reimbursed' },
  rejected: { tone: 'danger', icon: 'close-circle', group: 'toDo' },
  paid: { tone: 'success', icon: 'checkmark-circle', group: 'reimbursed' },
};

/** Whether the insurer has the invoice and has not rejected it. */
export function isSubmitted({ status }: Pick<InvoiceSummary, 'status'>): boolean {
  return status === 'submitted' || status === 'approved' || status === 'paid';
}

/** Whether `event` is an accepted mail, as opposed to a status that someone has recorded. */
export function isSubmissionEvent({ status, actor }: TimelineEvent): boolean {
  return status === 'submitted' && actor === 'system';
}

export function getInvoiceState(invoice: InvoiceSummary): InvoiceState {
  const outcome = invoice.latest_submission?.outcome;
  return !outcome || outcome === 'accepted' || isSubmitted(invoice) ? invoice.status : outcome;
}

/** Also true when a refused resend has followed the submission with the unknown outcome. */
export function hasUnknownSubmissionOutcome(invoice: Invoice): boolean {
  const state = getInvoiceState(invoice);
  return (
    state === 'unknown' ||
    (state === 'refused' && invoice.accepts_outcome && invoice.status !== 'rejected')
  );
}
