import { focusManager } from '@tanstack/react-query';
import { act, screen, within } from '@testing-library/react-native';

import { advanceTime, pressButton, settleApp } from '../../support';
import { createFakeLocation } from '../../support/fakes/location';
import { pressToggle, queryToggle, renderOccurrence } from './support';

const PROMPT_TITLE = 'Find each other at the venue';
const IN_31_MINUTES = '2027-01-10T18:31:00Z';

const renderWithPermission = (locationOptions, occurrence) =>
  renderOccurrence({ occurrence, adapters: { location: createFakeLocation(locationOptions) } });

const queryMaps = () => screen.queryAllByTestId('map', { includeHiddenElements: true });

test('explains the permission on the first open of a live occurrence, before any map', async () => {
  await renderWithPermission({ permission: 'undetermined' });

  expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  expect(queryMaps()).toHaveLength(0);
});

test('offers Continue as the only button of the explanation', async () => {
  await renderWithPermission({ permission: 'undetermined' });

  const dialog = screen.getAllByLabelText(PROMPT_TITLE).at(-1);
  expect(within(dialog).getByRole('button')).toHaveAccessibleName('Continue');
});

test('shows the map only after the system prompt is answered', async () => {
  const app = await renderWithPermission({ permission: 'undetermined' });
  let answerPrompt;
  app.adapters.location.requestPermission.mockReturnValue(
    new Promise((resolve) => (answerPrompt = resolve)),
  );

  await pressButton('Continue');
  expect(queryMaps()).toHaveLength(0);

  answerPrompt('granted');
  await settleApp();
  expect(queryMaps()).toHaveLength(1);
});

test('does not ask before the window', async () => {
  await renderWithPermission({ permission: 'undetermined' }, { startsAt: IN_31_MINUTES });

  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  expect(queryToggle()).not.toBeOnTheScreen();
});

test('renders the toggle when the window opens', async () => {
  await renderOccurrence({ occurrence: { startsAt: IN_31_MINUTES } });

  await advanceTime(60_000);
  await settleApp();

  expect(queryToggle()).toBeOnTheScreen();
});

test('does not prompt for a cancelled occurrence', async () => {
  await renderWithPermission({ permission: 'undetermined' }, { status: 'cancelled' });

  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});

test('does not ask again after a one-time permission has expired', async () => {
  const app = await renderWithPermission({ permission: 'undetermined' });
  await pressButton('Continue');
  app.adapters.location.permission = 'undetermined';

  await app.restart();
  await settleApp();

  expect(queryToggle()).toBeEnabled();
  expect(app.adapters.location.requestPermission).toHaveBeenCalledTimes(1);
});

test('asks from the toggle after a one-time permission has expired', async () => {
  const app = await renderWithPermission({ permission: 'undetermined' });
  await pressButton('Continue');
  app.adapters.location.permission = 'undetermined';
  await app.restart();
  await settleApp();

  await pressToggle();

  expect(app.adapters.location.requestPermission).toHaveBeenCalledTimes(2);
  expect(queryToggle()).toBeChecked();
});

test('disables the toggle after a denial', async () => {
  await renderWithPermission({ permission: 'undetermined', answer: 'denied' });

  await pressButton('Continue');

  expect(queryToggle()).toBeDisabled();
});

test('opens the settings when the permission is denied', async () => {
  const app = await renderWithPermission({ permission: 'denied' });

  await pressButton('Open settings');

  expect(app.adapters.location.openSettings).toHaveBeenCalled();
});

test('enables the toggle on returning from the settings with the permission', async () => {
  const app = await renderWithPermission({ permission: 'denied' });
  await act(() => focusManager.setFocused(false));

  app.adapters.location.permission = 'granted';
  await act(() => focusManager.setFocused(undefined));
  await settleApp();

  expect(queryToggle()).toBeEnabled();
});

test('neither asks nor lets a read-only member share', async () => {
  await renderWithPermission({ permission: 'undetermined' }, { isReadOnly: true });

  expect(queryToggle()).toBeDisabled();
});
