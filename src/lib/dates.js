/**
 * Formatting of wall-clock strings: "2027-01-12T19:00:00", or "2027-01-12" for a date.
 *
 * Each value is parsed and formatted as UTC, which has no daylight-saving gap, so the device's
 * time zone never changes what is shown.
 */
import {
  millisecondsInDay,
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';
import { getCalendars } from 'expo-localization';

import { i18n } from '../i18n';
import { getDateLocale } from './date-locale';

// Constructing an Intl.DateTimeFormat is slow on Hermes, and lists format many dates.
const formatterCache = new Map();

function parseWallClock(wallClock) {
  return new Date(wallClock.includes('T') ? `${wallClock}Z` : `${wallClock}T00:00:00Z`);
}

function formatWallClock(wallClock, options) {
  const locale = getDateLocale();
  const cacheKey = JSON.stringify([locale, options]);
  if (!formatterCache.has(cacheKey)) {
    formatterCache.set(cacheKey, new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));
  }
  return formatterCache.get(cacheKey).format(parseWallClock(wallClock));
}

function getTimeOptions() {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) {
    return { timeStyle: 'short' };
  }
  return uses24hourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

function getDeviceOffsetMin(instant) {
  return -new Date(instant).getTimezoneOffset();
}

export function getEpochDay(wallClock) {
  return Math.floor(parseWallClock(wallClock).getTime() / millisecondsInDay);
}

/** Return the wall-clock string of `instant` (ISO string, Date or epoch ms) at `utcOffsetMin`. */
export function toWallClock(instant, utcOffsetMin = getDeviceOffsetMin(instant)) {
  const shiftedDate = new Date(new Date(instant).getTime() + utcOffsetMin * millisecondsInMinute);
  return shiftedDate.toISOString().slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
}

/** "2027-01-12" for "2027-01-12T19:00:00" */
export function getDatePart(wallClock) {
  return wallClock.slice(0, 'YYYY-MM-DD'.length);
}

/** Replaces the spaces of a formatted date with no-break spaces. */
export function preventWrapping(text) {
  return text.replaceAll(' ', '\u00a0');
}

export function getDayOfMonth(wallClock) {
  return parseWallClock(wallClock).getUTCDate();
}

/** "Tue 12 Jan" */
export function formatDay(wallClock) {
  return formatWallClock(wallClock, { weekday: 'short', day: 'numeric', month: 'short' });
}

/** "Tuesday 12 January" */
export function formatLongDay(wallClock) {
  return formatWallClock(wallClock, { weekday: 'long', day: 'numeric', month: 'long' });
}

/** "12 Jan" */
export function formatShortDate(wallClock) {
  return formatWallClock(wallClock, { day: 'numeric', month: 'short' });
}

/** "12 Jan 2027" */
export function formatDate(wallClock) {
  return formatWallClock(wallClock, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** "23–31 January" or "28 Jan – 3 Feb", with the years if `endDate` is not in the current one */
export function formatDateRange(startDate, endDate) {
  const isInCurrentYear = endDate.startsWith(toWallClock(Date.now()).slice(0, 'YYYY'.length));
  const [startDay, endDay] = [startDate, endDate].map(getDayOfMonth);
  if (isInCurrentYear && formatMonthYear(startDate) === formatMonthYear(endDate)) {
    const days = startDay === endDay ? endDay : `${startDay}–${endDay}`;
    return formatWallClock(endDate, { day: 'numeric', month: 'long' }).replace(endDay, days);
  }
  const dates = [...new Set([startDate, endDate])];
  return dates.map(isInCurrentYear ? formatShortDate : formatDate).join(' – ');
}

/** "Tuesday", or "Tue" when `width` is 'short', or "T" when it is 'narrow' */
export function formatWeekday(wallClock, width = 'long') {
  return formatWallClock(wallClock, { weekday: width });
}

/** "January", or "Jan" when `width` is 'short' */
export function formatMonth(wallClock, width = 'long') {
  return formatWallClock(wallClock, { month: width });
}

/** "January 2027" */
export function formatMonthYear(wallClock) {
  return formatWallClock(wallClock, { month: 'long', year: 'numeric' });
}

/** "19:00" or "7:00 PM". `value` is a wall-clock string or a time of day such as "19:00". */
export function formatTime(value) {
  const wallClock = value.includes('T') ? value : `2000-01-01T${value}`;
  return formatWallClock(wallClock, getTimeOptions());
}

export function isSameDay(wallClock, otherWallClock) {
  return getEpochDay(wallClock) === getEpochDay(otherWallClock);
}

/** "20:30", or "Sun 17 Jan, 18:00" when `end` is not on the day of `start` */
export function formatEndTime(start, end) {
  return isSameDay(start, end) ? formatTime(end) : `${formatDay(end)}, ${formatTime(end)}`;
}

/** "19:00–20:30" or "18:00 – Sun 17 Jan, 18:00" */
export function formatTimeRange(start, end) {
  return [formatTime(start), formatEndTime(start, end)].join(isSameDay(start, end) ? '–' : ' – ');
}

/** "Today" or "In 2 days", counted in calendar days at `utcOffsetMin` (default: the device's). */
export function formatRelativeDay(wallClock, utcOffsetMin, now = Date.now()) {
  const dayCount = getEpochDay(wallClock) - getEpochDay(toWallClock(now, utcOffsetMin));
  if (dayCount === 0) return i18n.t('dates.today');
  if (dayCount === 1) return i18n.t('dates.tomorrow');
  if (dayCount === -1) return i18n.t('dates.yesterday');
  return i18n.t(dayCount > 0 ? 'dates.inDays' : 'dates.daysAgo', { count: Math.abs(dayCount) });
}

/** "45 min", "2 h", "1 h 30" or "2 days 4 h" */
export function formatDuration(durationMin) {
  if (durationMin >= minutesInDay) {
    const days = i18n.t('dates.days', { count: Math.floor(durationMin / minutesInDay) });
    const remainderMin = durationMin % minutesInDay;
    return remainderMin === 0 ? days : `${days} ${formatDuration(remainderMin)}`;
  }
  const hours = Math.floor(durationMin / minutesInHour);
  const minutes = durationMin % minutesInHour;
  if (hours === 0) return i18n.t('dates.minutes', { minutes });
  if (minutes === 0) return i18n.t('dates.hours', { hours });
  return i18n.t('dates.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
}

/** "New York time" for "America/New_York" */
export function formatZoneName(timeZone) {
  return i18n.t('dates.zone', { city: timeZone.split('/').pop().replace(/_/g, ' ') });
}

/** Return the zone's name, or null when the device has the same offset at `startsAt`. */
export function formatZoneLabel({ startsAt, utcOffsetMin, timeZone }) {
  return getDeviceOffsetMin(startsAt) === utcOffsetMin ? null : formatZoneName(timeZone);
}
