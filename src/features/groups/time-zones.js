import { minutesInHour } from 'date-fns/constants';

/** Returns the zones that match every word of `searchText`, or all with the selected one first. */
export function filterTimeZones(timeZones, searchText, selectedId) {
  const words = searchText
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);
  if (words.length === 0) {
    return [
      ...timeZones.filter(({ id }) => id === selectedId),
      ...timeZones.filter(({ id }) => id !== selectedId),
    ];
  }
  const matches = timeZones.filter((zone) => words.every((word) => zone.searchText.includes(word)));
  const isCityMatch = ({ city }) => city.toLowerCase().startsWith(words[0]);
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
