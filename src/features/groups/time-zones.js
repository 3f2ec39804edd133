import { minutesInHour } from 'date-fns/constants';

import { filterByWords, normalizeForSearch, splitSearchWords } from '../../lib/search';

/** Returns the zones that match every word of `searchText`, or all with the selected one first. */
export function filterTimeZones(timeZones, searchText, selectedId) {
  const [firstWord] = splitSearchWords(searchText);
  if (firstWord === undefined) {
    return [
      ...timeZones.filter(({ id }) => id === selectedId),
      ...timeZones.filter(({ id }) => id !== selectedId),
    ];
  }
  const matches = filterByWords(timeZones, searchText, (zone) => zone.searchText);
  const isCityMatch = ({ city }) => normalizeForSearch(city).startsWith(firstWord);
  return [...matches.filter(isCityMatch), ...matches.filter((zone) => !isCityMatch(zone))];
}

/** "GMT", "GMT−5" or "GMT+5:30" */
export function formatUtcOffset(utcOffsetMin) {
  if (utcOffsetMin === 0) return 'GMT';
  const sign = utcOffsetMin > 0 ? '+' : '−';
  const hours = Math.floor(Math.abs(utcOffsetMin) / minutesInHour);
  const minutes = Math.abs(utcOffsetMin) % minutesInHour;
  return minutes === 0 ? `GMT${sign}${hours}` : `GMT${sign}${hours}:${minutes}`;
}
