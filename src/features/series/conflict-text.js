import pick from 'lodash/pick';
import { i18n } from '../../i18n';
import { formatDay, formatTime } from '../../lib/dates';
import { describeChangedDetails } from './plan-text';
import { describeSchedule } from './schedule-text';

const START_FIELDS = ['localDate', 'anchorDate', 'startLocal', 'frequency', 'monthlyMode'];

const describeStart = (values) =>
  values.anchorDate
    ? i18n.t('series:conflict.schedule', {
        schedule: describeSchedule(values),
        day: formatDay(values.anchorDate),
      })
    : i18n.t('series:conflict.start', {
        day: formatDay(values.localDate),
        time: formatTime(values.startLocal),
      });

/** Returns a line for each newer value of a series or occurrence that `formValues` would replace. */
export function describeConflict({ currentValues, conflictingFields }, formValues, currency) {
  const newerValues = { ...formValues, ...pick(currentValues, conflictingFields) };
  const details = describeChangedDetails({ ...formValues, currency }, newerValues);
  const hasNewerStart = conflictingFields.some((name) => START_FIELDS.includes(name));
  return hasNewerStart ? [describeStart(currentValues), ...details] : details;
}
