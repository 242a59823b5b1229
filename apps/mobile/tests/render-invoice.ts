import { buildContract } from '@/dev/fake-server/contracts';
import { buildInvoice } from '@/dev/fake-server/invoices';
import type { FakeRecords } from '@/dev/fake-server/records';
import type { Schemas } from '@/lib/api/schemas';
import { listRequestBodies } from './list-requests';
import { renderScreen } from './render-screen';

/** Opens a screen of one invoice. The returned `invoice` is the in-memory server's own record. */
export async function renderInvoice(
  screenPath: '' | '/review' | '/outcome',
  overrides: Partial<Schemas['Invoice']> = {},
  records: Partial<FakeRecords> = {},
) {
  const invoice = buildInvoice(overrides);
  const app = await renderScreen(`/invoice/${invoice.id}${screenPath}`, {
    records: { invoices: [invoice], contracts: [buildContract()], ...records },
    prepare: ({ services }) => services.clock.setTime(Date.parse(invoice.created_at)),
  });

  return {
    ...app,
    invoice,
    /** Sends the live update that follows a change to `invoice`. */
    publishChange: () =>
      app.services.webSockets.getLatestSocket().listeners.onMessage('{"resources":["invoices"]}'),
    /** Returns the bodies of the requests to `/invoices/{id}/{action}`. */
    listPostedBodies: (action: 'submit' | 'outcome') =>
      listRequestBodies(app.server, `/invoices/${invoice.id}/${action}`),
  };
}
