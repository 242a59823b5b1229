import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '@/tests/render-screen';
import { fillField, pressButton } from '@/tests/user-actions';

const MESSAGE = 'Which tariff covers osteopathy?';

async function openFilledForm() {
  const { server } = await renderScreen('/contracts');
  await pressButton('Contact advisor');
  await fillField('Your message', MESSAGE);
  return server;
}

/** Sends the form without a connection, and returns the ids of this and all later attempts. */
async function sendWithoutConnection() {
  const server = await openFilledForm();
  const requestIds: string[] = [];
  server.mock.onPost('/advisor-requests').reply((request) => {
    requestIds.push(JSON.parse(request.data).id);
    return [504];
  });
  await pressButton('Send message');
  await screen.findByText(/This needs a connection/);
  return requestIds;
}

test('the message and phone number are sent', async () => {
  const server = await openFilledForm();
  await fillField('Phone (optional)', '040 123456');

  await pressButton('Send message');

  await screen.findByText('Message sent');
  expect(server.records.advisorRequests).toMatchObject([{ message: MESSAGE, phone: '040 123456' }]);
});

test('the confirmation closes without a discard prompt', async () => {
  await openFilledForm();
  await pressButton('Send message');

  await pressButton('Done');

  expect(await screen.findByRole('heading', { name: 'Contracts' })).toBeOnTheScreen();
});

test('an empty message has an error', async () => {
  await renderScreen('/advisor');

  await pressButton('Send message');

  expect(await screen.findByRole('alert')).toHaveTextContent('Please fill this in.');
});

test('a retry of the same message keeps the request id', async () => {
  const requestIds = await sendWithoutConnection();

  await pressButton('Send message');

  await waitFor(() => expect(requestIds).toEqual([requestIds[0], requestIds[0]]));
});

test('a message that is edited after a failure gets a new request id', async () => {
  const requestIds = await sendWithoutConnection();

  await fillField('Your message', `${MESSAGE} And glasses?`);
  await pressButton('Send message');

  await waitFor(() => expect(new Set(requestIds).size).toBe(2));
});
