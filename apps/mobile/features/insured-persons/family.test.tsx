import { screen } from '@testing-library/react-native';
import { buildInsuredPerson } from '@/dev/fake-server/contracts';
import { buildProblemReply } from '@/dev/fake-server/replies';
import { pickDate } from '@/tests/pick-date';
import { renderScreen } from '@/tests/render-screen';
import { fillField, pressButton } from '@/tests/user-actions';

async function openFilledForm() {
  const context = await renderScreen('/family');
  await pressButton('Add family member');
  await fillField('First and last name', 'Emil Hoffmann');
  await pickDate('Date of birth', '2025-11-20');
  return context;
}

async function openEditForm() {
  const context = await renderScreen('/family', {
    records: { insuredPersons: [buildInsuredPerson()] },
  });
  await pressButton(/Mia Hoffmann/);
  return context;
}

test('a family member who is added with consent appears in the list', async () => {
  const { user } = await openFilledForm();

  await user.press(screen.getByRole('checkbox'));
  await pressButton('Save');

  const name = 'Emil Hoffmann, Born 20 Nov 2025';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('nothing is sent without the consent', async () => {
  const { server } = await openFilledForm();

  await pressButton('Save');

  await screen.findByText('We need this consent to add the person.');
  expect(server.records.insuredPersons).toEqual([]);
});

test('a corrected name appears in the list', async () => {
  await openEditForm();

  await fillField('First and last name', 'Mia Sophie Hoffmann');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Mia Sophie Hoffmann/ })).toBeOnTheScreen();
});

test('removing the last family member returns to the empty list', async () => {
  await openEditForm();

  await pressButton('Remove family member');
  await pressButton('Remove');

  expect(await screen.findByText('Submit for your family too')).toBeOnTheScreen();
});

test('a refused removal says why', async () => {
  const { server } = await openEditForm();
  server.mock
    .onDelete(/^\/insured-persons\/[^/]+$/)
    .reply(...buildProblemReply(409, 'insured_person_in_use'));

  await pressButton('Remove family member');
  await pressButton('Remove');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t be removed/);
});
