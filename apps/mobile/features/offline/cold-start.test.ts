import { screen } from '@testing-library/react-native';
import { buildContract } from '@/dev/fake-server/contracts';
import { renderScreen } from '@/tests/render-screen';

async function loadContractList() {
  const contracts = [buildContract({ insurer_name: 'Elbtal Versicherung' })];
  const app = await renderScreen('/contracts', { records: { contracts } });
  await screen.findByText(/Elbtal Versicherung/);
  return app;
}

test('a list opens from the cache, with the banner, at a cold start in airplane mode', async () => {
  const { server, services, restartApp } = await loadContractList();
  server.records.contracts = [];
  services.network.setConnected(false);

  await restartApp('/contracts');

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByText(/Elbtal Versicherung/)).toBeOnTheScreen();
});

test('a list opens from the cache, with the banner, while the server is unreachable', async () => {
  const { server, restartApp } = await loadContractList();
  server.mock.resetHandlers();
  server.mock.onAny().networkError();

  await restartApp('/contracts');

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByText(/Elbtal Versicherung/)).toBeOnTheScreen();
});

test('a list is fetched again when the device reconnects', async () => {
  const { server, services } = await loadContractList();
  services.network.setConnected(false);
  server.records.contracts = [buildContract({ insurer_name: 'Alpenland Kranken' })];

  services.network.setConnected(true);

  expect(await screen.findByText(/Alpenland Kranken/)).toBeOnTheScreen();
});
