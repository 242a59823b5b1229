import { screen } from '@testing-library/react-native';
import { buildContract } from '@/dev/fake-server/contracts';
import { renderScreen } from '@/tests/render-screen';

test('a contract shows its insurer, type, status, policy number, start date and cap', async () => {
  await renderScreen('/contracts', { records: { contracts: [buildContract()] } });

  expect(await screen.findByRole('button', { name: /Nordlicht Kranken/ })).toHaveTextContent(
    /Outpatient.*AZ-\u20604471902.*Active.*1 Mar 2025.*€3,000/,
  );
});

test('ended contracts are listed after the others', async () => {
  const contracts = [
    buildContract({ id: 'ended', policy_no: 'No. 1', coverage_state: 'ended' }),
    buildContract({ id: 'active', policy_no: 'No. 2' }),
  ];
  await renderScreen('/contracts', { records: { contracts } });

  const [, lastPolicyNumber] = await screen.findAllByText(/No\. \d$/);
  expect(lastPolicyNumber).toHaveTextContent(/No\. 1$/);
});

test.each([
  ['without a contract', []],
  ['with a contract', [buildContract()]],
])('the advisor can be contacted %s', async (_, contracts) => {
  const { user } = await renderScreen('/contracts', { records: { contracts } });

  await user.press(await screen.findByRole('button', { name: /Contact advisor/ }));

  expect(await screen.findByLabelText('Your message')).toBeOnTheScreen();
});
