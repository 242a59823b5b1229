import type { AxiosInstance } from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { addAuthRoutes } from './auth';
import { addBonusRoutes } from './bonus';
import { addContractRoutes } from './contracts';
import { addInvoiceRoutes } from './invoices';
import { addLegalRoutes } from './legal';
import { addPartnerRoutes } from './partners';
import { addProfileRoutes } from './profile';
import { addPushRoutes } from './push';
import { buildRecords, type FakeRecords } from './records';
import { addUploadRoutes } from './uploads';

export interface FakeServer {
  /** Replaces a route, as in `mock.onGet('/me').networkError()`, and lists requests in `history`. */
  mock: MockAdapter;
  records: FakeRecords;
}

/** Answers the requests of `httpClient` from memory. It holds records and repeats no business rule. */
export function createFakeServer(
  httpClient: AxiosInstance,
  initialRecords: Partial<FakeRecords> = {},
): FakeServer {
  const server = {
    mock: new MockAdapter(httpClient, { onNoMatch: 'throwException' }),
    records: buildRecords(initialRecords),
  };

  server.mock.onGet('/health').reply(200);
  addAuthRoutes(server);
  addBonusRoutes(server);
  addContractRoutes(server);
  addInvoiceRoutes(server);
  addLegalRoutes(server);
  addPartnerRoutes(server);
  addProfileRoutes(server);
  addPushRoutes(server);
  addUploadRoutes(server);

  return server;
}
