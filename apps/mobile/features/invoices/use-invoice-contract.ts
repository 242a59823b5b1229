import { useContracts, type Contract } from '@/features/contracts/queries';
import type { Invoice } from './queries';

/** Returns undefined while the invoice has no contract or the contracts have not loaded. */
export function useInvoiceContract(invoice: Invoice): Contract | undefined {
  return useContracts().data?.find(({ id }) => id === invoice.contract_id);
}
