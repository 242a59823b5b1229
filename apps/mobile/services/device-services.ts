import { createHttpClient } from '@/lib/api/http-client';
import { deviceAppLifecycle } from './app-lifecycle';
import { deviceAppSwitcher } from './app-switcher';
import { deviceAppearance } from './appearance';
import { deviceClock } from './clock';
import type { Services } from './context';
import { deviceDatabases } from './databases';
import { deviceDatePicker } from './date-picker';
import { deviceFileSharing } from './file-sharing';
import { deviceLocalAuthentication } from './local-authentication';
import { deviceNetwork } from './network';
import { deviceNotifications } from './notifications';
import { deviceSecureStore } from './secure-store';
import { createWebSockets } from './web-sockets';

export function createDeviceServices(apiUrl: string): Services {
  return {
    appearance: deviceAppearance,
    appLifecycle: deviceAppLifecycle,
    appSwitcher: deviceAppSwitcher,
    clock: deviceClock,
    databases: deviceDatabases,
    datePicker: deviceDatePicker,
    fileSharing: deviceFileSharing,
    httpClient: createHttpClient(apiUrl),
    localAuthentication: deviceLocalAuthentication,
    network: deviceNetwork,
    notifications: deviceNotifications,
    secureStore: deviceSecureStore,
    webSockets: createWebSockets(WebSocket),
  };
}
