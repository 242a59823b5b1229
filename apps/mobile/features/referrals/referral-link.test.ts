import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildReferralCode } from '@/dev/fake-server/partners';
import { buildProfile } from '@/dev/fake-server/profile';
import { storeSession } from '@/dev/store-session';
import { renderScreen } from '@/tests/render-screen';
import { fillField, pressButton } from '@/tests/user-actions';

const FIELD_LABEL = 'Referral code (optional)';
const newPatient = buildProfile({ onboarding_complete: false, health_data_consent: false });

async function continueToCodeField() {
  await pressButton('Continue');
  await screen.findByText('Step 2 of 3');
  await pressButton('Continue');
  return screen.findByLabelText(FIELD_LABEL);
}

describe('referral link', () => {
  test('fills in the code after sign-up and a restart', async () => {
    const { services, restartApp } = await renderScreen('/r/k7m4qx', {
      isSignedIn: false,
      records: { profile: newPatient },
    });
    await screen.findByText('Who are you?');

    await storeSession(services, { token: 'session-token', profile: newPatient });
    await restartApp();

    expect(await continueToCodeField()).toHaveDisplayValue('K7M4QX');
  });

  test('fills in the code while onboarding is open', async () => {
    await renderScreen('/', { records: { profile: newPatient } });
    await continueToCodeField();

    router.push('/r/K7M4QX');

    await waitFor(() => expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('K7M4QX'));
  });

  test('tells an existing account that codes are for new patients', async () => {
    await renderScreen('/r/K7M4QX', { records: { profile: buildProfile({ role: 'midwife' }) } });

    expect(await screen.findByText(/for patients who are new/)).toBeOnTheScreen();
  });

  test('names a malformed code as such', async () => {
    await renderScreen('/r/K7M', { isSignedIn: false });

    expect(await screen.findByText(/has no valid code/)).toBeOnTheScreen();
  });
});

describe('code field', () => {
  async function openCodeField(referralCode = buildReferralCode()) {
    const context = await renderScreen('/', { records: { profile: newPatient, referralCode } });
    await continueToCodeField();
    return context;
  }

  test('discloses the commission of a midwife', async () => {
    await openCodeField();

    await fillField(FIELD_LABEL, ' k7m 4qx');

    expect(await screen.findByText(/midwife receives a commission of €50/)).toBeOnTheScreen();
  });

  test('names a practice without a disclosure', async () => {
    await openCodeField(buildReferralCode({ commission_eur: undefined }));

    await fillField(FIELD_LABEL, 'K7M4QX');

    await screen.findByText('Recommended by Praxis Morgenrot');
    expect(screen.queryByText(/commission/)).toBeNull();
  });

  test.each(['AAAAAA', 'K7M'])('names %s as unknown', async (code) => {
    await openCodeField();

    await fillField(FIELD_LABEL, code);

    expect(await screen.findByText(/We don’t know this code/)).toBeOnTheScreen();
  });

  test('says that it cannot check a code while offline', async () => {
    const { services } = await openCodeField();
    services.network.setConnected(false);

    await fillField(FIELD_LABEL, 'K7M4QX');

    expect(await screen.findByText(/can’t check this code/)).toBeOnTheScreen();
  });
});
