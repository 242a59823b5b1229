import { createHttpClient } from '@/lib/api/http-client';
import type { Services } from '@/services/context';
import { FakeAppLifecycle } from './services/fake-app-lifecycle';
import { FakeAppSwitcher } from './services/fake-app-switcher';
import { FakeAppearance } from './services/fake-appearance';
import { FakeCamera } from './services/fake-camera';
import { FakeClock } from './services/fake-clock';
import { FakeDatabases } from './services/fake-databases';
import { FakeDatePicker } from './services/fake-date-picker';
import { FakeFilePicker } from './services/fake-file-picker';
import { FakeFileSharing } from './services/fake-file-sharing';
import { FakeImageCompressor } from './services/fake-image-compressor';
import { FakeIdentityProvider } from './services/fake-identity-provider';
import { FakeLocalAuthentication } from './services/fake-local-authentication';
import { FakeNetwork } from './services/fake-network';
import { FakeNotifications } from './services/fake-notifications';
import { FakePdfExport } from './services/fake-pdf-export';
import { FakeSecureStore } from './services/fake-secure-store';
import { FakeTemporaryFiles } from './services/fake-temporary-files';
import { FakeWebSockets } from './services/fake-web-sockets';
import { createMemoryStorage } from './services/memory-storage';

/** Narrows each service that tests control to the type of its stand-in. */
export interface FakeServices extends Services {
  appLifecycle: FakeAppLifecycle;
  appSwitcher: FakeAppSwitcher;
  appearance: FakeAppearance;
  camera: FakeCamera;
  clock: FakeClock;
  databases: FakeDatabases;
  filePicker: FakeFilePicker;
  fileSharing: FakeFileSharing;
  localAuthentication: FakeLocalAuthentication;
  network: FakeNetwork;
  notifications: FakeNotifications;
  pdfExport: FakePdfExport;
  temporaryFiles: FakeTemporaryFiles;
  webSockets: FakeWebSockets;
}

/** A stand-in for every device capability. `storage` holds what survives a restart of the app. */
export function createFakeServices(
  apiUrl = 'https://api.salbei.test',
  storage = createMemoryStorage(),
): FakeServices {
  const temporaryFiles = new FakeTemporaryFiles();
  return {
    appearance: new FakeAppearance(),
    appLifecycle: new FakeAppLifecycle(),
    appSwitcher: new FakeAppSwitcher(),
    camera: new FakeCamera((number) => temporaryFiles.createFile(`photo ${number}`)),
    clock: new FakeClock(),
    databases: new FakeDatabases(),
    datePicker: new FakeDatePicker(),
    filePicker: new FakeFilePicker(temporaryFiles),
    fileSharing: new FakeFileSharing(),
    httpClient: createHttpClient(apiUrl),
    identityProviders: [new FakeIdentityProvider('apple'), new FakeIdentityProvider('google')],
    imageCompressor: new FakeImageCompressor(temporaryFiles),
    localAuthentication: new FakeLocalAuthentication(),
    network: new FakeNetwork(),
    notifications: new FakeNotifications(),
    pdfExport: new FakePdfExport(),
    secureStore: new FakeSecureStore(storage),
    temporaryFiles,
    webSockets: new FakeWebSockets(),
  };
}
