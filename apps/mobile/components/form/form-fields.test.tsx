import { zodResolver } from '@hookform/resolvers/zod';
import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  FormAmountField,
  FormCheckbox,
  FormDateField,
  FormSegmentedControl,
  FormSelectField,
  FormTextField,
} from '@/components';
import { createFakeServices } from '@/dev/fake-services';
import { allowBlank, amountSchema, calendarDateSchema } from '@/lib/forms';
import { i18n } from '@/lib/i18n';
import { ServicesContext } from '@/services/context';
import { pickDate } from '@/tests/pick-date';

const schema = z.object({
  amount: allowBlank(amountSchema),
  date: allowBlank(calendarDateSchema),
  password: z.string(),
  insurer: z.string(),
  quantity: z.number(),
  consent: z.boolean(),
});
const defaultValues = {
  amount: '',
  date: '',
  password: '',
  insurer: '',
  quantity: 50,
  consent: false,
};
const quantities = [50, 100].map((value) => ({ value, label: String(value) }));

function ExampleForm({ onSubmit }: { onSubmit: (values: z.output<typeof schema>) => void }) {
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues });
  return (
    <>
      <FormAmountField control={control} name="amount" label="Amount" warning="Hard to read." />
      <FormDateField control={control} name="date" label="Date" clearable />
      <FormTextField control={control} name="password" label="Password" secureTextEntry />
      <FormSelectField
        control={control}
        name="insurer"
        label="Insurer"
        options={[{ value: 'tk', label: 'Techniker' }]}
      />
      <FormSegmentedControl
        control={control}
        name="quantity"
        label="Quantity"
        options={quantities}
      />
      <FormCheckbox control={control} name="consent" label="I agree" />
      <Button label="Save" onPress={handleSubmit(onSubmit)} />
    </>
  );
}

/** Returns a function that submits the form and resolves to the submitted values. */
function renderForm() {
  const onSubmit = jest.fn();
  render(
    <ServicesContext value={createFakeServices()}>
      <ExampleForm onSubmit={onSubmit} />
    </ServicesContext>,
  );
  return async () => {
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    return onSubmit.mock.lastCall?.[0];
  };
}

test.each([
  ['14,99', 'de'],
  ['14,99', 'en'],
  ['14.99', 'de'],
])('%s typed in %s is submitted as 14.99', async (text, language) => {
  await i18n.changeLanguage(language);
  const submitForm = renderForm();

  await userEvent.type(screen.getByLabelText('Amount'), text);

  expect(await submitForm()).toMatchObject({ amount: '14.99' });
});

test('leaving an amount field shows how its text was understood', async () => {
  renderForm();

  await userEvent.type(screen.getByLabelText('Amount'), '3.000');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3000.00');
});

test('a translated error replaces the warning of an invalid field', async () => {
  const submitForm = renderForm();
  await userEvent.type(screen.getByLabelText('Amount'), '1,2,3');

  await submitForm();

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount like 120.00.');
  expect(screen.queryByText('Hard to read.')).toBeNull();
});

test('a picked date is submitted as a calendar date', async () => {
  const submitForm = renderForm();

  await pickDate('Date', '2025-03-01');

  expect(await submitForm()).toMatchObject({ date: '2025-03-01' });
});

test('a cleared date is submitted as null', async () => {
  const submitForm = renderForm();
  await pickDate('Date', '2025-03-01');

  await userEvent.press(screen.getByRole('button', { name: 'Clear Date' }));

  expect(await submitForm()).toMatchObject({ date: null });
});

test('a select field speaks the chosen option as its value', async () => {
  renderForm();

  await userEvent.press(screen.getByRole('button', { name: 'Insurer' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Techniker' }));

  expect(screen.getByRole('button', { name: 'Insurer' })).toHaveAccessibilityValue({
    text: 'Techniker',
  });
});

test('a segmented control submits the value of the pressed segment', async () => {
  const submitForm = renderForm();

  await userEvent.press(screen.getByRole('radio', { name: '100' }));

  expect(await submitForm()).toMatchObject({ quantity: 100 });
});

test('a ticked checkbox is submitted as true', async () => {
  const submitForm = renderForm();

  await userEvent.press(screen.getByRole('checkbox', { name: 'I agree' }));

  expect(await submitForm()).toMatchObject({ consent: true });
});

test('a password is masked until the user shows it', async () => {
  renderForm();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
