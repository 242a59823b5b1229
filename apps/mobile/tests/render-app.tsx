import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import path from 'node:path';
import { ServicesContext, type Services } from '@/services/context';

const routeContext = getMockContext(path.resolve(__dirname, '../app'));

async function launchApp(services: Services, location: string) {
  // Replies, sockets and timers update the whole app at any time, not only inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await renderAsync(
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} location={location} />
    </ServicesContext>,
  );
}

/** Launches the whole app at `location`, with real timers. */
export async function renderApp(services: Services, location = '/') {
  await launchApp(services, location);

  return {
    user: userEvent.setup(),
    /** Ends the app and launches it again on the same device. */
    async restartApp(nextLocation = '/') {
      await screen.unmountAsync();
      await launchApp(services, nextLocation);
    },
  };
}
