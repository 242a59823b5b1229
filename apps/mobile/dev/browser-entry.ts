import { registerApp } from '@/register-app';
import { deviceAppLifecycle } from '@/services/app-lifecycle';
import { deviceClock } from '@/services/clock';
import type { Services } from '@/services/context';
import { createWebSockets } from '@/services/web-sockets';
import { loadBrowserDatabaseFiles } from './browser/database-files';
import { FakeBrowserFileSharing } from './browser/file-sharing';
import { fakeBrowserAuthentication } from './browser/local-authentication';
import { createBrowserNetwork } from './browser/network';
import { getDevServerUrl } from './dev-server-url';
import { createFakeServices } from './fake-services';
import { previewSettingKeys } from './preview-settings';
import { FakeDatabases } from './services/fake-databases';
import { storeSession } from './store-session';

async function startPreview(): Promise<void> {
  const apiUrl =
    localStorage.getItem(previewSettingKeys.apiUrl) ?? getDevServerUrl(location.hostname);
  const clockOffsetMs = Number(localStorage.getItem(previewSettingKeys.clockOffsetMs));

  const services: Services = {
    ...createFakeServices(apiUrl, localStorage),
    appLifecycle: deviceAppLifecycle,
    clock: { ...deviceClock, getTime: () => Date.now() + clockOffsetMs },
    databases: new FakeDatabases(await loadBrowserDatabaseFiles()),
    fileSharing: new FakeBrowserFileSharing(),
    localAuthentication: fakeBrowserAuthentication,
    network: createBrowserNetwork(),
    webSockets: createWebSockets(WebSocket),
  };

  const signInResult = localStorage.getItem(previewSettingKeys.signInResult);
  if (signInResult) {
    localStorage.removeItem(previewSettingKeys.signInResult);
    await storeSession(services, JSON.parse(signInResult));
  }

  registerApp(services);
}

void startPreview();
