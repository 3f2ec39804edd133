import { getUpdateRequirement } from '../../api/app-version';
import { getErrorMessage } from '../../api/errors';
import { i18n } from '../../i18n';
import { formatRosterLabel } from './roster';

const t = i18n.getFixedT(null, 'occurrences', 'result');

export const isGuestRefusal = ({ rsvp }, error) =>
  error?.code === 'capacity_reached' && rsvp.guests > 0;

const prefixName = (name, text) => (name ? t('named', { name, text }) : text);

/** Returns `{ title, body }` if the server's decision differs from what the user saw, or null. */
export function describeUnexpectedResult(entry, { response, error }) {
  if (error?.isTransient) return null;
  if (error?.code === 'event_changed') {
    return {
      title: t('changed.title', { name: entry.occurrenceName ?? t('changed.defaultName') }),
      body: t('changed.body', { change: getErrorMessage(error) }),
    };
  }
  if (error) {
    return {
      title: t(isGuestRefusal(entry, error) ? 'guestsRefused' : 'refused'),
      body: prefixName(entry.occurrenceName, error.fieldErrors?.answer ?? getErrorMessage(error)),
    };
  }
  const { waitlistPosition, guests = 0 } = response.myRsvp ?? response;
  if (!waitlistPosition || entry.isWaitlistExpected) return null;
  return {
    title: t('waitlisted.title'),
    body: t('waitlisted.body', {
      name: entry.occurrenceName ?? response.title,
      position: waitlistPosition,
      count: 1 + guests,
    }),
  };
}

/** An answer on a notification shows no pending mark, so its first delay and its end are reported. */
export function describePushResult(entry, { response, error }) {
  if (error?.isTransient && !entry.isDelayed) {
    const advice = t(getUpdateRequirement() ? 'delayed.outdatedBody' : 'delayed.body');
    return { title: t('delayed.title'), body: prefixName(entry.occurrenceName, advice) };
  }
  const unexpectedText = describeUnexpectedResult(entry, { response, error });
  if (unexpectedText || error || !entry.isDelayed) return unexpectedText;
  return {
    title: t(`sent.${response.answer}`),
    body: t('sent.body', { title: response.title, roster: formatRosterLabel(response) }),
  };
}
