import { screen } from '@testing-library/react-native';
import * as Localization from 'expo-localization';

import { apiClient } from '../../../src/api/client';
import { buildGroupDetail, buildId, GROUP_ID, pressButton, renderApp } from '../../support';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(() => [{ languageTag: 'en-GB', decimalSeparator: '.' }]),
}));

const EXPORT_ROUTE = 'GET /groups/{id}/attendance-export';
const EXPORTED_FILE = { fileName: 'attendance.csv', content: '\uFEFF"Date"\r\n' };
const OMAR = { userId: buildId(1), displayName: 'Omar Said', avatarUrl: null };

const buildOccurrenceAttendance = (day, overrides) => ({
  id: buildId(day),
  title: 'Five-a-side',
  localStartsAt: `2027-01-0${day}T19:00:00`,
  attendedCount: 9,
  isAttendanceMissing: false,
  ...overrides,
});

function renderAnalytics(overrides) {
  return renderApp({
    route: `/groups/${GROUP_ID}?tab=analytics`,
    handlers: {
      'GET /groups/{id}': buildGroupDetail({ role: 'admin' }),
      'GET /groups/{id}/analytics': {
        averageAttendance: 9,
        occurrences: [buildOccurrenceAttendance(1)],
        flaggedMembers: [],
        memberRates: [],
        ...overrides,
      },
      [EXPORT_ROUTE]: EXPORTED_FILE,
    },
  });
}

test('rounds the average to one decimal', async () => {
  await renderAnalytics({ averageAttendance: 28 / 3 });

  expect(await screen.findByText('9.3')).toBeOnTheScreen();
});

test('shows no average while every occurrence is unmarked', async () => {
  const occurrence = buildOccurrenceAttendance(5, { attendedCount: 0, isAttendanceMissing: true });
  await renderAnalytics({ averageAttendance: 0, occurrences: [occurrence] });

  expect(await screen.findByText('Mark attendance to see it')).toBeOnTheScreen();
});

test('labels each bar for screen readers', async () => {
  await renderAnalytics({
    occurrences: [
      buildOccurrenceAttendance(1),
      buildOccurrenceAttendance(8, { attendedCount: 0, isAttendanceMissing: true }),
    ],
  });

  expect(await screen.findByLabelText('1 Jan: 9 attended')).toBeOnTheScreen();
  expect(screen.getByLabelText('8 Jan: not marked')).toBeOnTheScreen();
});

test('shows a member’s rate as a percentage', async () => {
  await renderAnalytics({
    memberRates: [{ ...OMAR, attendanceRate: { attendedCount: 2, occurrenceCount: 3 } }],
  });

  expect(await screen.findByText('67%')).toBeOnTheScreen();
});

test('gives the reason for a flag', async () => {
  await renderAnalytics({ flaggedMembers: [{ ...OMAR, noShowCount: 3, recordCount: 7 }] });

  expect(await screen.findByText('3 no-shows in the last 7 replies')).toBeOnTheScreen();
});

test('links an unmarked occurrence to its attendance sheet', async () => {
  const occurrence = buildOccurrenceAttendance(5, { isAttendanceMissing: true });
  const app = await renderAnalytics({ occurrences: [occurrence] });

  await pressButton(/Five-a-side · 5 Jan/);

  expect(app.getPathname()).toBe(`/events/${occurrence.id}/attendance`);
});

test('explains what will appear before any occurrence has completed', async () => {
  await renderAnalytics({ averageAttendance: null, occurrences: [] });

  expect(await screen.findByText('No attendance yet')).toBeOnTheScreen();
});

test('links to the sheet of an occurrence that nobody attended', async () => {
  const occurrence = buildOccurrenceAttendance(5, { attendedCount: 0 });
  const app = await renderAnalytics({ occurrences: [occurrence] });

  await pressButton(/Did it go ahead/);

  expect(app.getPathname()).toBe(`/events/${occurrence.id}/attendance`);
});

test('shares no file when the export is truncated', async () => {
  const app = await renderAnalytics();
  const data = JSON.stringify(EXPORTED_FILE).slice(0, -2);
  apiClient.defaults.adapter = async (config) => ({ status: 200, data, headers: {}, config });

  await pressButton('Export CSV');

  expect(screen.getByText(/We can’t reach Regulars/)).toBeOnTheScreen();
  expect(app.adapters.sharing.shareFile).not.toHaveBeenCalled();
});

test('shares the exported CSV as a file', async () => {
  const app = await renderAnalytics();

  await pressButton('Export CSV');

  expect(app.adapters.sharing.shareFile).toHaveBeenCalledWith({
    ...EXPORTED_FILE,
    mimeType: 'text/csv',
  });
});

test.each([
  [',', ';'],
  ['.', ','],
])('with the decimal separator %j, exports with %j', async (decimalSeparator, delimiter) => {
  Localization.getLocales.mockReturnValue([{ languageTag: 'en-GB', decimalSeparator }]);
  const app = await renderAnalytics();

  await pressButton('Export CSV');

  expect(app.server.getRequests(EXPORT_ROUTE)[0].params).toEqual({ delimiter });
});
