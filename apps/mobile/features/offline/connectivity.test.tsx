import { onlineManager } from '@tanstack/react-query';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { createFakeServer } from '@/dev/fake-server';
import { createFakeServices } from '@/dev/fake-services';
import { ServicesContext } from '@/services/context';
import { useConnectivityMonitor } from './connectivity';
import { OfflineBanner } from './offline-banner';

jest.useFakeTimers();

function MonitoredBanner() {
  useConnectivityMonitor();
  return <OfflineBanner />;
}

async function renderBanner() {
  const services = createFakeServices();
  const { mock } = createFakeServer(services.httpClient);
  await renderAsync(
    <ServicesContext value={services}>
      <MonitoredBanner />
    </ServicesContext>,
  );
  return { mock, network: services.network };
}

test('the banner appears when the device loses its connection', async () => {
  const { network } = await renderBanner();

  await act(async () => network.setConnected(false));

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('the banner disappears when the device reconnects', async () => {
  const { network } = await renderBanner();
  await act(async () => network.setConnected(false));

  await act(async () => network.setConnected(true));

  expect(screen.queryByText('You are offline')).not.toBeOnTheScreen();
});

test('the banner stays while the server is unreachable', async () => {
  const { mock } = await renderBanner();
  mock.onGet('/health').networkError();
  await act(async () => onlineManager.setOnline(false));

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('the banner disappears by itself when the server answers again', async () => {
  await renderBanner();
  await act(async () => onlineManager.setOnline(false));

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.queryByText('You are offline')).not.toBeOnTheScreen();
});
