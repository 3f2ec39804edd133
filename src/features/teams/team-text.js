import { i18n } from '../../i18n';
import { isolateRightToLeftText } from '../../lib/bidi';
import { formatDay } from '../../lib/dates';
import { joinParts } from '../occurrences/occurrence-text';

const t = i18n.getFixedT(null, 'teams');

/** Returns the text of a `TeamPositionView`: a member, a guest with their host, or a vacancy. */
export function formatPlayerName({ userId, displayName, guestNumber }) {
  if (userId === null) return t('vacancy');
  return guestNumber > 0 ? t('guest', { name: displayName }) : displayName;
}

function formatTeam({ name, playerCount, positions }) {
  const names = positions.filter(({ userId }) => userId !== null).map(formatPlayerName);
  return [t('share.team', { name, playerCount }), ...names.map(isolateRightToLeftText)].join('\n');
}

/** A draft has no link, because the event's page does not show it. */
export function formatLineupMessage({ title, localStartsAt, teams, isPublished, shareUrl }) {
  const heading = joinParts([t('title'), title, formatDay(localStartsAt)]);
  return [heading, ...teams.map(formatTeam), isPublished && shareUrl].filter(Boolean).join('\n\n');
}
