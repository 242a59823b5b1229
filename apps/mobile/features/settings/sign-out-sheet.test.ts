import { screen } from '@testing-library/react-native';
import { renderScreen } from '@/tests/render-screen';
import { capturePages } from '@/tests/scan-actions';
import { pressButton } from '@/tests/user-actions';

test('a confirmed sign-out leads to the start screen', async () => {
  await renderScreen('/settings');

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByRole('button', { name: /Midwife/ })).toBeOnTheScreen();
});

test('the sheet warns about a scan that has not been uploaded', async () => {
  const { restartApp } = await renderScreen('/scan');
  await capturePages(1);
  await restartApp('/settings');

  await pressButton('Sign out');

  expect(await screen.findByText(/1 scan has not been uploaded yet/)).toBeOnTheScreen();
});
