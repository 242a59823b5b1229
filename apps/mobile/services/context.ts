import type { AxiosInstance } from 'axios';
import { createContext } from 'react';
import { useRequiredContext } from '@/lib/use-required-context';
import type { AppLifecycle } from './app-lifecycle';
import type { AppSwitcher } from './app-switcher';
import type { Appearance } from './appearance';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Databases } from './databases';
import type { DatePicker } from './date-picker';
import type { FilePicker } from './file-picker';
import type { FileSharing } from './file-sharing';
import type { ImageCompressor } from './image-compressor';
import type { IdentityProvider } from './identity-provider';
import type { LocalAuthentication } from './local-authentication';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PdfExport } from './pdf-export';
import type { SecureStore } from './secure-store';
import type { TemporaryFiles } from './temporary-files';
import type { WebSockets } from './web-sockets';

/** Everything that the app needs from outside its JavaScript. The entry point supplies it. */
export interface Services {
  appearance: Appearance;
  appLifecycle: AppLifecycle;
  appSwitcher: AppSwitcher;
  camera: Camera;
  clock: Clock;
  databases: Databases;
  datePicker: DatePicker;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  /** Carries the server's address and no session. Features call `useApiClient` instead. */
  httpClient: AxiosInstance;
  /** Only those that work on this device and in this build. */
  identityProviders: IdentityProvider[];
  imageCompressor: ImageCompressor;
  localAuthentication: LocalAuthentication;
  network: Network;
  notifications: Notifications;
  pdfExport: PdfExport;
  secureStore: SecureStore;
  temporaryFiles: TemporaryFiles;
  webSockets: WebSockets;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
