import { screen, waitFor } from '@testing-library/react-native';
import { buildContract, buildInsuredPerson } from '@/dev/fake-server/contracts';
import { submittedFields } from '@/dev/fake-server/invoices';
import { buildProfile } from '@/dev/fake-server/profile';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { UPLOAD_URL_PATTERN } from '@/dev/fake-server/uploads';
import type { Invoice } from '@/features/invoices/queries';
import type { Schemas } from '@/lib/api/schemas';
import { renderInvoice } from '@/tests/render-invoice';
import { scanPages } from '@/tests/scan-actions';
import { fillField, pressButton } from '@/tests/user-actions';

const SUBMIT = 'Submit to insurer';
const CONFIRMATION = /Your invoice is on its way/;
const submitUrl = /\/submit$/;
const unknownFields: Partial<Invoice> = {
  accepts_outcome: true,
  latest_submission: { id: 'first', outcome: 'unknown' },
};
const sendingFields: Partial<Invoice> = {
  editable: false,
  latest_submission: { id: 'first', outcome: 'sending' },
};

function renderWithTwoMatches() {
  const contracts = [buildContract(), buildContract({ id: 'elbtal', insurer_name: 'Elbtal' })];
  const fields = { contract_id: null, matching_contract_ids: contracts.map(({ id }) => id) };
  return renderInvoice('/review', fields, { contracts });
}

async function renderWithSubLimit() {
  const subLimits = [{ id: 'glasses', name: 'Glasses', cap_eur: '500.00' }];
  const contracts = [buildContract({ sub_limits: subLimits })];
  const app = await renderInvoice('/review', {}, { contracts });
  await screen.findByText('Sub-limit');
  return app;
}

async function renderWithChildContract(type: Schemas['Category']) {
  const child = buildInsuredPerson({ id: 'child' });
  const contracts = [
    buildContract(),
    buildContract({ id: '2', type, insured_person_id: child.id }),
  ];
  const app = await renderInvoice('/review', {}, { contracts, insuredPersons: [child] });
  await screen.findByText('Nordlicht Kranken');
  return app;
}

test('Submit first saves the field that is still being typed in', async () => {
  const { user, invoice } = await renderInvoice('/review', { amount_eur: null });
  await user.type(await screen.findByLabelText('Amount'), '85', { skipBlur: true });

  await pressButton(SUBMIT);

  await screen.findByText(CONFIRMATION);
  expect(invoice.amount_eur).toBe('85.00');
});

test('the confirmation asks for permission to send notifications', async () => {
  const { server } = await renderInvoice('/review');
  await screen.findByText('Nordlicht Kranken');
  expect(server.records.pushToken).toBeNull();

  await pressButton(SUBMIT);

  await waitFor(() => expect(server.records.pushToken).not.toBeNull());
});

test('a second press during the request sends nothing more', async () => {
  const { user, server, listPostedBodies } = await renderInvoice('/review');
  server.mock.onPost(submitUrl).reply(() => new Promise(() => undefined));
  const button = await screen.findByRole('button', { name: SUBMIT });

  await user.press(button);
  await user.press(button);

  expect(button).toBeBusy();
  expect(listPostedBodies('submit')).toHaveLength(1);
});

