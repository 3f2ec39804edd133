import { z } from 'zod/v3';

import inputLimits from '../../api/inputLimits.json';
import { i18n } from '../../i18n';
import { getTomorrow, shiftDate } from '../series/form-values';

const DEFAULT_DAY_COUNT = 7;
const MAX_REASON_LENGTH = inputLimits.BreakInput.reason.maxLength;

export const getDefaultEndDate = (startDate) => shiftDate(startDate, DEFAULT_DAY_COUNT - 1);

export function buildBreakValues(group, seriesId) {
  const startDate = getTomorrow(group.timeZone);
  return {
    startDate,
    endDate: getDefaultEndDate(startDate),
    reason: '',
    seriesId: group.series.some(({ id }) => id === seriesId) ? seriesId : null,
    keepsOneOffs: false,
  };
}

export const breakSchema = z
  .object({
    reason: z
      .string()
      .trim()
      .max(MAX_REASON_LENGTH, i18n.t('series:validation.tooLong', { count: MAX_REASON_LENGTH })),
  })
  .passthrough();
