import { createFakeServer, type FakeServer } from '@/dev/fake-server';
import type { FakeRecords } from '@/dev/fake-server/records';
import { createFakeServices, type FakeServices } from '@/dev/fake-services';
import { storeSession } from '@/dev/store-session';
import { renderApp } from './render-app';

interface RenderScreenOptions {
  /** Replaces default records. The default profile is a patient who has finished onboarding. */
  records?: Partial<FakeRecords>;
  isSignedIn?: boolean;
  /** Runs before the launch, to replace routes or to set up the device. */
  prepare?: (context: { server: FakeServer; services: FakeServices }) => unknown;
}

/** Launches the app at `location` against the in-memory server. */
export async function renderScreen(
  location: string,
  { records, isSignedIn = true, prepare }: RenderScreenOptions = {},
) {
  const services = createFakeServices();
  const server = createFakeServer(services.httpClient, records);
  if (isSignedIn) {
    await storeSession(services, { token: 'session-token', profile: server.records.profile });
  }
  await prepare?.({ server, services });

  return { server, services, ...(await renderApp(services, location)) };
}
