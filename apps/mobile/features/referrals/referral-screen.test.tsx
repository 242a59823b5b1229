import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { buildReferral } from '@/dev/fake-server/partners';
import { buildProfile } from '@/dev/fake-server/profile';
import type { Schemas } from '@/lib/api/schemas';
import { renderScreen } from '@/tests/render-screen';
import { pressButton } from '@/tests/user-actions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const practice = buildProfile({ role: 'practice' });

function renderReferralTab(referrals: Schemas['Referral'][] = []) {
  return renderScreen('/referral', {
    records: { profile: buildProfile({ role: 'midwife' }), referrals },
  });
}

test('shares the code and the link with the disclosure', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });
  await renderReferralTab();

  await pressButton('Share code');

  const message = expect.stringMatching(
    /K7M4QX: https:\/\/salbei.example\/r\/K7M4QX\n\n.*commission of €50/,
  );
  expect(share).toHaveBeenLastCalledWith({ message });
});

test('copies the invitation when the share sheet fails', async () => {
  jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('no share target'));
  await renderReferralTab();

  await pressButton('Share code');

  await screen.findByText(/Invitation copied/);
  expect(setStringAsync).toHaveBeenLastCalledWith(expect.stringContaining('/r/K7M4QX'));
});

test('copies the code', async () => {
  await renderReferralTab();

  await pressButton('Copy code');

  await screen.findByText('Code copied');
  expect(setStringAsync).toHaveBeenLastCalledWith('K7M4QX');
});

test('says how to get the first referral', async () => {
  await renderReferralTab();

  expect(await screen.findByText(/^Share your code/)).toBeOnTheScreen();
});

test('lists a referral with its commission', async () => {
  await renderReferralTab([
    buildReferral({
      status: 'contracted',
      commission: { amount_eur: '50.00', status: 'approved' },
    }),
  ]);

  expect(await screen.findByLabelText(/^Referral 1, .*€50.00, Approved$/)).toBeOnTheScreen();
});

test('requests older referrals at the end of the list', async () => {
  const referrals = Array.from({ length: 60 }, (_, index) => buildReferral({ number: 60 - index }));
  const { server } = await renderReferralTab(referrals);

  fireEvent(await screen.findByText('Referral 60'), 'endReached');

  const expectedRequest = expect.objectContaining({ params: { limit: 50, before_number: 11 } });
  await waitFor(() => expect(server.mock.history.get).toContainEqual(expectedRequest));
});

test('lists the referral of a practice without an amount', async () => {
  const referrals = [buildReferral({ status: 'contracted' })];
  await renderScreen('/referrals', { records: { profile: practice, referrals } });

  expect(await screen.findByLabelText('Referral 1, 8 Jan 2027, Has contract')).toBeOnTheScreen();
});

test('leads a practice without referrals to its flyer', async () => {
  await renderScreen('/referrals', { records: { profile: practice } });

  await pressButton('View your flyer');

  expect(await screen.findByRole('button', { name: 'Save PDF' })).toBeOnTheScreen();
});
