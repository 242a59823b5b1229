import { screen } from '@testing-library/react-native';
import { getAdapter } from 'axios';
import type { FakeServices } from '@/dev/fake-services';
import { findReviewScreen, scanPages, setSampleInvoicePhoto } from '../scan-actions';
import { dropRequest } from '../upload-queue-harness';
import { launchApp, startServer } from './support';

function prepareDevice(services: FakeServices) {
  setSampleInvoicePhoto(services);
  // In airplane mode no request leaves the device, whatever the app believes about its state.
  services.httpClient.defaults.adapter = async (request) =>
    (await services.network.isConnected()) ? getAdapter('http')(request) : dropRequest(request);
}

test('a scan in airplane mode is waiting to upload, and reaches Review once online', async () => {
  const server = await startServer();
  const account = await server.createAccount();
  const { services } = await launchApp(server, {
    account,
    location: '/scan',
    prepare: prepareDevice,
  });
  services.network.setConnected(false);

  await scanPages(1);
  expect(await screen.findByText(/waiting to upload/)).toBeOnTheScreen();
  services.network.setConnected(true);

  await findReviewScreen();
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('120.00');
});
