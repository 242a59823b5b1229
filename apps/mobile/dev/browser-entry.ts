import { registerApp } from '@/register-app';
import { deviceAppLifecycle } from '@/services/app-lifecycle';
import { deviceClock } from '@/services/clock';
import type { Services } from '@/services/context';
import { deviceFilePicker } from '@/services/file-picker';
import { deviceImageCompressor } from '@/services/image-compressor';
import { createWebSockets } from '@/services/web-sockets';
import { loadBrowserDatabaseFiles } from './browser/database-files';
import { FakeBrowserFileSharing } from './browser/file-sharing';
import { fakeBrowserAuthentication } from './browser/local-authentication';
import { createBrowserNetwork } from './browser/network';
import { fakeBrowserPdfExport } from './browser/pdf-export';
import { addSwitchStyles } from './browser/switch-styles';
import { fakeBrowserTemporaryFiles } from './browser/temporary-files';
import { getDevServerUrl } from './dev-server-url';
import { createFakeServices } from './fake-services';
import { previewSettingKeys } from './preview-settings';
import { FakeCamera, SAMPLE_INVOICE_URI } from './services/fake-camera';
import { FakeDatabases } from './services/fake-databases';
import { storeSession } from './store-session';

async function startPreview(): Promise<void> {
  const apiUrl =
    localStorage.getItem(previewSettingKeys.apiUrl) ?? getDevServerUrl(location.hostname);
  const clockOffsetMs = Number(localStorage.getItem(previewSettingKeys.clockOffsetMs));
  const camera = new FakeCamera(() => SAMPLE_INVOICE_URI);
  camera.isPermitted = localStorage.getItem(previewSettingKeys.isCameraDenied) === null;
  camera.isAvailable = localStorage.getItem(previewSettingKeys.isCameraUnavailable) === null;

  const services: Services = {
    ...createFakeServices(apiUrl, localStorage),
    appLifecycle: deviceAppLifecycle,
    camera,
    clock: { ...deviceClock, getTime: () => Date.now() + clockOffsetMs },
    databases: new FakeDatabases(await loadBrowserDatabaseFiles()),
    filePicker: deviceFilePicker,
    fileSharing: new FakeBrowserFileSharing(),
    imageCompressor: deviceImageCompressor,
    localAuthentication: fakeBrowserAuthentication,
    network: createBrowserNetwork(),
    pdfExport: fakeBrowserPdfExport,
    temporaryFiles: fakeBrowserTemporaryFiles,
    webSockets: createWebSockets(WebSocket),
  };

  const signInResult = localStorage.getItem(previewSettingKeys.signInResult);
  if (signInResult) {
    localStorage.removeItem(previewSettingKeys.signInResult);
    await storeSession(services, JSON.parse(signInResult));
  }

  addSwitchStyles();
  registerApp(services);
}

void startPreview();
