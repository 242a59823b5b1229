import { screen } from '@testing-library/react-native';
import { submittedFields } from '@/dev/fake-server/invoices';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { renderInvoice } from '@/tests/render-invoice';
import { fillField, pressButton } from '@/tests/user-actions';

test('a recorded payment shows on the invoice', async () => {
  await renderInvoice('', submittedFields);

  await pressButton('Record the insurer’s answer');
  await fillField('Reimbursed amount', '99,5');
  await pressButton('Save answer');

  expect(await screen.findByText('€99.50 paid')).toBeOnTheScreen();
});

test('the form says that a payment deletes the images', async () => {
  await renderInvoice('/outcome', submittedFields);

  expect(await screen.findByText(/deletes this invoice’s images after 24 hours/)).toBeOnTheScreen();
});

test.each([/^Paid/, /^Rejected/])('the outcome %s requires its field', async (name) => {
  const { user, listPostedBodies } = await renderInvoice('/outcome', submittedFields);

  await user.press(await screen.findByRole('radio', { name }));
  await pressButton('Save answer');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  expect(listPostedBodies('outcome')).toEqual([]);
});

test('a correction sends only the field of the new outcome', async () => {
  const { user, listPostedBodies } = await renderInvoice('/outcome', {
    ...submittedFields,
    status: 'paid',
    reimbursed_eur: '100.00',
  });

  await user.press(await screen.findByRole('radio', { name: /^Rejected/ }));
  await fillField('Reason', 'Not covered');
  await pressButton('Save answer');

  await screen.findByText('Answer saved');
  expect(listPostedBodies('outcome')).toEqual([
    { status: 'rejected', reject_reason: 'Not covered' },
  ]);
});

test('a refused amount stays in its field beside the reason', async () => {
  const { server } = await renderInvoice('/outcome', submittedFields);
  const error = { field: 'reimbursed_eur', code: 'amount_above_invoice' } as const;
  server.mock.onPost(/\/outcome$/).reply(...buildProblemReply(422, 'validation_failed', [error]));

  await fillField('Reimbursed amount', '500');
  await pressButton('Save answer');

  expect(await screen.findByText('This can’t be more than the invoice amount.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reimbursed amount')).toHaveDisplayValue('500.00');
});
