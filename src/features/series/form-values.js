import pick from 'lodash/pick';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

import { getEpochDay } from '../../lib/dates';
import { MAX_GUESTS } from '../occurrences/roster';

export const toDateString = (date) => formatISO(date, { representation: 'date' });

export const shiftDate = (date, dayCount) => toDateString(addDays(parseISO(date), dayCount));

/** Falls back to the device's zone, because Hermes on iOS rejects some valid zone names. */
function getZonedNow(timeZone) {
  const zonedNow = toZonedTime(Date.now(), timeZone);
  return isValid(zonedNow) ? zonedNow : new Date();
}

export const getToday = (timeZone) => toDateString(getZonedNow(timeZone));

export const getTomorrow = (timeZone) => shiftDate(getToday(timeZone), 1);

const DETAIL_FIELDS = [
  'title',
  'venueName',
  'venueAddress',
  'arrivalNotes',
  'lat',
  'lng',
  'durationMin',
  'threshold',
  'capacity',
  'guestLimit',
  'decisionLeadHours',
  'costMinor',
  'costMode',
];

const buildDefaults = (group) => ({
  title: '',
  venueName: '',
  venueAddress: '',
  arrivalNotes: '',
  lat: null,
  lng: null,
  startLocal: '19:00',
  durationMin: 90,
  threshold: group.defaultThreshold,
  capacity: null,
  guestLimit: MAX_GUESTS,
  decisionLeadHours: 0,
  costMinor: null,
  costMode: 'total',
  rsvpLeadDays: 7,
  reminderLeadHours: 24,
});

export const buildNewSeriesValues = (group) => ({
  ...buildDefaults(group),
  anchorDate: getTomorrow(group.timeZone),
  frequency: 'weekly',
  monthlyMode: 'day_of_month',
  endDate: null,
  additionalWeekdays: [],
});

export const buildOneOffValues = (group) => ({
  ...buildDefaults(group),
  localDate: getTomorrow(group.timeZone),
  note: '',
});

export const pickSchedule = (values) =>
  pick(values, [
    'anchorDate',
    'startLocal',
    'frequency',
    'monthlyMode',
    'endDate',
    'additionalWeekdays',
  ]);

export const buildSeriesValues = (series) => ({
  ...pick(series, DETAIL_FIELDS),
  ...pickSchedule(series),
  rsvpLeadDays: series.rsvpLeadDays,
  reminderLeadHours: series.reminderLeadHours,
});

const INTERVAL_DAYS_BY_FREQUENCY = { weekly: 7, biweekly: 14 };

/** A monthly series keeps its anchor, because a shorter month would change its day. */
function findUpcomingAnchorDate({ anchorDate, frequency }, minDate) {
  const intervalDays = INTERVAL_DAYS_BY_FREQUENCY[frequency];
  if (!intervalDays || anchorDate >= minDate) return anchorDate;
  const intervalCount = Math.ceil((getEpochDay(minDate) - getEpochDay(anchorDate)) / intervalDays);
  return shiftDate(anchorDate, intervalCount * intervalDays);
}

/** An end date that would leave the duplicate without a date is dropped. */
export function buildDuplicateValues(group, source) {
  const tomorrow = getTomorrow(group.timeZone);
  const anchorDate = findUpcomingAnchorDate(source, tomorrow);
  const hasDatesLeft = source.endDate >= anchorDate && source.endDate >= tomorrow;
  return {
    ...buildSeriesValues(source),
    anchorDate,
    endDate: hasDatesLeft ? source.endDate : null,
    additionalWeekdays: [],
  };
}

export function buildOccurrenceValues(occurrence) {
  const [localDate, localTime] = occurrence.localStartsAt.split('T');
  const startLocal = localTime.slice(0, 'HH:mm'.length);
  return { ...pick(occurrence, DETAIL_FIELDS), localDate, startLocal, note: occurrence.note };
}
