import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { getLocales } from 'expo-localization';

import { i18n } from '../../i18n';

const UNITS = {
  metric: { small: 'meters', smallMeters: 1, large: 'kilometers', largeMeters: 1000 },
  us: { small: 'feet', smallMeters: 0.3048, large: 'miles', largeMeters: 1609.344 },
};
const MAX_SMALL_UNIT_COUNT = 990;
const STALE_AGE_MINUTES = 2;

/** "40 m" or "1.2 km"; "130 ft" or "0.7 mi" on a phone set to US units. */
export function formatDistance(distanceMeters) {
  const { measurementSystem, languageTag } = getLocales()[0];
  const units = UNITS[measurementSystem] ?? UNITS.metric;
  // A phone's position is accurate to about ten units.
  const smallUnitCount = Math.max(Math.round(distanceMeters / units.smallMeters / 10) * 10, 10);
  if (smallUnitCount <= MAX_SMALL_UNIT_COUNT) {
    return i18n.t(`location:units.${units.small}`, { value: smallUnitCount });
  }
  const value = (distanceMeters / units.largeMeters).toLocaleString(languageTag, {
    maximumFractionDigits: 1,
  });
  return i18n.t(`location:units.${units.large}`, { value });
}

/** "just now" or "3 min ago" */
export function formatAge(updatedAt, now) {
  const minutes = differenceInMinutes(now, updatedAt);
  return minutes < 1 ? i18n.t('location:age.now') : i18n.t('location:age.minutes', { minutes });
}

/** Returns whether `share` was last updated STALE_AGE_MINUTES or more before `now`. */
export const isStale = (share, now) =>
  differenceInMinutes(now, share.updatedAt) >= STALE_AGE_MINUTES;
