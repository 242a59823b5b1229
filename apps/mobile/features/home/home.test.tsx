import { screen } from '@testing-library/react-native';
import { buildBudget, buildContract, buildInsuredPerson } from '@/dev/fake-server/contracts';
import { buildInvoice } from '@/dev/fake-server/invoices';
import { buildProfile } from '@/dev/fake-server/profile';
import { buildProblemReply } from '@/dev/fake-server/replies';
import type { Contract } from '@/features/contracts/queries';
import { renderScreen } from '@/tests/render-screen';

function renderHome(...contracts: Contract[]) {
  return renderScreen('/home', { records: { contracts } });
}

test('the greeting uses the first name without a title', async () => {
  await renderScreen('/home', {
    records: { profile: buildProfile({ name: 'Dr. med. Ayşe Kaya' }) },
  });

  expect(await screen.findByRole('heading', { name: 'Hello, Ayşe' })).toBeOnTheScreen();
});

test('the empty state opens the contract form', async () => {
  const { user } = await renderHome();
  await screen.findByText('Add your first contract');

  await user.press(screen.getByRole('button', { name: 'Add contract' }));

  expect(await screen.findByRole('heading', { name: 'New contract' })).toBeOnTheScreen();
});

test('an unsent invoice is listed without a contract', async () => {
  const invoice = buildInvoice({ status: 'draft', provider_name: 'Praxis Sommer' });
  await renderScreen('/home', { records: { invoices: [invoice] } });
  await screen.findByText('Add your first contract');

  expect(await screen.findByText('Praxis Sommer')).toBeOnTheScreen();
});

test('the budget card shows the remaining, used and pending amounts of the window', async () => {
  await renderHome(buildContract());

  expect(await screen.findByRole('button', { name: /Nordlicht Kranken/ })).toHaveTextContent(
    /€2,140\.00.*remaining until 28 Feb 2027.*Used€860\.00.*Pending€310\.00/,
  );
});

test('a further contract has its own ring', async () => {
  const budget = buildBudget({ used_eur: '198.00', pending_eur: '0.00', remaining_eur: '802.00' });
  await renderHome(
    buildContract(),
    buildContract({ id: 'dental', budget_cap_eur: '1000.00', budget }),
  );

  const name = '€802 of €1,000 remaining, €198 used, €0 pending';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('a contract without a cap shows no remaining amount', async () => {
  await renderHome(
    buildContract({ budget_cap_eur: null, budget: buildBudget({ remaining_eur: null }) }),
  );

  await screen.findByRole('img', { name: 'No cap, €860 used, €310 pending' });
  expect(screen.queryByText(/remaining/)).not.toBeOnTheScreen();
});

test('an upcoming contract says when its budget becomes available', async () => {
  const budget = buildBudget({ window_start: '2026-04-01' });
  await renderHome(buildContract({ coverage_state: 'upcoming', budget }));

  expect(await screen.findByText('available from 1 Apr 2026')).toBeOnTheScreen();
});

test('an ended contract shows no budget', async () => {
  await renderHome(buildContract({ coverage_state: 'ended' }));

  await screen.findByText('No active contract');
  expect(screen.queryByText('€2,140.00')).not.toBeOnTheScreen();
});

test("a family member's contract is named after the person", async () => {
  const child = buildInsuredPerson();
  const contracts = [buildContract({ insured_person_id: child.id })];
  await renderScreen('/home', { records: { contracts, insuredPersons: [child] } });

  expect(await screen.findByText('Mia · Outpatient · Nordlicht Kranken')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { user, server } = await renderScreen('/home', {
    prepare: ({ server }) =>
      server.mock.onGet('/contracts').reply(...buildProblemReply(500, 'internal_error')),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  server.mock.onGet('/contracts').reply(200, [buildContract()]);

  await user.press(retryButton);

  expect(await screen.findByText('€2,140.00')).toBeOnTheScreen();
});

test('scanning stays available while the contracts cannot be loaded', async () => {
  await renderScreen('/home', {
    prepare: ({ server }) => server.mock.onGet('/contracts').networkError(),
  });
  await screen.findByRole('button', { name: 'Try again' });

  expect(screen.getByRole('button', { name: 'Scan invoice' })).toBeEnabled();
});

test('the steps are explained until the first invoice', async () => {
  await renderHome(buildContract());
  await screen.findByText('€2,140.00');

  expect(await screen.findByText('How it works')).toBeOnTheScreen();
});
