/** The weekdays of a new series, numbered from Monday as 1: its first date's, and further ones. */
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import range from 'lodash/range';
import xor from 'lodash/xor';

import { shiftDate } from './form-values';

export const getWeekday = (date) => getISODay(parseISO(date));

/** Returns `firstDate` and the six days after it. */
export const listWeekDates = (firstDate) => range(7).map((offset) => shiftDate(firstDate, offset));

/** Returns the first date of each series that the server creates, in order. */
export const listAnchorDates = ({ anchorDate, additionalWeekdays }) =>
  listWeekDates(anchorDate).filter(
    (date) => date === anchorDate || additionalWeekdays.includes(getWeekday(date)),
  );

/** Deselecting the first date's weekday moves that date to the next selected one, if there is one. */
export function toggleWeekday(schedule, weekday) {
  const weekdays = xor(listAnchorDates(schedule).map(getWeekday), [weekday]);
  const anchorDate =
    listWeekDates(schedule.anchorDate).find((date) => weekdays.includes(getWeekday(date))) ??
    schedule.anchorDate;
  return {
    anchorDate,
    additionalWeekdays: weekdays.filter((value) => value !== getWeekday(anchorDate)),
  };
}
