import { screen, waitFor } from '@testing-library/react-native';
import type { FakeServer } from '@/dev/fake-server';
import { buildInvoice } from '@/dev/fake-server/invoices';
import { buildProfile } from '@/dev/fake-server/profile';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { addUploadRoutes, UPLOAD_URL_PATTERN } from '@/dev/fake-server/uploads';
import { storeSession } from '@/dev/store-session';
import { renderScreen } from '@/tests/render-screen';
import { capturePages, findReviewScreen, scanPages } from '@/tests/scan-actions';
import { listStoredPages } from '@/tests/upload-queue-harness';
import { pressButton } from '@/tests/user-actions';

const WAITING_ROW = 'New scan, 2 pages · waiting to upload';

function failUploads(server: FakeServer, ...problem: Parameters<typeof buildProblemReply>) {
  server.mock.onPut(UPLOAD_URL_PATTERN).reply(...buildProblemReply(...problem));
}

async function scanOffline() {
  const app = await renderScreen('/scan', {
    prepare: ({ services }) => services.network.setConnected(false),
  });
  await scanPages(2);
  await screen.findByRole('heading', { name: 'Your scan is waiting to upload' });
  return app;
}

async function scanWithFailingUploads(...problem: Parameters<typeof buildProblemReply>) {
  const app = await renderScreen('/scan', {
    prepare: ({ server }) => failUploads(server, ...problem),
  });
  await scanPages(2);
  return app;
}

describe('a scan made offline', () => {
  test('says that the upload needs the app to be open', async () => {
    await scanOffline();

    expect(screen.getByText(/while Salbei is open/)).toBeOnTheScreen();
  });

  test('opens Review on reconnect while the user waits on it', async () => {
    const { services } = await scanOffline();

    services.network.setConnected(true);

    expect(await findReviewScreen()).toBeOnTheScreen();
    expect(screen.queryByText('Your scan is ready to review.')).not.toBeOnTheScreen();
  });

  test('leads to Review by a toast while another screen is open', async () => {
    const { services } = await scanOffline();
    await pressButton('Review later');

    services.network.setConnected(true);
    await pressButton('Review');

    expect(await findReviewScreen()).toBeOnTheScreen();
  });

  test('arrives complete and opens Review after a restart', async () => {
    const { restartApp, server, services } = await scanOffline();

    await restartApp('/invoices');
    await pressButton(WAITING_ROW);
    services.network.setConnected(true);

    await findReviewScreen();
    expect(listStoredPages(server.records)).toEqual(['1: photo 1', '2: photo 2']);
  });

  test('arrives after the cache directory was emptied', async () => {
    const { server, services } = await scanOffline();

    services.temporaryFiles.deleteAllFiles();
    services.network.setConnected(true);

    await findReviewScreen();
    expect(listStoredPages(server.records)).toEqual(['1: photo 1', '2: photo 2']);
  });

  test('needs no file path at the next launch, when the directories may have moved', async () => {
    const { restartApp, server, services } = await scanOffline();
    const readFile = jest.spyOn(services.temporaryFiles, 'readFile');
    const openDatabase = jest.spyOn(services.databases, 'openDatabase');

    await restartApp();
    services.network.setConnected(true);

    await waitFor(() => expect(listStoredPages(server.records)).toHaveLength(2));
    expect(readFile).not.toHaveBeenCalled();
    expect(openDatabase.mock.calls).toEqual([
      [expect.not.stringContaining('/'), expect.anything()],
    ]);
  });

  test('is gone after the user discards it', async () => {
    const { restartApp } = await scanOffline();

    await pressButton('Discard scan');
    await pressButton('Discard');
    await screen.findByRole('tab', { name: 'Invoices' });
    await restartApp('/invoices');

    await screen.findByRole('heading', { name: 'Invoices' });
    expect(screen.queryByText('New scan')).not.toBeOnTheScreen();
  });
});

test('a return to the foreground retries at once', async () => {
  const { server, services } = await scanWithFailingUploads(503, 'service_unavailable');
  await waitFor(() => expect(server.mock.history.put).not.toHaveLength(0));
  await screen.findByRole('button', { name: 'Try now' });
  addUploadRoutes(server);

  services.appLifecycle.setState('active');

  // No timer runs before this one, so the backoff cannot be the cause.
  await new Promise((resolve) => setImmediate(resolve));
  expect(listStoredPages(server.records)).toHaveLength(2);
});

