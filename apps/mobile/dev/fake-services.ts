import { createHttpClient } from '@/lib/api/http-client';
import type { Services } from '@/services/context';
import { FakeAppLifecycle } from './services/fake-app-lifecycle';
import { FakeAppSwitcher } from './services/fake-app-switcher';
import { FakeAppearance } from './services/fake-appearance';
import { FakeClock } from './services/fake-clock';
import { FakeDatabases } from './services/fake-databases';
import { FakeDatePicker } from './services/fake-date-picker';
import { FakeFileSharing } from './services/fake-file-sharing';
import { FakeLocalAuthentication } from './services/fake-local-authentication';
import { FakeNetwork } from './services/fake-network';
import { FakeNotifications } from './services/fake-notifications';
import { FakeSecureStore } from './services/fake-secure-store';
import { FakeWebSockets } from './services/fake-web-sockets';
import { createMemoryStorage } from './services/memory-storage';

/** Narrows each service that tests control to the type of its stand-in. */
export interface FakeServices extends Services {
  appearance: FakeAppearance;
  appLifecycle: FakeAppLifecycle;
  appSwitcher: FakeAppSwitcher;
  clock: FakeClock;
  databases: FakeDatabases;
  fileSharing: FakeFileSharing;
  localAuthentication: FakeLocalAuthentication;
  network: FakeNetwork;
  notifications: FakeNotifications;
  webSockets: FakeWebSockets;
}

/** A stand-in for every device capability. `storage` holds what survives a restart of the app. */
export function createFakeServices(
  apiUrl = 'https://api.salbei.test',
  storage = createMemoryStorage(),
): FakeServices {
  return {
    appearance: new FakeAppearance(),
    appLifecycle: new FakeAppLifecycle(),
    appSwitcher: new FakeAppSwitcher(),
    clock: new FakeClock(),
    databases: new FakeDatabases(),
    datePicker: new FakeDatePicker(),
    fileSharing: new FakeFileSharing(),
    httpClient: createHttpClient(apiUrl),
    localAuthentication: new FakeLocalAuthentication(),
    network: new FakeNetwork(),
    notifications: new FakeNotifications(),
    secureStore: new FakeSecureStore(storage),
    webSockets: new FakeWebSockets(),
  };
}
