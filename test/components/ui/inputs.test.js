import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  Button,
  ChipGroup,
  FormTextField,
  SearchField,
  Stepper,
  Switch,
  TextField,
} from '../../../src/components/ui';
import '../../../src/i18n';

function StatefulStepper({ initialValue, ...stepperProps }) {
  const [value, setValue] = useState(initialValue);
  return <Stepper label="Guests" value={value} onChange={setValue} {...stepperProps} />;
}

function InvalidForm() {
  const { control, setError } = useForm({ defaultValues: { title: 'Five-a-side' } });
  return (
    <>
      <FormTextField control={control} name="title" label="Title" />
      <Button label="Save" onPress={() => setError('title', { message: 'That title is taken' })} />
    </>
  );
}

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" loading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a stepper disables Increase at its maximum', async () => {
  await render(<StatefulStepper initialValue={4} max={5} />);

  await userEvent.press(screen.getByRole('button', { name: 'Increase Guests' }));

  expect(screen.getByRole('button', { name: 'Increase Guests' })).toBeDisabled();
});

test.each([
  ['250', '250'],
  ['9999', '300'],
  ['2a5', '25'],
  ['', ''],
])('a stepper shows typed %j as %j', async (text, expected) => {
  await render(<StatefulStepper initialValue={10} min={5} max={300} editable />);

  await fireEvent.changeText(screen.getByLabelText('Guests'), text);

  expect(screen.getByLabelText('Guests')).toHaveDisplayValue(expected);
});

test('an emptied stepper shows its minimum after losing focus', async () => {
  await render(<StatefulStepper initialValue={10} min={5} editable />);

  await userEvent.clear(screen.getByLabelText('Guests'));

  expect(screen.getByLabelText('Guests')).toHaveDisplayValue('5');
});

test('Show password reveals the text', async () => {
  await render(<TextField label="Password" secureTextEntry />);

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a form field shows its error', async () => {
  await render(<InvalidForm />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByRole('alert')).toHaveTextContent('That title is taken');
});

test('Clear search empties the query', async () => {
  const onChangeText = jest.fn();
  await render(
    <SearchField placeholder="Search members" value="Ana" onChangeText={onChangeText} />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('a checked switch reports false when pressed', async () => {
  const onChange = jest.fn();
  await render(<Switch label="Reminder" value onChange={onChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Reminder', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('a chip group reports the value of the pressed tab', async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'upcoming', label: 'Upcoming' },
    { value: 'chat', label: 'Chat', badgeCount: 3 },
  ];
  await render(
    <ChipGroup label="Sections" options={options} value="upcoming" onChange={onChange} />,
  );

  await userEvent.press(screen.getByRole('tab', { name: 'Chat, 3 unread', selected: false }));

  expect(onChange).toHaveBeenCalledWith('chat');
});
