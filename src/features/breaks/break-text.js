import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../../i18n';
import {
  formatDate,
  formatDateRange,
  formatDay,
  formatShortDate,
  preventWrapping,
} from '../../lib/dates';
import { joinParts } from '../occurrences/occurrence-text';

const isInThisYear = (date) => isThisYear(parseISO(date));

/** "1 Feb", or with the year if it is another */
export const formatBreakDate = (date) =>
  preventWrapping(isInThisYear(date) ? formatShortDate(date) : formatDate(date));

export const formatResumeDate = (date) =>
  preventWrapping(isInThisYear(date) ? formatDay(date) : formatDate(date));

/** "1–14 February · back on Tue 16 Feb" */
export const describeBreak = (breakView) =>
  joinParts([
    formatDateRange(breakView.startDate, breakView.endDate),
    breakView.resumeDate &&
      i18n.t('breaks:resume', { day: formatResumeDate(breakView.resumeDate) }),
  ]);
