import { screen, waitFor } from '@testing-library/react-native';
import type { FakeServer } from '@/dev/fake-server';
import { buildInvoice } from '@/dev/fake-server/invoices';
import { renderScreen } from '@/tests/render-screen';
import { capturePages, findReviewScreen } from '@/tests/scan-actions';
import { listStoredPages } from '@/tests/upload-queue-harness';
import { pressButton } from '@/tests/user-actions';

/** Presses "Done" and returns the pages that reached the server. */
async function finishScan(server: FakeServer, pageCount: number) {
  await pressButton(`Done (${pageCount})`);
  await findReviewScreen();
  return listStoredPages(server.records);
}

describe('camera', () => {
  test('the shutter is disabled after the fifth page', async () => {
    await renderScreen('/scan');

    await capturePages(5);

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  test('no temporary file remains after a capture', async () => {
    const { services } = await renderScreen('/scan');

    await capturePages(1);

    expect(services.temporaryFiles.listUris()).toEqual([]);
  });

  test('a retake keeps the position of the page', async () => {
    const { server } = await renderScreen('/scan');
    await capturePages(2);

    await pressButton('Check 2 pages');
    await pressButton('Previous page');
    await pressButton('Retake');
    await pressButton('Take photo');
    await screen.findByRole('heading', { name: 'Page 3 of up to 5' });

    expect(await finishScan(server, 2)).toEqual(['1: photo 3', '2: photo 2']);
  });

  test('the pages after a removed one move up', async () => {
    const { server } = await renderScreen('/scan');
    await capturePages(3);

    await pressButton('Check 3 pages');
    await pressButton('Previous page');
    await pressButton('Remove page');

    expect(await finishScan(server, 2)).toEqual(['1: photo 1', '2: photo 3']);
  });

  test('the light can be turned on', async () => {
    const { services } = await renderScreen('/scan');

    await pressButton('Turn light on');

    await screen.findByRole('button', { name: 'Turn light off' });
    expect(screen.UNSAFE_getByType(services.camera.Preview).props.isTorchOn).toBe(true);
  });

  test('a failed capture is reported', async () => {
    const { services } = await renderScreen('/scan');
    jest.spyOn(services.camera, 'takePhoto').mockRejectedValue(new Error('Capture failed'));

    await pressButton('Take photo');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That photo didn’t work/);
  });

  test('a camera that did not start can be started again', async () => {
    const { services } = await renderScreen('/scan', {
      prepare: (context) => (context.services.camera.isAvailable = false),
    });
    await screen.findByText('The camera didn’t start');

    services.camera.isAvailable = true;
    await pressButton('Try again');

    expect(
      await screen.findByRole('button', { name: 'Take photo', disabled: false }),
    ).toBeOnTheScreen();
  });
});

describe('without camera permission', () => {
  const renderDeniedScreen = () =>
    renderScreen('/scan', { prepare: ({ services }) => (services.camera.isPermitted = false) });

  test('links to the system settings', async () => {
    const { services } = await renderDeniedScreen();

    await pressButton('Open Settings');

    expect(services.camera.openedSettingsCount).toBe(1);
  });

  test('a scan can be made from the gallery', async () => {
    const { server, services } = await renderDeniedScreen();
    services.filePicker.selectedFiles = ['front', 'back'];

    await pressButton('Choose from gallery');

    expect(await finishScan(server, 2)).toEqual(['1: front', '2: back']);
  });

  test('the camera appears when the user returns with the permission', async () => {
    const { services } = await renderDeniedScreen();
    await pressButton('Open Settings');

    services.camera.isPermitted = true;
    services.appLifecycle.setState('active');

    expect(await screen.findByText('Keep all four corners in the frame')).toBeOnTheScreen();
  });
});

describe('gallery', () => {
  test('photos beyond the fifth page are left out with a notice', async () => {
    const { services } = await renderScreen('/scan');
    services.filePicker.selectedFiles = [...'abcdef'];

    await pressButton('Gallery');

    expect(await screen.findByRole('alert')).toHaveTextContent(/up to 5 pages/);
    expect(screen.getByRole('button', { name: 'Done (5)' })).toBeOnTheScreen();
  });

  test('a photo that cannot be converted is reported and never sent', async () => {
    const { server, services } = await renderScreen('/scan');
    services.filePicker.selectedFiles = ['heic original', 'jpeg'];
    jest.spyOn(services.imageCompressor, 'compressPhoto').mockRejectedValueOnce(new Error('HEIC'));

    await pressButton('Gallery');

    expect(await screen.findByRole('alert')).toHaveTextContent(/choose another picture/);
    expect(await finishScan(server, 1)).toEqual(['1: jpeg']);
  });

  test('photos picked while Android destroyed the app join their scan', async () => {
    const { restartApp, server, services } = await renderScreen('/scan');
    await capturePages(1);
    const pickPhotos = jest
      .spyOn(services.filePicker, 'pickPhotos')
      .mockReturnValue(new Promise(() => undefined));
    await pressButton('Gallery');
    await waitFor(() => expect(pickPhotos).toHaveBeenCalledWith(4));

    services.filePicker.pendingPhotos = ['picked'];
    await restartApp();

    expect(await finishScan(server, 2)).toEqual(['1: photo 1', '2: picked']);
  });
});

describe('PDF', () => {
  test('is uploaded unchanged as soon as it is picked', async () => {
    const { server, services } = await renderScreen('/scan');
    services.filePicker.selectedFiles = ['%PDF-1.7'];

    await pressButton('PDF');

    await findReviewScreen();
    expect(listStoredPages(server.records)).toEqual(['1: %PDF-1.7']);
  });

  test('cannot be added to photos', async () => {
    await renderScreen('/scan');
    await capturePages(1);

    await pressButton('PDF');

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t be combined with photos/);
  });

  test('is refused above 7,000,000 bytes', async () => {
    const { services } = await renderScreen('/scan');
    services.filePicker.selectedFiles = [new Uint8Array(7_000_001)];

    await pressButton('PDF');

    expect(await screen.findByRole('alert')).toHaveTextContent(/larger than 7 MB/);
  });
});

