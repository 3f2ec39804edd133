import { getUpdateRequirement } from '../../api/app-version';
import { getErrorMessage } from '../../api/errors';
import { i18n } from '../../i18n';
import { formatRosterLabel } from '../occurrences/roster';

const t = i18n.getFixedT(null, 'notifications', 'result');

export const describeDelay = () => ({
  title: t('delayed.title'),
  body: t(getUpdateRequirement() ? 'delayed.outdatedBody' : 'delayed.body'),
});

export const describeRefusal = (error) => ({ title: t('refused'), body: getErrorMessage(error) });

/** Returns null when the user has no reason to doubt that the answer counts as given. */
export function describeAcceptance(entry, result) {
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
