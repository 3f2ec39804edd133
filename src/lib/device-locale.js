import { getCalendars, getLocales } from 'expo-localization';

/** @returns {import('../api/schema').components['schemas']['LocaleInput']} */
export const getDeviceLocale = () => ({
  languageTag: getLocales()[0].languageTag,
  uses24HourClock: getCalendars()[0].uses24hourClock,
});
