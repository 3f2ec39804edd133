import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

import inputLimits from '../../api/inputLimits.json';
import { i18n } from '../../i18n';
import { getToday, toDateString } from '../series/form-values';

export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = inputLimits.PollInput.textOptions.maxItems;

const getMessage = (key, count) => i18n.t(`polls:editor.validation.${key}`, { count });

const createTextSchema = ({ maxLength }) =>
  z.string().trim().max(maxLength, getMessage('tooLong', maxLength));

const dateTimeSchema = z.object({ localDate: z.string(), localTime: z.string() });

const sharedFields = {
  question: createTextSchema(inputLimits.PollInput.question).min(1, getMessage('question')),
  isMultipleChoice: z.boolean(),
  hasDeadline: z.boolean(),
  deadline: dateTimeSchema,
};
const textOptionSchema = z.object({ text: createTextSchema(inputLimits.PollTextOptionInput.text) });

/** Drops the options of the other kind. The server checks their number, duplicates and dates. */
export const pollSchema = z.discriminatedUnion('optionKind', [
  z.object({
    ...sharedFields,
    optionKind: z.literal('text'),
    textOptions: z.array(textOptionSchema),
  }),
  z.object({
    ...sharedFields,
    optionKind: z.literal('date'),
    dateOptions: z.array(dateTimeSchema),
  }),
]);

/** Returns the same time, `dayCount` days later. */
export const shiftDate = ({ localDate, localTime }, dayCount) => ({
  localDate: toDateString(addDays(parseISO(localDate), dayCount)),
  localTime,
});

export function buildPollValues(timeZone) {
  const today = { localDate: getToday(timeZone), localTime: '19:00' };
  return {
    question: '',
    optionKind: 'text',
    textOptions: [{ text: '' }, { text: '' }],
    dateOptions: [shiftDate(today, 7), shiftDate(today, 8)],
    isMultipleChoice: false,
    hasDeadline: false,
    deadline: shiftDate(today, 3),
  };
}

/** Returns a `PollInput`, without the options that were left blank. */
export const buildPollBody = (values) => ({
  question: values.question,
  textOptions: values.textOptions?.filter(({ text }) => text) ?? [],
  dateOptions: values.dateOptions ?? [],
  isMultipleChoice: values.isMultipleChoice,
  deadline: values.hasDeadline ? values.deadline : null,
});