describe('an interrupted scan', () => {
  async function crashDuringThirdPage() {
    const app = await renderScreen('/scan');
    await capturePages(2);
    const compressPhoto = jest.spyOn(app.services.imageCompressor, 'compressPhoto');
    compressPhoto.mockReturnValueOnce(new Promise(() => undefined));
    await pressButton('Take photo');
    await waitFor(() => expect(compressPhoto).toHaveBeenCalled());
    await app.restartApp('/scan');
    return app;
  }

  test('is offered again with the pages that were stored', async () => {
    const { server } = await crashDuringThirdPage();

    await pressButton('Continue scan');

    expect(await finishScan(server, 2)).toEqual(['1: photo 1', '2: photo 2']);
  });

  test('leaves no temporary file after the next launch', async () => {
    const { services } = await crashDuringThirdPage();

    await waitFor(() => expect(services.temporaryFiles.listUris()).toEqual([]));
  });

  test('stays in the list when the user starts a new one', async () => {
    const { restartApp, server } = await crashDuringThirdPage();
    await pressButton('Start a new scan');
    await capturePages(1);
    await finishScan(server, 1);

    await restartApp('/invoices');

    expect(await screen.findByText('2 pages · not finished yet')).toBeOnTheScreen();
  });
});

describe('closing the screen', () => {
  async function closeScan(choice: RegExp) {
    const { user } = await renderScreen('/scan');
    await capturePages(1);
    await pressButton('Close');
    await pressButton(choice);
    await user.press(await screen.findByRole('tab', { name: 'Invoices' }));
    await screen.findByRole('heading', { name: 'Invoices' });
  }

  test('"Finish later" keeps a row that continues the scan', async () => {
    await closeScan(/Finish later/);

    await pressButton(/not finished yet/);

    expect(await screen.findByRole('heading', { name: 'Page 2 of up to 5' })).toBeOnTheScreen();
  });

  test('"Discard scan" removes the pages', async () => {
    await closeScan(/Discard scan/);

    expect(screen.queryByText('New scan')).not.toBeOnTheScreen();
  });
});

test('pages for an existing invoice create no second invoice', async () => {
  const invoice = buildInvoice({ status: 'review' });
  const { server } = await renderScreen(`/scan?invoiceId=${invoice.id}`, {
    records: { invoices: [invoice] },
  });
  await capturePages(2);

  await finishScan(server, 2);

  expect(server.records.invoices).toMatchObject([{ id: invoice.id, page_count: 2 }]);
});
