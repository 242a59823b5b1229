import { screen } from '@testing-library/react-native';
import { buildContract, buildInsuredPerson } from '@/dev/fake-server/contracts';
import type { FakeRecords } from '@/dev/fake-server/records';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { fillContractForm, saveNewContract } from '@/tests/contract-form';
import { pickDate } from '@/tests/pick-date';
import { renderScreen } from '@/tests/render-screen';
import { pinTimeZone } from '@/tests/time-zone';
import { fillField, pressButton } from '@/tests/user-actions';
import type { Contract } from '../queries';

const glasses = { id: 'glasses', name: 'Glasses', cap_eur: '500.00' };
const prevention = { id: 'prevention', name: 'Prevention', cap_eur: '400.00' };

async function openFilledForm(records: Partial<FakeRecords> = {}) {
  const context = await renderScreen('/contracts', { records });
  await pressButton('New contract');
  await fillContractForm();
  return context;
}

async function openEditForm(overrides: Partial<Contract> = {}) {
  const contract = buildContract(overrides);
  const context = await renderScreen(`/contract/${contract.id}`, {
    records: { contracts: [contract] },
  });
  await pressButton('Edit contract');
  return context;
}

async function saveEdit() {
  await pressButton('Save contract');
  await screen.findByRole('heading', { name: 'Outpatient' });
}

test('a saved contract appears in the list', async () => {
  await openFilledForm();

  await saveNewContract();

  expect(await screen.findByRole('button', { name: /Elbtal Versicherung/ })).toBeOnTheScreen();
});

test('the form of a patient without family has no person field', async () => {
  await openFilledForm();

  expect(screen.queryByText('Insured person')).not.toBeOnTheScreen();
});

test('a contract can belong to a family member', async () => {
  const child = buildInsuredPerson();
  const { server, user } = await openFilledForm({ insuredPersons: [child] });

  await pressButton('Insured person');
  await user.press(await screen.findByRole('radio', { name: /Mia Hoffmann/ }));
  await saveNewContract();

  await screen.findByText('Contract saved');
  expect(server.records.contracts).toMatchObject([{ insured_person_id: child.id }]);
});

test('each empty required field has an error', async () => {
  await renderScreen('/contract/new');

  await pressButton('Save contract');

  expect(await screen.findAllByText('Please fill this in.')).toHaveLength(4);
});

test('a changed claims address is shown back before anything is saved', async () => {
  const { server } = await openEditForm();
  await fillField('Email for invoices', ' Belege@Nordlicht.example');

  await pressButton('Save contract');

  expect(await screen.findByText('belege@nordlicht.example')).toBeOnTheScreen();
  expect(server.records.contracts).toEqual([buildContract()]);
});

test('an empty budget is saved as no cap', async () => {
  const { server } = await openEditForm();

  await fillField('Budget', '');
  await saveEdit();

  expect(server.records.contracts).toMatchObject([{ budget_cap_eur: null }]);
});

test('tariff details are saved', async () => {
  const { server, user } = await openFilledForm();

  await pressButton(/Tariff details/);
  await fillField('Reimbursement rate', '90 %');
  await user.press(screen.getByRole('radio', { name: '12 months' }));
  await user.press(screen.getByRole('radio', { name: 'Calendar year' }));
  await pickDate('Last covered day', '2028-12-31');
  await pressButton('Add sub-limit');
  await fillField('Sub-limit 1', 'Natural medicine');
  await fillField('Cap of sub-limit 1', '1.000');
  await saveNewContract();

  await screen.findByText('Contract saved');
  expect(server.records.contracts[0]).toMatchObject({
    reimbursement_percent: 90,
    window_months: 12,
    window_mode: 'calendar_year',
    end_date: '2028-12-31',
    sub_limits: [{ name: 'Natural medicine', cap_eur: '1000.00' }],
  });
});

test('removing a sub-limit keeps the id of the other', async () => {
  const { server } = await openEditForm({ sub_limits: [glasses, prevention] });

  await pressButton('Remove sub-limit 1');
  await saveEdit();

  expect(server.records.contracts[0]?.sub_limits).toEqual([prevention]);
});

test.each([
  ['Reimbursement rate', 'reimbursement_percent', 'percent_out_of_range', /from 1 to 100/],
  ['Cap of sub-limit 2', 'sub_limits.1.cap_eur', 'above_cap', /more than the contract’s budget/],
] as const)('a refusal stands beside the field "%s"', async (label, field, code, message) => {
  const { server } = await openEditForm({ sub_limits: [glasses, prevention] });
  server.mock
    .onPatch(/^\/contracts\/[^/]+$/)
    .reply(...buildProblemReply(422, 'validation_failed', [{ field, code }]));

  await pressButton('Save contract');

  expect(await screen.findByHintText(message)).toHaveAccessibleName(label);
});

test('an edit after a lost reply is saved on the same contract', async () => {
  const { server } = await openFilledForm();
  server.mock.onPost('/contracts').reply((request) => {
    const { contracts } = server.records;
    if (contracts.length > 0) return [200, contracts[0]];
    contracts.push(buildContract(JSON.parse(request.data)));
    return [504];
  });
  await saveNewContract();
  await screen.findByText(/This needs a connection/);

  await fillField('Policy number', '88-120-554');
  await pressButton('Save contract');

  await screen.findByText('Contract saved');
  expect(server.records.contracts).toMatchObject([{ policy_no: '88-120-554' }]);
});

test('leaving with unsaved input asks first', async () => {
  await openFilledForm();

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

describe.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  pinTimeZone(timeZone);

  test('a start date that is saved repeatedly stays the same day', async () => {
    const { server } = await openEditForm({ start_date: '2025-03-01' });

    await saveEdit();
    await pressButton('Edit contract');
    await saveEdit();

    expect(server.records.contracts).toMatchObject([{ start_date: '2025-03-01' }]);
    expect(screen.getByText('1 March 2025')).toBeOnTheScreen();
  });
});
