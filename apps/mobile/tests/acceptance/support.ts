import { cleanupAsync } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '@/dev/fake-services';
import { storeSession } from '@/dev/store-session';
import { createWebSockets } from '@/services/web-sockets';
import { DevServer, PINNED_TIME, type TestAccount } from '../dev-server';
import { renderApp } from '../render-app';

// Node 20 has no global WebSocket.
const nodeWebSockets = createWebSockets(jest.requireActual('ws').WebSocket);

const runningServers: DevServer[] = [];

/** Ends the app and then its servers. */
export async function stopServers() {
  await cleanupAsync();
  await Promise.all(runningServers.splice(0).map((server) => server.stop()));
}

/** Starts a server with an empty database, which runs until `stopServers`. */
export async function startServer() {
  const server = await DevServer.start();
  runningServers.push(server);
  return server;
}

interface LaunchOptions {
  /** The account that is signed in. Without one, the app starts as a fresh install. */
  account?: TestAccount;
  location?: string;
  /** Runs before the launch, to set up the device. */
  prepare?: (services: FakeServices) => unknown;
}

/** Launches the whole app against `server`, over real HTTP and a real WebSocket. */
export async function launchApp(
  server: DevServer,
  { account, location, prepare }: LaunchOptions = {},
) {
  const services = createFakeServices(server.url);
  Object.assign(services.httpClient.defaults, { adapter: 'http', proxy: false });
  services.clock.setTime(Date.parse(PINNED_TIME));
  if (account) {
    await storeSession(services, account);
  }
  await prepare?.(services);

  return { services, ...(await renderApp({ ...services, webSockets: nodeWebSockets }, location)) };
}
