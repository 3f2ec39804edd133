/**
 * The app shows one calendar, the Gregorian with Latin digits, because series repeat by its months.
 *
 * Hermes does not reliably apply the `calendar` and `numberingSystem` options or report them in
 * `resolvedOptions()`, so a locale is classified by its output for a known date.
 */
import { getCalendars, getLocales } from 'expo-localization';

const FALLBACK_LOCALE = 'en-GB';
const GREGORIAN_CALENDARS = ['gregory', 'gregorian', 'iso8601'];
const PROBE_DATE = Date.UTC(2027, 0, 12);
const PROBE_OPTIONS = { year: 'numeric', month: 'numeric', day: 'numeric', timeZone: 'UTC' };

const probeResultCache = new Map();

function isGregorianLocale(locale) {
  if (!probeResultCache.has(locale)) {
    const text = new Intl.DateTimeFormat(locale, PROBE_OPTIONS).format(PROBE_DATE);
    probeResultCache.set(locale, text.includes('2027') && text.includes('12'));
  }
  return probeResultCache.get(locale);
}

/** Return the device's locale, or FALLBACK_LOCALE if that has another calendar or other digits. */
export function getDateLocale() {
  const { languageTag } = getLocales()[0];
  return isGregorianLocale(languageTag) ? languageTag : FALLBACK_LOCALE;
}

/** The platform's date picker follows the device's locale and calendar setting, not the app's. */
export function isDeviceCalendarGregorian() {
  const calendar = getCalendars()[0].calendar ?? 'gregory';
  return GREGORIAN_CALENDARS.includes(calendar) && isGregorianLocale(getLocales()[0].languageTag);
}
