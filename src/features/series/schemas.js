import { z } from 'zod/v3';

import inputLimits from '../../api/inputLimits.json';
import { i18n } from '../../i18n';

/** The limits of the fields that series and single occurrences share, and of the note. */
export const LIMITS = inputLimits.OneOffInput;

const getMessage = (key, count) => i18n.t(`series:validation.${key}`, { count });

const buildText = (name) =>
  z.string().trim().max(LIMITS[name].maxLength, getMessage('tooLong', LIMITS[name].maxLength));

// Pickers and steppers produce only valid values, so their fields pass through unchecked.
const buildEditorSchema = (extraFields) =>
  z
    .object({
      title: buildText('title').min(1, getMessage('titleRequired')),
      venueName: buildText('venueName').min(1, getMessage('venueRequired')),
      venueAddress: buildText('venueAddress'),
      arrivalNotes: buildText('arrivalNotes'),
      ...extraFields,
    })
    .passthrough()
    .refine(({ capacity, threshold }) => capacity === null || capacity >= threshold, {
      path: ['capacity'],
      message: getMessage('capacityBelowThreshold'),
    });

export const seriesSchema = buildEditorSchema({}).refine(
  ({ anchorDate, endDate }) => endDate === null || endDate >= anchorDate,
  { path: ['endDate'], message: getMessage('endBeforeStart') },
);

export const occurrenceSchema = buildEditorSchema({ note: buildText('note') });
