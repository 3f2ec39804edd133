import { i18n } from '../../i18n';
import { isolateRightToLeftText } from '../../lib/bidi';
import {
  formatDay,
  formatShortDate,
  formatTime,
  formatTimeRange,
  formatZoneLabel,
} from '../../lib/dates';
import { computeShortfall, formatRosterLabel } from './roster';
import { hasFinalStatus } from './timing';

const t = i18n.getFixedT(null, 'occurrences');

/** Joins the non-empty `parts` of a caption. */
export const joinParts = (parts) => parts.filter(Boolean).map(isolateRightToLeftText).join(' · ');

/** "19:00", or "19:00 London time" when the device's offset differs from the group's. */
export const formatStartTime = (occurrence) =>
  [formatTime(occurrence.localStartsAt), formatZoneLabel(occurrence)].filter(Boolean).join(' ');

/** "Tue 12 Jan · 19:00–20:30", followed by the zone when the device's offset differs. */
export const formatSchedule = (occurrence) =>
  joinParts([
    formatDay(occurrence.localStartsAt),
    formatTimeRange(occurrence.localStartsAt, occurrence.localEndsAt),
    formatZoneLabel(occurrence),
  ]);

/** The options of an `answeredByAdmin` key. An admin whose account is deleted has no name. */
export const getAdminTextOptions = ({ adminName }) =>
  adminName ? { context: 'named', name: adminName } : {};

/** "3/10", or "3 in" without a threshold, since a bare number in a caption has no meaning. */
export const formatInlineRosterLabel = (occurrence) =>
  occurrence.threshold > 0
    ? formatRosterLabel(occurrence)
    : t('inCount', { label: formatRosterLabel(occurrence) });

export const formatRsvpOpening = ({ localRsvpOpensAt }) =>
  t('rsvpOpens', { date: formatShortDate(localRsvpOpensAt) });

function formatCapacity({ capacity, remainingCapacity, waitlistCount }) {
  if (remainingCapacity === null) return null;
  const key = capacity === 1 ? 'summary.singleCapacity' : 'summary.remainingCapacity';
  return joinParts([
    remainingCapacity === 0 ? t('summary.full') : t(key, { remainingCapacity, capacity }),
    waitlistCount > 0 && t('summary.waitlist', { count: waitlistCount }),
  ]);
}

/** The line beside the roster label: "2 more to confirm", "It’s on · 4 of 14 spots left". */
export function formatRosterSummary(occurrence) {
  const { status, threshold, rosterCount, remainingCapacity, canRsvp, isReadOnly } = occurrence;
  if (hasFinalStatus(occurrence)) return t('summary.final');
  const hasStarted = status !== 'scheduled' && !canRsvp && !isReadOnly;
  if (hasStarted) return t(status === 'confirmed' ? 'summary.confirmed' : 'summary.final');
  if (status === 'scheduled' && threshold > 0) return t('summary.threshold', { count: threshold });

  const shortfall = computeShortfall(occurrence);
  if (shortfall > 0) return t('summary.shortfall', { count: shortfall });
  if (remainingCapacity === 0) return formatCapacity(occurrence);
  // A pending RSVP can reach the threshold before the server has confirmed the occurrence.
  const thresholdText = t(status === 'confirmed' ? 'summary.confirmed' : 'summary.thresholdMet');
  const summary = joinParts([threshold > 0 && thresholdText, formatCapacity(occurrence)]);
  return summary || t('summary.attending', { count: rosterCount });
}

/** The summary that follows the roster label. A bare count reads "4 in · Full", not "4 Full". */
export function formatRosterCaption(occurrence) {
  const summary = formatRosterSummary(occurrence);
  const needsUnit = occurrence.threshold === 0 && summary === formatCapacity(occurrence);
  return joinParts([needsUnit && t('summary.unit'), summary]);
}
