import { i18n } from '../../../i18n';
import { formatDay, formatTime, formatZoneLabel } from '../../../lib/dates';

const formatDateTime = (wallClock) => `${formatDay(wallClock)} · ${formatTime(wallClock)}`;

export const formatOption = ({ text, localStartsAt }) => text ?? formatDateTime(localStartsAt);

/** "16 of 24 voted · closes Fri 15 Jan, 18:00". A closed poll can include former members' votes. */
export function describePollStatus({ poll, group, voterCount, isClosed }) {
  const { localClosesAt } = poll.result;
  const hasDeadline = !isClosed && localClosesAt !== null;
  const hasTimes = hasDeadline || poll.options[0].localStartsAt !== null;
  const zone = { startsAt: Date.now(), utcOffsetMin: poll.utcOffsetMin, timeZone: group.timeZone };
  return [
    i18n.t(isClosed ? 'polls:votedTotal' : 'polls:votedShare', {
      voterCount,
      memberCount: Math.max(group.memberCount, voterCount),
    }),
    hasDeadline &&
      i18n.t('polls:closes', { day: formatDay(localClosesAt), time: formatTime(localClosesAt) }),
    hasTimes && formatZoneLabel(zone),
  ]
    .filter(Boolean)
    .join(' · ');
}
