import { isFuture } from 'date-fns/isFuture';
import sumBy from 'lodash/sumBy';
import takeWhile from 'lodash/takeWhile';

import { SERVER_URL } from '../../api/server-url';
import { i18n } from '../../i18n';
import { isolateRightToLeftText } from '../../lib/bidi';
import {
  formatRosterSummary,
  formatRsvpOpening,
  formatSchedule,
  joinParts,
} from './occurrence-text';
import { computeRosterSize, formatRosterLabel, splitRoster } from './roster';
import { hasFinalStatus } from './timing';

// With the other lines, a message stays within the 4,096 characters that Telegram allows.
const MAX_IN_LIST_LENGTH = 2_500;
const MAX_WAITLIST_LENGTH = 700;

const t = i18n.getFixedT(null, 'sharing');

const joinLines = (lines) => lines.filter(Boolean).join('\n');

/** False for an occurrence from a list, whose `roster` is missing or older than its counts. */
export const hasMatchingRoster = ({ roster, rosterCount }) =>
  roster !== undefined && sumBy(roster, computeRosterSize) === rosterCount;

/** Numbers as many `labels` as fit into `maxLength` characters, and counts the rest. */
function formatNumberedList(labels, maxLength) {
  let length = 0;
  const lines = takeWhile(
    labels.map((label, index) => `${index + 1}. ${label}`),
    (line) => {
      length += line.length + 1;
      return length <= maxLength;
    },
  );
  const omittedCount = labels.length - lines.length;
  return joinLines([...lines, omittedCount > 0 && t('omitted', { count: omittedCount })]);
}

/** Each guest has a number, so that the last number equals `rosterCount`. */
function formatInList(entries) {
  if (entries.length === 0) return t('empty');
  const labels = entries.flatMap(({ displayName, guests }) => [
    isolateRightToLeftText(displayName),
    ...Array(guests).fill(t('guest', { name: displayName })),
  ]);
  return formatNumberedList(labels, MAX_IN_LIST_LENGTH);
}

/** A member and their guests have one number, which is their `waitlistPosition`. */
function formatWaitlist(entries) {
  if (entries.length === 0) return null;
  const labels = entries.map(({ displayName, guests }) => {
    const name = isolateRightToLeftText(displayName);
    return guests > 0 ? `${name} ${t('occurrences:roster.guests', { count: guests })}` : name;
  });
  return joinLines([t('waitlist'), formatNumberedList(labels, MAX_WAITLIST_LENGTH)]);
}

function formatCountLine(occurrence) {
  const { threshold, capacity } = occurrence;
  // Otherwise the summary only restates the count.
  const hasSummary = threshold > 0 || capacity !== null || hasFinalStatus(occurrence);
  return joinParts([
    t('count', { rosterLabel: formatRosterLabel(occurrence) }),
    hasSummary && formatRosterSummary(occurrence),
  ]);
}

function listRosterParagraphs(occurrence) {
  if (occurrence.status === 'cancelled') {
    return [joinParts([t('occurrences:status.cancelled'), occurrence.cancelReason])];
  }
  if (!hasMatchingRoster(occurrence)) return [formatCountLine(occurrence)];
  const lists = splitRoster(occurrence.roster);
  return [
    joinLines([formatCountLine(occurrence), formatInList(lists.in)]),
    formatWaitlist(lists.waitlist),
  ];
}

/** Ignores `canRsvp`, which applies to the sender rather than to the readers. */
function formatLinkLabel(occurrence) {
  if (hasFinalStatus(occurrence) || !isFuture(occurrence.startsAt)) return t('detailsLink');
  return occurrence.status === 'scheduled' ? `${formatRsvpOpening(occurrence)}:` : t('answerLink');
}

/** Returns the plain text for a messenger. `inviteUrl` adds a link for non-members. */
export function formatShareMessage(occurrence, { inviteUrl } = {}) {
  const { id, title, groupName, venueName } = occurrence;
  const shareUrl = occurrence.shareUrl ?? `${SERVER_URL}/events/${id}`;
  const paragraphs = [
    joinLines([joinParts([title, groupName]), formatSchedule(occurrence), venueName]),
    ...listRosterParagraphs(occurrence),
    joinLines([formatLinkLabel(occurrence), shareUrl]),
    inviteUrl && joinLines([t('inviteLink'), inviteUrl]),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
