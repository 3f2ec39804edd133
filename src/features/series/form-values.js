import pick from 'lodash/pick';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

import { MAX_GUESTS } from '../occurrences/roster';

export const toDateString = (date) => formatISO(date, { representation: 'date' });

/** Falls back to the device's zone, because Hermes on iOS rejects some valid zone names. */
function getZonedNow(timeZone) {
  const zonedNow = toZonedTime(Date.now(), timeZone);
  return isValid(zonedNow) ? zonedNow : new Date();
}

export const getToday = (timeZone) => toDateString(getZonedNow(timeZone));

const getTomorrow = (timeZone) => toDateString(addDays(getZonedNow(timeZone), 1));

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
});

export const buildOneOffValues = (group) => ({
  ...buildDefaults(group),
  localDate: getTomorrow(group.timeZone),
  note: '',
});

export const pickSchedule = (values) =>
  pick(values, ['anchorDate', 'startLocal', 'frequency', 'monthlyMode', 'endDate']);

export const buildSeriesValues = (series) => ({
  ...pick(series, DETAIL_FIELDS),
  ...pickSchedule(series),
  rsvpLeadDays: series.rsvpLeadDays,
  reminderLeadHours: series.reminderLeadHours,
});

export function buildOccurrenceValues(occurrence) {
  const [localDate, localTime] = occurrence.localStartsAt.split('T');
  const startLocal = localTime.slice(0, 'HH:mm'.length);
  return { ...pick(occurrence, DETAIL_FIELDS), localDate, startLocal, note: occurrence.note };
}
