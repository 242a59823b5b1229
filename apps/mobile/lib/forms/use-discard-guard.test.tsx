import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';

import { Button, DiscardSheet, FormScreen, StackHeader, TextField } from '@/components';

import { useDiscardGuard } from './use-discard-guard';

function NameForm() {
  const [name, setName] = useState('');
  const { discardPrompt, allowLeave } = useDiscardGuard(name !== '');

  function saveName() {
    allowLeave();
    router.back();
  }

  return (
    <FormScreen header={<StackHeader />} footer={<Button label="Save" onPress={saveName} />}>
      <TextField label="Name" value={name} onChangeText={setName} />
      <DiscardSheet {...discardPrompt} />
    </FormScreen>
  );
}

function openForm(name: string) {
  renderRouter({ _layout: () => <Stack />, index: () => null, form: NameForm });
  act(() => router.push('./form'));
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('an untouched form is left without a question', () => {
  openForm('');

  pressButton('Back');

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('keeping on editing keeps the typed text', () => {
  openForm('Lena');

  pressButton('Back');
  pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lena');
});

test('discarding leaves a changed form', () => {
  openForm('Lena');

  pressButton('Back');
  pressButton('Discard');

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('a saved form is left without a question', () => {
  openForm('Lena');

  pressButton('Save');

  expect(screen.queryByLabelText('Name')).toBeNull();
});