describe('after a 401', () => {
  async function signInAgain(profile = buildProfile()) {
    const { restartApp, server, services } = await scanWithFailingUploads(401, 'unauthenticated');
    await screen.findByText(/signed out/);
    addUploadRoutes(server);
    server.records.profile = profile;
    await storeSession(services, { token: 'second-token', profile });
    await restartApp('/invoices');
    await screen.findByRole('heading', { name: 'Invoices' });
    return server;
  }

  test('the scan resumes for the same account', async () => {
    const { records } = await signInAgain();

    await waitFor(() => expect(listStoredPages(records)).toEqual(['1: photo 1', '2: photo 2']));
  });

  test('another account neither sees nor uploads the scan', async () => {
    const { mock } = await signInAgain(buildProfile({ id: 'another-account' }));

    await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
    expect(screen.queryByText('New scan')).not.toBeOnTheScreen();
    expect(mock.history.put).toHaveLength(1);
  });
});

describe('a refused page', () => {
  test('shows the reason', async () => {
    await scanWithFailingUploads(422, 'image_undecodable');

    expect(await screen.findByRole('alert')).toHaveTextContent(/This photo is damaged/);
  });

  test('can be replaced without scanning the others again', async () => {
    const { server } = await scanWithFailingUploads(422, 'image_undecodable');
    await pressButton('Replace page 1');
    addUploadRoutes(server);

    await pressButton('Take photo');
    await screen.findByRole('heading', { name: 'Page 3 of up to 5' });
    await pressButton('Done (2)');

    await findReviewScreen();
    expect(listStoredPages(server.records)).toEqual(['1: photo 3', '2: photo 2']);
  });
});

test('a scan that was refused as a whole can be tried again', async () => {
  const { server } = await scanWithFailingUploads(403, 'consent_required');
  await screen.findByText(/We need your consent/);
  addUploadRoutes(server);

  await pressButton('Try again');

  expect(await findReviewScreen()).toBeOnTheScreen();
});

test('a scan whose pages were replaced says what trying again does', async () => {
  await scanWithFailingUploads(422, 'pages_missing');

  expect(await screen.findByRole('alert')).toHaveTextContent(/this scan replaces them/);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

describe('discarding new pages whose upload has begun', () => {
  async function openDiscardSheet() {
    const invoice = buildInvoice();
    await renderScreen(`/scan?invoiceId=${invoice.id}`, {
      records: { invoices: [invoice] },
      prepare: ({ server }) => failUploads(server, 503, 'service_unavailable'),
    });
    await scanPages(1);
    await pressButton('Discard scan');
  }

  test('warns that earlier pages may have been replaced', async () => {
    await openDiscardSheet();

    expect(await screen.findByText(/may already have been replaced/)).toBeOnTheScreen();
  });

  test('shows the pages that the invoice has now', async () => {
    await openDiscardSheet();

    await pressButton('Discard');

    expect(await screen.findByLabelText('Picture of page 1')).toBeOnTheScreen();
  });
});

describe('new pages whose page 1 was retaken after a refusal', () => {
  async function retakeRefusedPage() {
    const invoice = buildInvoice();
    await renderScreen(`/scan?invoiceId=${invoice.id}`, {
      records: { invoices: [invoice] },
      prepare: ({ server }) => failUploads(server, 422, 'image_undecodable'),
    });
    await scanPages(1);
    await pressButton('Replace page 1');
    await pressButton('Take photo');
    await screen.findByRole('heading', { name: 'Page 2 of up to 5' });
  }

  test("the scanner's discard action warns about the earlier pages", async () => {
    await retakeRefusedPage();

    await pressButton('Close');

    expect(await screen.findByText(/may already have been replaced/)).toBeOnTheScreen();
  });

  test('the sheet that removes the only page warns about the earlier pages', async () => {
    await retakeRefusedPage();

    await pressButton(/^Check /);

    expect(await screen.findByText(/may already have been replaced/)).toBeOnTheScreen();
  });
});

test('new pages that were never queued are discarded without a warning', async () => {
  const invoice = buildInvoice();
  await renderScreen(`/scan?invoiceId=${invoice.id}`, { records: { invoices: [invoice] } });
  await capturePages(1);

  await pressButton('Close');

  await screen.findByText('Discard scan');
  expect(screen.queryByText(/may already have been replaced/)).not.toBeOnTheScreen();
});
