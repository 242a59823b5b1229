import { screen, waitFor } from '@testing-library/react-native';
import { buildBonusProgram } from '@/dev/fake-server/bonus';
import { buildProfile } from '@/dev/fake-server/profile';
import type { FakeRecords } from '@/dev/fake-server/records';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { listRequestBodies } from '@/tests/list-requests';
import { renderScreen } from '@/tests/render-screen';
import { fillField, pressButton } from '@/tests/user-actions';

const incomplete = { onboarding_complete: false, health_data_consent: false, iban: null };

async function openStep(step: number, records: Partial<FakeRecords> = {}) {
  const app = await renderScreen('/', {
    records: { profile: buildProfile(incomplete), ...records },
  });
  await screen.findByText('Step 1 of 3');
  for (let nextStep = 2; nextStep <= step; nextStep += 1) {
    await pressButton('Continue');
    await screen.findByText(`Step ${nextStep} of 3`);
  }
  return app;
}

async function fillPartnerForm(role: 'practice' | 'midwife') {
  const profile = buildProfile({ ...incomplete, role, practice_name: null });
  const app = await renderScreen('/', { records: { profile } });
  await fillField('Practice name', 'Müller & Söhne');
  await pressButton('Get started');
  return app;
}

test('name and birth date are required', async () => {
  const profile = buildProfile({ ...incomplete, name: null, birth_date: null });
  await openStep(1, { profile });

  await pressButton('Continue');

  expect(await screen.findAllByText('Please fill this in.')).toHaveLength(2);
});

test('an invalid IBAN is named beside its field', async () => {
  await openStep(2);

  await fillField('Your IBAN', 'DE89370400440532013001');
  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(/This IBAN isn’t valid/);
});

test('IBAN and insurer can be skipped', async () => {
  const { server } = await openStep(3);

  expect(server.records).toMatchObject({ profile: { iban: null }, bonusProgram: null });
});

test('going back keeps what was typed', async () => {
  await openStep(2);
  await fillField('Your IBAN', 'de893704');

  await pressButton('Back');
  await pressButton('Continue');

  expect(await screen.findByLabelText('Your IBAN')).toHaveDisplayValue('DE89 3704');
});

test('an interrupted onboarding shows the saved bonus program', async () => {
  await openStep(2, { bonusProgram: buildBonusProgram() });

  expect(await screen.findByLabelText('Member number')).toHaveDisplayValue('A123456780');
});

test('a step that is only partly saved keeps what was typed', async () => {
  const { server } = await openStep(2, { bonusProgram: buildBonusProgram() });
  server.mock.onPut('/bonus-program').reply(500);
  await fillField('Your IBAN', 'DE89370400440532013000');
  await fillField('Member number', 'B987654321');

  await pressButton('Continue');

  await screen.findByText('Something went wrong. Please try again.');
  await pressButton('Back');
  await pressButton('Continue');
  expect(await screen.findByLabelText('Member number')).toHaveDisplayValue('B987654321');
});

test('consent starts unticked and is required', async () => {
  const { server } = await openStep(3);

  await pressButton('Get started');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Without your consent/);
  expect(server.records.profile.health_data_consent).toBe(false);
});

test('an unknown referral code does not block the sign-up', async () => {
  const { user, server } = await openStep(3);
  const refusal = buildProblemReply(422, 'validation_failed', [
    { field: 'referred_by_code', code: 'unknown_referral_code' },
  ]);
  server.mock
    .onPatch('/me')
    .reply(({ data }) => (JSON.parse(data).referred_by_code ? refusal : [200, buildProfile()]));

  await user.press(screen.getByRole('checkbox'));
  await user.paste(screen.getByLabelText(/Referral code/), 'no pe');
  await pressButton('Get started');

  await screen.findByRole('tab', { name: 'Home' });
  expect(listRequestBodies(server, '/me').slice(-2)).toEqual([
    { health_data_consent: true, referred_by_code: 'NOPE' },
    { health_data_consent: true },
  ]);
});

test('the first step offers to sign out', async () => {
  await openStep(1);

  await pressButton('Close');
  await pressButton('Yes, sign out');

  expect(await screen.findByText('Who are you?')).toBeOnTheScreen();
});

test('a practice gives only its two names', async () => {
  const { server } = await fillPartnerForm('practice');

  await waitFor(() =>
    expect(listRequestBodies(server, '/me')).toEqual([
      { name: 'Lena Hoffmann', practice_name: 'Müller & Söhne' },
    ]),
  );
});

test('a midwife must add a payout IBAN', async () => {
  await fillPartnerForm('midwife');

  expect(await screen.findByHintText('Please fill this in.')).toHaveAccessibleName('Your IBAN');
});
