import { screen, waitFor } from '@testing-library/react-native';
import { buildContract, buildInsuredPerson } from '@/dev/fake-server/contracts';
import { buildInvoice, submittedFields } from '@/dev/fake-server/invoices';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { i18n } from '@/lib/i18n';
import { pickDate } from '@/tests/pick-date';
import { renderInvoice } from '@/tests/render-invoice';
import { fillField, pressButton } from '@/tests/user-actions';

const invoiceUrl = /^\/invoices\/[^/]+$/;
const blankFields = { amount_eur: null, provider_name: null, service_date: null, category: null };

test('the fields, the suggested contract and the estimate are shown', async () => {
  await renderInvoice('/review');

  expect(await screen.findByText('Nordlicht Kranken')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('120.00');
  expect(screen.getByLabelText('Provider')).toHaveDisplayValue('Osteopathie Lindner');
  expect(screen.getByText('4 Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText('about €108.00')).toBeOnTheScreen();
});

test.each([
  ['en', '€120.00'],
  ['de', '120,00€'],
])('in the language %s the amount reads %s', async (language, expected) => {
  await renderInvoice('/review');
  await screen.findByText('Nordlicht Kranken');

  await i18n.changeLanguage(language);

  await waitFor(() => expect(screen.root).toHaveTextContent(expected, { exact: false }));
});

test('only a field with a confidence below 0.7 is highlighted', async () => {
  await renderInvoice('/review', { confidence: { amount: 0.7, provider: 0.69, date: 1 } });

  const highlightedField = await screen.findByHintText(/Hard to read/);

  expect(highlightedField).toHaveDisplayValue('Osteopathie Lindner');
});

test('a failed extraction opens an empty form with a note', async () => {
  await renderInvoice('/review', { ...blankFields, confidence: null });

  expect(await screen.findByText('We couldn’t read this invoice')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('Submit names every blank field and sends nothing', async () => {
  const { listPostedBodies } = await renderInvoice('/review', blankFields);

  await pressButton('Submit to insurer');

  expect(await screen.findAllByText('Please fill this in.')).toHaveLength(4);
  expect(listPostedBodies('submit')).toEqual([]);
});

test('an invoice with missing pages must be scanned again before Submit', async () => {
  await renderInvoice('/review', { page_count: 2 });

  expect(await screen.findByText('Pages are missing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit to insurer' })).toBeDisabled();
});

test('an incomplete invoice can be saved as a draft', async () => {
  const { invoice } = await renderInvoice('/review', blankFields);

  await fillField('Amount', '14,99');
  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  expect(invoice).toMatchObject({ status: 'draft', amount_eur: '14.99', provider_name: null });
});

test('a malformed amount is named beside its field and not saved', async () => {
  const { invoice } = await renderInvoice('/review');

  await fillField('Amount', '12,3,4');

  expect(await screen.findByText('Enter an amount like 120.00.')).toBeOnTheScreen();
  expect(invoice.amount_eur).toBe('120.00');
});

test('an amount that the server refuses stays in its field beside the reason', async () => {
  const { server } = await renderInvoice('/review');
  const error = { field: 'amount_eur', code: 'amount_out_of_range' } as const;
  server.mock.onPatch(invoiceUrl).reply(...buildProblemReply(422, 'validation_failed', [error]));

  await fillField('Amount', '20000');

  expect(await screen.findByText('Enter an amount from €0.01 to €10,000.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20000.00');
});

test("the suggestion follows the server's answer to a new date", async () => {
  const { server, invoice } = await renderInvoice('/review');
  await screen.findByText('Nordlicht Kranken');
  const noMatch = { contract_id: null, matching_contract_ids: [] };
  server.mock
    .onPatch(invoiceUrl)
    .reply(({ data }) => [200, Object.assign(invoice, JSON.parse(data), noMatch)]);

  await pickDate('Service date', '2025-02-20');

  expect(await screen.findByText('No contract covers this date')).toBeOnTheScreen();
});

test('no contract is suggested while a change of the category is unsaved', async () => {
  const { user, services } = await renderInvoice('/review');
  await screen.findByText('Nordlicht Kranken');
  services.network.setConnected(false);

  await user.press(screen.getByRole('radio', { name: 'Dental' }));

  expect(await screen.findByText('We’ll check once your changes are saved.')).toBeOnTheScreen();
  expect(screen.queryByText('Nordlicht Kranken')).toBeNull();
});

describe('an edit made offline', () => {
  async function editOffline() {
    const app = await renderInvoice('', { status: 'draft' });
    await pressButton('Review and submit');
    await screen.findByDisplayValue('Osteopathie Lindner');
    app.services.network.setConnected(false);
    await fillField('Provider', 'Praxis Sommer');
    await screen.findByText(/Your changes are kept on this phone/);
    return app;
  }

  test('is saved on reconnect', async () => {
    const { invoice, services } = await editOffline();

    services.network.setConnected(true);

    await waitFor(() => expect(invoice.provider_name).toBe('Praxis Sommer'));
  });

  test('survives leaving the screen', async () => {
    await editOffline();

    await pressButton('Back');
    await pressButton('Review and submit');

    expect(await screen.findByDisplayValue('Praxis Sommer')).toBeOnTheScreen();
  });

  test('survives a restart, and is saved when Review opens online', async () => {
    const { invoice, services, restartApp } = await editOffline();
    await restartApp();
    services.network.setConnected(true);

    await restartApp(`/invoice/${invoice.id}/review`);

    await waitFor(() => expect(invoice.provider_name).toBe('Praxis Sommer'));
  });

  test('gives way to a newer value on the server when Review opens online', async () => {
    const { invoice, services, restartApp } = await editOffline();
    await restartApp();
    invoice.provider_name = 'Praxis Winter';
    services.network.setConnected(true);

    await restartApp(`/invoice/${invoice.id}/review`);

    expect(await screen.findByDisplayValue('Praxis Winter')).toBeOnTheScreen();
    expect(invoice.provider_name).toBe('Praxis Winter');
  });

  test('gives way to a newer value on the server when a reopened Review reconnects', async () => {
    const { invoice, services, restartApp } = await editOffline();
    await restartApp(`/invoice/${invoice.id}/review`);
    await screen.findByDisplayValue('Praxis Sommer');
    invoice.provider_name = 'Praxis Winter';

    services.network.setConnected(true);

    expect(await screen.findByDisplayValue('Praxis Winter')).toBeOnTheScreen();
    expect(invoice.provider_name).toBe('Praxis Winter');
  });

  test('is saved although another field has changed on the server', async () => {
    const { invoice, services, restartApp } = await editOffline();
    await restartApp(`/invoice/${invoice.id}/review`);
    await screen.findByDisplayValue('Praxis Sommer');
    invoice.amount_eur = '80.00';

    services.network.setConnected(true);

    await waitFor(() => expect(invoice.provider_name).toBe('Praxis Sommer'));
  });

  test.each([
    ['deleted', [], 'No invoices yet'],
    ['submitted', [buildInvoice({ ...submittedFields, provider_name: 'Winter' })], 'Winter'],
  ])('is removed once another device has %s the invoice', async (_name, invoices, listText) => {
    const { invoice, server, services, restartApp } = await editOffline();
    await restartApp('/invoices');
    server.records.invoices = invoices;
    services.network.setConnected(true);
    await screen.findByText(listText);

    // The unchanged invoice would show an edit that is still stored.
    server.records.invoices = [invoice];
    await restartApp(`/invoice/${invoice.id}/review`);

    expect(await screen.findByLabelText('Provider')).toHaveDisplayValue('Osteopathie Lindner');
  });

  test('does not undo a later change from another device once it was saved', async () => {
    const { invoice, services } = await editOffline();
    services.network.setConnected(true);
    await pressButton('Save draft');
    await screen.findByText('Draft saved');
    invoice.provider_name = 'Praxis Winter';

    await pressButton('Review and submit');

    expect(await screen.findByDisplayValue('Praxis Winter')).toBeOnTheScreen();
  });
});

test('new values from the server fill only the fields that the user has not edited', async () => {
  const { user, invoice, publishChange } = await renderInvoice('/review', blankFields);
  await user.type(await screen.findByLabelText('Amount'), '75', { skipBlur: true });

  Object.assign(invoice, { amount_eur: '120.00', provider_name: 'Praxis Sommer' });
  publishChange();

  expect(await screen.findByDisplayValue('Praxis Sommer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('75');
});

test('leaving with unsaved input asks first', async () => {
  const { user } = await renderInvoice('', { status: 'draft' });
  await pressButton('Review and submit');
  await user.type(await screen.findByLabelText('Provider'), 'x', { skipBlur: true });

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('discarded input does not return', async () => {
  const { user } = await renderInvoice('', { status: 'draft' });
  await pressButton('Review and submit');
  await user.type(await screen.findByLabelText('Provider'), 'x', { skipBlur: true });
  await pressButton('Back');
  await pressButton('Discard');

  await pressButton('Review and submit');

  expect(await screen.findByDisplayValue('Osteopathie Lindner')).toBeOnTheScreen();
});

test('person and sub-limit are not asked for where none exist', async () => {
  await renderInvoice('/review');
  await screen.findByText('Nordlicht Kranken');

  expect(screen.queryByText('Treated person')).toBeNull();
  expect(screen.queryByText('Sub-limit')).toBeNull();
});

test('the chosen family member is saved', async () => {
  const child = buildInsuredPerson();
  const app = await renderInvoice('/review', {}, { insuredPersons: [child] });

  await pressButton('Treated person');
  await app.user.press(screen.getByRole('radio', { name: /Mia Hoffmann/ }));

  await waitFor(() => expect(app.invoice.insured_person_id).toBe(child.id));
});

test('the chosen sub-limit is saved', async () => {
  const contracts = [
    buildContract({ sub_limits: [{ id: '1', name: 'Glasses', cap_eur: '500.00' }] }),
  ];
  const app = await renderInvoice('/review', {}, { contracts });

  await pressButton('Sub-limit');
  await app.user.press(screen.getByRole('radio', { name: /Glasses/ }));

  await waitFor(() => expect(app.invoice.sub_limit_id).toBe('1'));
});

test('an invoice with unsaved input is deleted without a second question', async () => {
  const { user } = await renderInvoice('/review');
  await user.type(await screen.findByLabelText('Provider'), 'x', { skipBlur: true });

  await pressButton('Delete invoice');
  await pressButton('Delete');

  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
});
