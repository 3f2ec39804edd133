import { z } from 'zod/v3';

import inputLimits from '../../api/inputLimits.json';
import { i18n } from '../../i18n';

export const GROUP_LIMITS = inputLimits.GroupInput;

const getMessage = (key, count) => i18n.t(`groups:validation.${key}`, { count });

const createTextSchema = ({ maxLength }) =>
  z.string().trim().max(maxLength, getMessage('tooLong', maxLength));

export const groupSchema = z.object({
  name: createTextSchema(GROUP_LIMITS.name).min(1, getMessage('nameRequired')),
  description: createTextSchema(GROUP_LIMITS.description),
  timeZone: z.string().min(1, getMessage('timeZoneRequired')),
  defaultThreshold: z.number(),
  emoji: z.string().nullable(),
  photoId: z.string().nullable(),
});
