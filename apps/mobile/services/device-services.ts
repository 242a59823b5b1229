import { createHttpClient } from '@/lib/api/http-client';
import { deviceAppLifecycle } from './app-lifecycle';
import { deviceAppSwitcher } from './app-switcher';
import { deviceAppearance } from './appearance';
import { createAppleSignIn } from './apple-sign-in';
import { deviceCamera } from './camera';
import { deviceClock } from './clock';
import type { Services } from './context';
import { deviceDatabases } from './databases';
import { deviceDatePicker } from './date-picker';
import { deviceFilePicker } from './file-picker';
import { deviceFileSharing } from './file-sharing';
import { createGoogleSignIn } from './google-sign-in';
import { deviceImageCompressor } from './image-compressor';
import { deviceLocalAuthentication } from './local-authentication';
import { deviceNetwork } from './network';
import { deviceNotifications } from './notifications';
import { devicePdfExport } from './pdf-export';
import { deviceSecureStore } from './secure-store';
import { deviceTemporaryFiles } from './temporary-files';
import { createWebSockets } from './web-sockets';

export function createDeviceServices(apiUrl: string): Services {
  return {
    appearance: deviceAppearance,
    appLifecycle: deviceAppLifecycle,
    appSwitcher: deviceAppSwitcher,
    camera: deviceCamera,
    clock: deviceClock,
    databases: deviceDatabases,
    datePicker: deviceDatePicker,
    filePicker: deviceFilePicker,
    fileSharing: deviceFileSharing,
    httpClient: createHttpClient(apiUrl),
    identityProviders: [
      createAppleSignIn(),
      createGoogleSignIn({
        webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
        iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      }),
    ].filter((provider) => provider !== null),
    imageCompressor: deviceImageCompressor,
    localAuthentication: deviceLocalAuthentication,
    network: deviceNetwork,
    notifications: deviceNotifications,
    pdfExport: devicePdfExport,
    secureStore: deviceSecureStore,
    temporaryFiles: deviceTemporaryFiles,
    webSockets: createWebSockets(WebSocket),
  };
}
