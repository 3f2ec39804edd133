import { getUpdateRequirement } from '../../api/app-version';
import { getErrorMessage } from '../../api/errors';
import { i18n } from '../../i18n';
import { formatRosterLabel } from '../occurrences/roster';

const t = i18n.getFixedT(null, 'notifications', 'result');

const describeDelay = () => ({
  title: t('delayed.title'),
  body: t(getUpdateRequirement() ? 'delayed.outdatedBody' : 'delayed.body'),
});

function describeAcceptance(entry, result) {
  const { title, answer, waitlistPosition } = result;
  if (waitlistPosition !== null) {
    return {
      title: t('waitlisted.title'),
      body: t('waitlisted.body', { title, position: waitlistPosition }),
    };
  }
  if (!entry.isDelayed) return null;
  return {
    title: t(`sent.${answer}`),
    body: t('sent.body', { title, roster: formatRosterLabel(result) }),
  };
}

/** Returns the text of a local notification, or null if the answer was saved as given, at once. */
export function describeResult(entry, { response, error }) {
  if (response) return describeAcceptance(entry, response);
  if (!error.isTransient) return { title: t('refused'), body: getErrorMessage(error) };
  return entry.isDelayed ? null : describeDelay();
}
