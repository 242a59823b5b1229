import { screen } from '@testing-library/react-native';
import { buildBudget, buildContract } from '@/dev/fake-server/contracts';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { pickDate } from '@/tests/pick-date';
import { renderScreen } from '@/tests/render-screen';
import { pressButton } from '@/tests/user-actions';
import type { Budget, Contract } from '../queries';

const CONTRACT_PATH = /^\/contracts\/[^/]+$/;

async function openDetail(overrides: Partial<Contract> = {}, earlierBudgets: Budget[] = []) {
  const contract = buildContract(overrides);
  const records = { contracts: [contract], budgets: [...earlierBudgets, contract.budget] };
  const { server } = await renderScreen('/contracts', { records });
  await pressButton(/Nordlicht Kranken/);
  await screen.findByRole('heading', { name: 'Outpatient' });
  return server;
}

test.each([
  ['2026-05-05', 'left, 50 days to go'],
  ['2026-03-17', 'left, 1 day to go'],
  ['2026-03-16', 'left, ends today'],
])('on 16 March 2026 a window that ends on %s says "%s"', async (window_end, caption) => {
  await openDetail({ budget: buildBudget({ window_end }) });

  expect(screen.getByText(caption)).toBeOnTheScreen();
});

test('the switcher shows an earlier window', async () => {
  const earlierBudget = buildBudget({
    window_start: '2023-03-01',
    window_end: '2025-02-28',
    remaining_eur: '415.00',
  });
  await openDetail({}, [earlierBudget]);

  await pressButton('Previous period');

  expect(await screen.findByText('1 Mar 2023 to 28 Feb 2025')).toBeOnTheScreen();
  expect(screen.getByText('€415.00')).toBeOnTheScreen();
});

test('a sub-limit shows what is left of its cap', async () => {
  const amounts = { used_eur: '660.00', pending_eur: '310.00', remaining_eur: '340.00' };
  const subLimit = { id: 'natural', name: 'Natural medicine', cap_eur: '1000.00', ...amounts };
  await openDetail({ budget: buildBudget({ sub_limits: [subLimit] }) });

  expect(screen.getByLabelText(/^Natural medicine/)).toHaveTextContent(/€340 of €1,000 left/);
});

test('ending a contract stores its last covered day', async () => {
  const server = await openDetail();

  await pressButton('End contract');
  await pickDate('Last covered day', '2026-02-28');
  await pressButton('Mark as ended');

  await screen.findByText('Contract ended');
  expect(server.records.contracts).toMatchObject([{ status: 'ended', end_date: '2026-02-28' }]);
});

test('clearing the last covered day warns that nothing more can be submitted', async () => {
  await openDetail();

  await pressButton('End contract');
  await pressButton('Clear Last covered day');

  expect(await screen.findByText(/can’t submit any more invoices/)).toBeOnTheScreen();
});

test('an end before a sent invoice is refused beside the date', async () => {
  const server = await openDetail();
  const errors = [{ field: 'end_date', code: 'excludes_sent_invoice' as const }];
  server.mock.onPatch(CONTRACT_PATH).reply(...buildProblemReply(422, 'validation_failed', errors));

  await pressButton('End contract');
  await pressButton('Mark as ended');

  expect(await screen.findByRole('alert')).toHaveTextContent(/would no longer be covered/);
});

test('reactivating a contract removes its end date', async () => {
  const server = await openDetail({
    status: 'ended',
    coverage_state: 'ended',
    end_date: '2026-02-28',
  });

  await pressButton('Reactivate contract');
  await pressButton('Reactivate');

  await screen.findByText('Contract reactivated');
  expect(server.records.contracts).toMatchObject([{ status: 'active', end_date: null }]);
});

test('deleting a contract returns to the list without it', async () => {
  await openDetail();

  await pressButton('Delete contract');
  await pressButton('Delete');

  expect(await screen.findByText('Add your first contract')).toBeOnTheScreen();
});

test('a refused deletion says that the contract can be ended', async () => {
  const server = await openDetail();
  server.mock.onDelete(CONTRACT_PATH).reply(...buildProblemReply(409, 'contract_has_invoices'));

  await pressButton('Delete contract');
  await pressButton('Delete');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can be ended but not deleted/);
});

test('an unknown contract is reported as not found', async () => {
  await renderScreen('/contract/unknown');

  expect(await screen.findByText('Contract not found')).toBeOnTheScreen();
});
