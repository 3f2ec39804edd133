/** @jest-environment ./test/support/berlin-environment.js */
import { getCalendars, getLocales } from 'expo-localization';

import {
  formatDate,
  formatDateRange,
  formatDay,
  formatDuration,
  formatMonthYear,
  formatRelativeDay,
  formatTime,
  formatTimeRange,
  formatZoneLabel,
  getDayOfMonth,
  toWallClock,
} from '../../src/lib/dates';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

function setDeviceLocale(languageTag, uses24hourClock) {
  getLocales.mockReturnValue([{ languageTag }]);
  getCalendars.mockReturnValue([{ uses24hourClock }]);
}

function setDeviceOffset(utcOffsetMin) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-utcOffsetMin);
}

beforeEach(() => setDeviceLocale('en-GB', true));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['en-GB', /^Tue,? 12 Jan$/],
  ['en-US', /^Tue, Jan 12$/],
])('formats a day in the order of locale %s', (languageTag, expected) => {
  setDeviceLocale(languageTag, true);

  expect(formatDay('2027-01-12T19:00:00')).toMatch(expected);
});

test.each([
  ['en-GB', '2027-01-23', '2027-01-31', '23–31 January'],
  ['en-US', '2027-01-23', '2027-01-31', 'January 23–31'],
  ['en-GB', '2027-01-23', '2027-01-23', '23 January'],
  ['en-GB', '2027-01-28', '2027-02-03', '28 Jan – 3 Feb'],
  ['en-GB', '2027-12-28', '2028-01-03', '28 Dec 2027 – 3 Jan 2028'],
])('formats a range in locale %s from %s to %s', (languageTag, startDate, endDate, expected) => {
  setDeviceLocale(languageTag, true);
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-10T12:00:00Z'));

  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test.each([
  ['en-US', true, '2027-01-12T00:30:00', /^00:30$/],
  ['en-GB', false, '2027-01-12T19:00:00', /^7:00\spm$/],
  ['en-GB', null, '2027-01-12T09:00:00', /^09:00$/],
  ['en-US', null, '2027-01-12T19:00:00', /^7:00\sPM$/],
  ['en-GB', true, '07:30', /^07:30$/],
])(
  'formats a time for %s with uses24hourClock %s',
  (languageTag, uses24hourClock, value, expected) => {
    setDeviceLocale(languageTag, uses24hourClock);

    expect(formatTime(value)).toMatch(expected);
  },
);

test('this file runs in a zone that skips 02:30 on 28 March 2027', () => {
  expect(new Date('2027-03-28T02:30:00').getHours()).toBe(3);
});

test('shows a time that daylight saving skips in Berlin unchanged', () => {
  expect(formatTime(toWallClock('2027-03-28T02:30:00Z', 0))).toBe('02:30');
});

test('joins a time range with a dash', () => {
  expect(formatTimeRange('2027-01-12T19:00:00', '2027-01-12T20:30:00')).toBe('19:00–20:30');
});

test.each([
  ['2027-01-17T18:00:00', /^18:00 – Sun,? 17 Jan, 18:00$/],
  ['2027-01-16T00:30:00', /^18:00 – Sat,? 16 Jan, 00:30$/],
])('a time range that ends at %s names that day', (end, expected) => {
  expect(formatTimeRange('2027-01-15T18:00:00', end)).toMatch(expected);
});

test.each([
  'fa-IR',
  'ps-AF',
  'th-TH',
  'ar-SA',
  'ar-EG',
  'bn-BD',
  'my-MM',
  'ja-JP-u-ca-japanese',
  'he-IL-u-ca-hebrew',
  'en-US-u-ca-buddhist',
])('formats a Gregorian date with Latin digits for %s', (languageTag) => {
  setDeviceLocale(languageTag, true);

  expect(formatDate('2027-01-12')).toBe('12 Jan 2027');
});

test.each([
  ['ja-JP', '2027年1月12日'],
  ['de-DE', '12. Jan. 2027'],
])('keeps the Gregorian locale %s', (languageTag, expected) => {
  setDeviceLocale(languageTag, true);

  expect(formatDate('2027-01-12')).toBe(expected);
});

test('formats a date that has no time', () => {
  expect(formatMonthYear('2027-02-01')).toBe('February 2027');
});

test('reads the day of the month just before midnight', () => {
  expect(getDayOfMonth('2027-01-31T23:59:00')).toBe(31);
});

test('converts an instant at the device offset by default', () => {
  setDeviceOffset(330);

  expect(toWallClock('2027-01-12T19:00:00Z')).toBe('2027-01-13T00:30:00');
});

test.each([
  ['2027-01-10T08:00:00', 0, 'Today'],
  ['2027-01-11T00:10:00', 0, 'Tomorrow'],
  ['2027-01-11T19:00:00', 660, 'Today'],
  ['2027-01-12T19:00:00', 0, 'In 2 days'],
  ['2027-01-09T23:59:00', 0, 'Yesterday'],
  ['2027-01-07', 0, '3 days ago'],
])('describes %s at offset %i as %s', (wallClock, utcOffsetMin, expected) => {
  expect(formatRelativeDay(wallClock, utcOffsetMin, '2027-01-10T23:30:00Z')).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [90, '1 h 30'],
  [65, '1 h 05'],
  [1440, '1 day'],
  [2880, '2 days'],
  [3150, '2 days 4 h 30'],
])('formats %i minutes as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

test.each([
  [60, 'New York time'],
  [-300, null],
])('labels a New York time on a device at offset %i as %s', (deviceOffsetMin, expected) => {
  setDeviceOffset(deviceOffsetMin);
  const occurrence = {
    startsAt: '2027-01-12T19:00:00Z',
    utcOffsetMin: -300,
    timeZone: 'America/New_York',
  };

  expect(formatZoneLabel(occurrence)).toBe(expected);
});
