import { screen } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';

import { pressButton } from '../../support';
import { fillDetails, pressControl, renderEditor } from './support';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function setDeviceCalendar(languageTag, calendar) {
  getLocales.mockReturnValue([{ languageTag }]);
  getCalendars.mockReturnValue([{ calendar, uses24hourClock: true, firstWeekday: 7 }]);
}

beforeEach(() => setDeviceCalendar('fa-IR', 'persian'));

test.each([
  ['fa-IR', 'persian'],
  ['fa-IR', 'gregory'],
  ['th-TH', 'buddhist'],
  ['ar-SA', 'islamic-umalqura'],
  ['en-US', 'japanese'],
])('the date picker is Gregorian for %s with the %s calendar', async (languageTag, calendar) => {
  setDeviceCalendar(languageTag, calendar);
  await renderEditor();

  await pressButton(/^First date,/);

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});

test('saves a date picked in a later month', async () => {
  const app = await renderEditor();
  await fillDetails();

  await pressButton(/^First date,/);
  await pressButton('Next month');
  await pressControl('radio', /^Sunday,? 28 February$/);
  await pressButton('Done');
  await pressButton('Save series');

  const [request] = app.server.getRequests('POST /groups/{id}/series');
  expect(request.body.anchorDate).toBe('2027-02-28');
});

test('a day before the minimum date is disabled', async () => {
  await renderEditor();

  await pressButton(/^First date,/);

  expect(screen.getByRole('radio', { name: /^Saturday,? 9 January$/ })).toBeDisabled();
});
