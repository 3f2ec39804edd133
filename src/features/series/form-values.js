import { addDays, formatISO } from 'date-fns';

export const toDateString = (date) => formatISO(date, { representation: 'date' });

export const getToday = () => toDateString(new Date());

const getTomorrow = () => toDateString(addDays(new Date(), 1));

const pickDetails = ({ title, venueName, lat, lng, durationMin, threshold, capacity }) => ({
  title,
  venueName,
  lat,
  lng,
  durationMin,
  threshold,
  capacity,
});

const buildDefaults = (group) => ({
  title: '',
  venueName: '',
  lat: null,
  lng: null,
  startLocal: '19:00',
  durationMin: 90,
  threshold: group.defaultThreshold,
  capacity: null,
  rsvpLeadDays: 7,
  reminderLeadHours: 24,
});

export const buildNewSeriesValues = (group) => ({
  ...buildDefaults(group),
  anchorDate: getTomorrow(),
  frequency: 'weekly',
  monthlyMode: 'day_of_month',
  endDate: null,
});

export const buildOneOffValues = (group) => ({
  ...buildDefaults(group),
  localDate: getTomorrow(),
  note: '',
});

export const pickSchedule = ({ anchorDate, startLocal, frequency, monthlyMode, endDate }) => ({
  anchorDate,
  startLocal,
  frequency,
  monthlyMode,
  endDate,
});

export const buildSeriesValues = (series) => ({
  ...pickDetails(series),
  ...pickSchedule(series),
  rsvpLeadDays: series.rsvpLeadDays,
  reminderLeadHours: series.reminderLeadHours,
});

export function buildOccurrenceValues(occurrence) {
  const [localDate, localTime] = occurrence.localStartsAt.split('T');
  const startLocal = localTime.slice(0, 'HH:mm'.length);
  return { ...pickDetails(occurrence), localDate, startLocal, note: occurrence.note };
}
