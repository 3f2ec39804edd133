import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/ui';
import { needsAnswer } from '../roster';
import { getListName } from '../rsvp-rules';

const TONE_BY_STATE = {
  in: 'accent',
  waitlist: 'soft',
  out: 'neutral',
  away: 'neutral',
  reply: 'warning',
};

/** Returns the user's part in `occurrence` as a key of TONE_BY_STATE, or null if they have none. */
export function getAnswerState(occurrence) {
  const { status, myRsvp, awayScope } = occurrence;
  if (status === 'cancelled') return null;
  if (myRsvp) return myRsvp.isAutomatic && myRsvp.answer === 'out' ? 'away' : getListName(myRsvp);
  if (awayScope) return 'away';
  return needsAnswer(occurrence) ? 'reply' : null;
}

/** For an occurrence whose `getAnswerState` is not null. */
export function AnswerBadge({ occurrence }) {
  const { t } = useTranslation('occurrences');
  const state = getAnswerState(occurrence);
  const label = t(`badges.${state}`);
  return occurrence.myRsvp?.isPending ? (
    <Badge tone="warning" icon="clock" label={t('badges.pending', { answer: label })} />
  ) : (
    <Badge tone={TONE_BY_STATE[state]} label={label} />
  );
}
