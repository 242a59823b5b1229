import { screen, waitFor } from '@testing-library/react-native';
import { buildFlyerOrder, CANCEL_ORDER_PATH, FLYER_SVG } from '@/dev/fake-server/partners';
import { buildProfile } from '@/dev/fake-server/profile';
import { buildProblemReply } from '@/dev/fake-server/replies';
import type { Schemas } from '@/lib/api/schemas';
import { renderScreen } from '@/tests/render-screen';
import { fillField, pressButton } from '@/tests/user-actions';

function renderFlyers(flyerOrders: Schemas['FlyerOrder'][] = []) {
  return renderScreen('/flyers', {
    records: { profile: buildProfile({ role: 'practice' }), flyerOrders },
  });
}

describe('PDF', () => {
  test('is the server’s flyer on an A5 page', async () => {
    const { services } = await renderFlyers();

    await pressButton('Save PDF');

    const expectedDocument = {
      fileName: 'Salbei-Flyer.pdf',
      html: expect.stringContaining(FLYER_SVG),
      pageSize: { width: 420, height: 595 },
    };
    await waitFor(() => expect(services.pdfExport.sharedDocuments).toEqual([expectedDocument]));
  });

  test('shows a failure', async () => {
    const { services } = await renderFlyers();
    jest.spyOn(services.pdfExport, 'sharePdf').mockRejectedValue(new Error('disk full'));

    await pressButton('Save PDF');

    expect(await screen.findByText(/PDF couldn’t be created/)).toBeOnTheScreen();
  });
});

describe('order form', () => {
  /** Opens the form, filled in from a shipped order. */
  async function renderOrderForm() {
    const context = await renderFlyers([buildFlyerOrder({ status: 'shipped' })]);
    await pressButton('Order printed');
    await screen.findByLabelText('Postcode');
    return context;
  }

  test('leads to the history with the new order', async () => {
    const { user } = await renderFlyers();

    await pressButton('Order printed');
    await user.press(await screen.findByRole('radio', { name: '200' }));
    await fillField('Street and number', 'Altmarkt 1');
    await fillField('Postcode', '01 067');
    await fillField('City', 'Dresden');
    await pressButton('Order for free');

    expect(
      await screen.findByRole('button', { name: /^200 flyers, .*Dresden, Ordered$/ }),
    ).toBeOnTheScreen();
  });

  test('starts with the address of the latest order', async () => {
    await renderOrderForm();

    expect(screen.getByLabelText('Street and number')).toHaveDisplayValue('Lindenallee 12');
  });

  test('refuses a postcode of four digits', async () => {
    await renderOrderForm();

    await fillField('Postcode', '2009');
    await pressButton('Order for free');

    expect(await screen.findByText('Enter a five-digit postcode.')).toBeOnTheScreen();
  });

  test('repeats the same request after a failure', async () => {
    const { server } = await renderOrderForm();
    server.mock.onPost('/flyer-orders').reply(...buildProblemReply(500, 'internal_error'));
    await pressButton('Order for free');
    await screen.findByRole('alert');

    await pressButton('Order for free');

    const requests = server.mock.history.post;
    await waitFor(() => expect(requests).toHaveLength(2));
    expect(requests[1]?.data).toBe(requests[0]?.data);
  });

  test('warns when the server kept an earlier attempt without the edits', async () => {
    const { server } = await renderOrderForm();
    server.mock.onPost('/flyer-orders').reply(200, buildFlyerOrder({ city: 'Hamburg' }));

    await fillField('City', 'Kiel');
    await pressButton('Order for free');

    expect(await screen.findByText(/first attempt did arrive/)).toBeOnTheScreen();
  });

  test('asks before discarding typed input', async () => {
    await renderOrderForm();

    await fillField('City', 'Kiel');
    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('open order', () => {
  test('is shown in place of the order form', async () => {
    await renderFlyers([buildFlyerOrder()]);

    await pressButton('Order printed');

    expect(await screen.findByText(/You can order again once they are shipped/)).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    await renderFlyers([buildFlyerOrder()]);

    await pressButton(/^100 flyers/);
    await pressButton('Cancel order');

    expect(
      await screen.findByRole('button', { name: /^100 flyers.*Cancelled$/ }),
    ).toBeOnTheScreen();
  });

  test('says so when it was shipped before the cancellation', async () => {
    const { server } = await renderFlyers([buildFlyerOrder()]);
    server.mock.onPost(CANCEL_ORDER_PATH).reply(...buildProblemReply(409, 'illegal_transition'));

    await pressButton(/^100 flyers/);
    await pressButton('Cancel order');

    expect(await screen.findByText(/have already been shipped/)).toBeOnTheScreen();
  });
});
