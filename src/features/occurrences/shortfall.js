import { i18n } from '../../i18n';
import { formatDay, formatTime, formatZoneLabel, isSameDay } from '../../lib/dates';
import { computeShortfall } from './roster';
import { hasFinalStatus } from './timing';

export const isShort = (occurrence) => occurrence.canRsvp && computeShortfall(occurrence) > 0;

/** Live updates do not clear `decidesAt`, so the device's clock decides whether it has passed. */
export const hasPendingDecision = (occurrence) =>
  occurrence.threshold > 0 &&
  !hasFinalStatus(occurrence) &&
  Date.parse(occurrence.decidesAt) > Date.now();

/** "at 16:00", or "Mon 11 Jan at 18:00" if that is not the day of the start. */
export function formatDecisionTime(occurrence) {
  const { localDecidesAt, localStartsAt } = occurrence;
  return i18n.t('shortfalls:decision.time', {
    context: isSameDay(localDecidesAt, localStartsAt) ? undefined : 'otherDay',
    day: formatDay(localDecidesAt),
    time: [formatTime(localDecidesAt), formatZoneLabel(occurrence)].filter(Boolean).join(' '),
  });
}

/** "Decides at 16:00" while the decision would cancel `occurrence`, and otherwise null. */
export const formatDecisionHint = (occurrence) =>
  hasPendingDecision(occurrence) && computeShortfall(occurrence) > 0
    ? i18n.t('shortfalls:decision.title', { time: formatDecisionTime(occurrence) })
    : null;
