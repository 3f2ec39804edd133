import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { Sheet, TextField } from '../../../src/components/ui';
import { advanceTime, renderInApp } from '../../support';

const isAndroid = Platform.OS === 'android';
const field = <TextField label="Note" autoFocus />;

test('a field on a screen uses the native autoFocus', async () => {
  await renderInApp(field);

  expect(screen.getByLabelText('Note')).toHaveProp('autoFocus', true);
});

test('a field in a sheet uses the native autoFocus except on Android', async () => {
  await renderInApp(<Sheet visible>{field}</Sheet>);

  expect(screen.getByLabelText('Note')).toHaveProp('autoFocus', !isAndroid);
});

test('on Android a field in a sheet is focused after the sheet is shown', async () => {
  await renderInApp(<Sheet visible>{field}</Sheet>);
  await advanceTime(1_000);
  TextInput.prototype.focus.mockClear();

  await fireEvent(screen.container.queryAll(({ type }) => type === 'Modal')[0], 'show');
  await advanceTime(1_000);

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