test('offline, Submit says that it needs a connection and keeps the input', async () => {
  const { services, listPostedBodies } = await renderInvoice('/review');
  await screen.findByText('Nordlicht Kranken');
  services.network.setConnected(false);

  await fillField('Provider', 'Praxis Sommer');
  await pressButton(SUBMIT);

  expect(await screen.findByRole('alert', { name: /needs a connection/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Provider')).toHaveDisplayValue('Praxis Sommer');
  expect(listPostedBodies('submit')).toEqual([]);
});

test('a lost reply still leads to the confirmation, without a second request', async () => {
  const { server, invoice, listPostedBodies } = await renderInvoice('/review');
  server.mock.onPost(submitUrl).reply(() => {
    Object.assign(invoice, submittedFields);
    return [504];
  });

  await pressButton(SUBMIT);

  expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
  expect(listPostedBodies('submit')).toHaveLength(1);
});

test('after a timeout, the invoice is read-only while the send continues', async () => {
  const { server, invoice } = await renderInvoice('/review');
  server.mock.onPost(submitUrl).reply(() => {
    Object.assign(invoice, sendingFields);
    return buildProblemReply(504, 'mail_timeout');
  });

  await pressButton(SUBMIT);

  expect(await screen.findByText('Your invoice is being sent')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SUBMIT })).toBeDisabled();
  expect(screen.getByLabelText('Amount')).toBeDisabled();
});

test('a late acceptance leads to the confirmation', async () => {
  const { invoice, publishChange } = await renderInvoice('/review', sendingFields);
  await screen.findByText('Your invoice is being sent');

  Object.assign(invoice, submittedFields);
  publishChange();

  expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
});

test('a refused mail is explained and can be tried again', async () => {
  const { server, invoice } = await renderInvoice('/review');
  server.mock.onPost(submitUrl).reply(() => {
    invoice.latest_submission = { id: 'first', outcome: 'refused' };
    return buildProblemReply(502, 'mail_refused');
  });

  await pressButton(SUBMIT);

  expect(await screen.findByText('The last attempt failed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SUBMIT })).toBeEnabled();
});

test.each([
  ['an unknown outcome', unknownFields],
  ['a duplicate warning', { duplicate_of: { id: 'other', reference: 'S-ACDEFGHJ' } }],
])('after %s, cancelling the question sends nothing', async (_, fields) => {
  const { listPostedBodies } = await renderInvoice('/review', fields);

  await pressButton(SUBMIT);
  await pressButton('Cancel');

  expect(listPostedBodies('submit')).toEqual([]);
});

test('a confirmed resend names the submission with the unknown outcome', async () => {
  const { listPostedBodies } = await renderInvoice('/review', unknownFields);

  await pressButton(SUBMIT);
  await pressButton('Send again');

  await screen.findByText(CONFIRMATION);
  expect(listPostedBodies('submit')).toEqual([{ previous_submission_id: 'first' }]);
});

test('a resend does not acknowledge a submission that the user has not seen', async () => {
  const { invoice, listPostedBodies } = await renderInvoice('/review', unknownFields);
  await pressButton(SUBMIT);
  await screen.findByText('Send it again?');
  invoice.latest_submission = { id: 'from-another-device', outcome: 'unknown' };

  await pressButton('Send again');

  await waitFor(() =>
    expect(listPostedBodies('submit')).toEqual([{ previous_submission_id: 'first' }]),
  );
});

test('a rejected invoice is resubmitted without a question', async () => {
  const { listPostedBodies } = await renderInvoice('/review', {
    status: 'rejected',
    latest_submission: { id: 'rejected', outcome: 'accepted' },
  });

  await pressButton(SUBMIT);

  await screen.findByText(CONFIRMATION);
  expect(listPostedBodies('submit')).toEqual([{ previous_submission_id: 'rejected' }]);
});

test('a duplicate is sent once the user confirms it', async () => {
  const duplicate = { id: 'other', reference: 'S-ACDEFGHJ' };
  await renderInvoice('/review', { duplicate_of: duplicate });

  await pressButton(SUBMIT);
  await pressButton('Send anyway');

  expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
});

test('the warning about a deleted duplicate does not offer to open it', async () => {
  await renderInvoice('/review', { duplicate_of: { id: null, reference: 'S-ACDEFGHJ' } });

  expect(await screen.findByText('You may have sent this already')).toBeOnTheScreen();
  expect(screen.queryByText('View that invoice')).toBeNull();
});

test('a missing IBAN is asked for, and then the invoice is sent', async () => {
  const profile = buildProfile({ iban: null });
  await renderInvoice('/review', {}, { profile });

  await pressButton(SUBMIT);
  await fillField('Your IBAN', 'de89 3704 0044 0532 0130 00');
  await pressButton(/^Save and/);

  expect(await screen.findByText('DE89 •••• 3000')).toBeOnTheScreen();
});

test.each([
  ['Mia Hoffmann', 'child'],
  ['Lena Hoffmann', null],
])('with a child insured too, Submit asks who was treated and saves %s', async (name, id) => {
  const { user, invoice } = await renderWithChildContract('outpatient');

  await pressButton(SUBMIT);
  await user.press(await screen.findByLabelText(new RegExp(`^${name},`)));
  await pressButton('Save and send');

  await screen.findByText(CONFIRMATION);
  expect(invoice.insured_person_id).toBe(id);
});

test("a child's contract of another category causes no question", async () => {
  await renderWithChildContract('dental');

  await pressButton(SUBMIT);

  expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
});

test('an unanswered sub-limit is asked for before the invoice is sent', async () => {
  const { user, invoice } = await renderWithSubLimit();

  await pressButton(SUBMIT);
  await user.press(await screen.findByRole('radio', { name: /Glasses/ }));
  await pressButton('Save and send');

  await screen.findByText(CONFIRMATION);
  expect(invoice.sub_limit_id).toBe('glasses');
});

test('the sub-limit is not asked for again after "None of these"', async () => {
  const { user } = await renderWithSubLimit();
  await pressButton('Sub-limit');
  await user.press(await screen.findByRole('radio', { name: 'None of these' }));

  await pressButton(SUBMIT);

  expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
});

test('the confirmation leads on to the next scan', async () => {
  await renderInvoice('/review');
  await pressButton(SUBMIT);

  await pressButton('Scan the next invoice');

  expect(await screen.findByRole('button', { name: 'Gallery' })).toBeOnTheScreen();
});

test('the picker preselects no contract', async () => {
  await renderWithTwoMatches();

  await pressButton(SUBMIT);

  expect(await screen.findByRole('button', { name: 'Select a contract' })).toBeDisabled();
});

test('a contract that was picked in the form is not asked for again', async () => {
  const { user } = await renderWithTwoMatches();
  await pressButton(/Choose a contract/);
  await user.press(await screen.findByRole('radio', { name: /Elbtal/ }));
  await pressButton('Use this contract');

  await pressButton(SUBMIT);

  expect(await screen.findByText('Your invoice is on its way to Elbtal.')).toBeOnTheScreen();
});

test('Submit is off while new pages wait to be uploaded', async () => {
  const { invoice, server, restartApp } = await renderInvoice('/review');
  await pressButton(/^Scan again/);
  server.mock.onPut(UPLOAD_URL_PATTERN).reply(...buildProblemReply(503, 'service_unavailable'));
  await scanPages(1);

  await restartApp(`/invoice/${invoice.id}/review`);

  await screen.findByRole('button', { name: /^New pages/ });
  expect(screen.getByRole('button', { name: SUBMIT })).toBeDisabled();
});
