import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useEffect } from 'react';
import { contractKeys } from '@/features/contracts/queries';
import { useApiClient } from '@/lib/api/api-client';
import type { Schemas } from '@/lib/api/schemas';
import { isSubmitted } from './invoice-state';

export type Invoice = Schemas['Invoice'];
export type InvoiceSummary = Schemas['InvoiceSummary'];
export type TimelineEvent = Schemas['TimelineEvent'];
type InvoiceMutation<Request> = UseMutationResult<Invoice, Error, Request>;

const RECENT_INVOICE_COUNT = 5;
/** Polling shows the end of a send or an extraction on networks that block the live connection. */
const POLL_INTERVAL_MS = 5000;

export const invoiceKeys = {
  all: ['invoices'] as const,
  list: (limit?: number) => ['invoices', 'list', limit ?? 'all'] as const,
  detail: (id: string) => ['invoices', 'detail', id] as const,
  allUnsavedEdits: ['unsaved_invoice_edits'] as const,
  /** Input from Review that the server does not have yet. */
  unsavedEdits: (id: string) => ['unsaved_invoice_edits', id] as const,
};

function createListOptions(
  apiClient: AxiosInstance,
  limit?: number,
): UseQueryOptions<InvoiceSummary[]> {
  return queryOptions<InvoiceSummary[]>({
    queryKey: invoiceKeys.list(limit),
    async queryFn({ client }) {
      const { data } = await apiClient.get<InvoiceSummary[]>('/invoices', { params: { limit } });
      if (limit === undefined) removeObsoleteEdits(client, data);
      return data;
    },
  });
}

/** Removes the unsaved edits of each invoice that was deleted or submitted, on any device. */
function removeObsoleteEdits(queryClient: QueryClient, allInvoices: InvoiceSummary[]): void {
  queryClient.removeQueries({
    queryKey: invoiceKeys.allUnsavedEdits,
    predicate: ({ queryKey: [, id] }) => {
      const invoice = allInvoices.find((candidate) => candidate.id === id);
      return !invoice || isSubmitted(invoice);
    },
  });
}

export function useInvoices(): UseQueryResult<InvoiceSummary[]> {
  return useQuery(createListOptions(useApiClient()));
}

/** Also refreshes the cached full list, so that it opens offline without an earlier visit. */
export function useRecentInvoices(): UseQueryResult<InvoiceSummary[]> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const query = useQuery(createListOptions(apiClient, RECENT_INVOICE_COUNT));

  useEffect(() => {
    if (query.data) void queryClient.prefetchQuery(createListOptions(apiClient));
  }, [apiClient, query.data, queryClient]);

  return query;
}

export function useInvoice(id: string): UseQueryResult<Invoice> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: invoiceKeys.detail(id),
    queryFn: async () => (await apiClient.get<Invoice>(`/invoices/${id}`)).data,
    refetchInterval: ({ state: { data } }) =>
      (data?.status === 'extracting' || data?.latest_submission?.outcome === 'sending') &&
      POLL_INTERVAL_MS,
  });
}

export function useUpdateInvoice(id: string): InvoiceMutation<Schemas['UpdateInvoiceRequest']> {
  return useInvoiceMutation(id, 'patch', `/invoices/${id}`);
}

export function useSubmitInvoice(id: string): InvoiceMutation<Schemas['SubmitRequest']> {
  return useInvoiceMutation(id, 'post', `/invoices/${id}/submit`);
}

export function useRecordOutcome(id: string): InvoiceMutation<Schemas['OutcomeRequest']> {
  return useInvoiceMutation(id, 'post', `/invoices/${id}/outcome`);
}

/** `onDeleted` also runs when a live update has already unmounted the caller. */
export function useDeleteInvoice(
  id: string,
  onDeleted: () => void,
): UseMutationResult<unknown, Error, void> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id },
    mutationFn: () => apiClient.delete(`/invoices/${id}`),
    onSuccess() {
      queryClient.removeQueries({ queryKey: invoiceKeys.unsavedEdits(id) });
      onDeleted();
    },
    onSettled: () => invalidateInvoices(queryClient),
  });
}

/** The scope runs the writes to one invoice in order, so a submission follows the edits before it. */
function useInvoiceMutation<Request>(
  id: string,
  method: 'patch' | 'post',
  url: string,
): InvoiceMutation<Request> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id },
    mutationFn: async (data) => (await apiClient.request<Invoice>({ method, url, data })).data,
    onSuccess: (invoice) => queryClient.setQueryData(invoiceKeys.detail(id), invoice),
    onSettled: () => invalidateInvoices(queryClient),
  });
}

function invalidateInvoices(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: invoiceKeys.all });
  // A contract's budget depends on its invoices.
  void queryClient.invalidateQueries({ queryKey: contractKeys.all });
}
