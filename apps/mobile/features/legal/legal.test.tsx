import { screen } from '@testing-library/react-native';
import { buildOperator } from '@/dev/fake-server/legal';
import { renderScreen } from '@/tests/render-screen';

test("the privacy notice names the server's operator before sign-in", async () => {
  const operator = buildOperator({ name: 'Kräuter AG' });
  await renderScreen('/legal/privacy', { isSignedIn: false, records: { operator } });

  expect(await screen.findByText(/Kräuter AG/)).toBeOnTheScreen();
});

test('the privacy notice is readable while the server is unreachable', async () => {
  await renderScreen('/legal/privacy', {
    isSignedIn: false,
    prepare: ({ server }) => server.mock.onGet('/legal').networkError(),
  });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Your rights' })).toBeOnTheScreen();
});

test('the privacy notice leads to the legal notice', async () => {
  const { user } = await renderScreen('/legal/privacy', { isSignedIn: false });

  await user.press(await screen.findByRole('button', { name: /Legal notice/ }));

  expect(await screen.findByText('Provider under § 5 DDG')).toBeOnTheScreen();
});

test('the legal notice lists only the details that the operator has configured', async () => {
  const operator = buildOperator({ vat_id: 'DE123456789', phone: null });
  await renderScreen('/legal/imprint', { isSignedIn: false, records: { operator } });

  expect(await screen.findByText('DE123456789')).toBeOnTheScreen();
  expect(screen.queryByText('Phone')).not.toBeOnTheScreen();
});
