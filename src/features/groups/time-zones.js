import partition from 'lodash/partition';
import { minutesInHour } from 'date-fns/constants';

export const moveSelectedZoneFirst = (timeZones, id) => partition(timeZones, { id }).flat();

/** "GMT", "GMT−5" or "GMT+5:30" */
export function formatUtcOffset(utcOffsetMin) {
  if (utcOffsetMin === 0) return 'GMT';
  const sign = utcOffsetMin > 0 ? '+' : '−';
  const hours = Math.floor(Math.abs(utcOffsetMin) / minutesInHour);
  const minutes = Math.abs(utcOffsetMin) % minutesInHour;
  return minutes === 0 ? `GMT${sign}${hours}` : `GMT${sign}${hours}:${minutes}`;
}
