import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/ui';
import { needsAnswer } from '../roster';
import { getListName } from '../rsvp-rules';
import { StatusChip } from './StatusChip';

const TONE_BY_STATE = {
  in: 'accent',
  waitlist: 'soft',
  out: 'neutral',
  away: 'neutral',
  reply: 'warning',
};

/** Returns the user's part in `occurrence` as a key of TONE_BY_STATE, or null if they have none. */
export function getAnswerState(occurrence) {
  const { status, isNotHeld, myRsvp, awayScope } = occurrence;
  if (status === 'cancelled' || isNotHeld) return null;
  if (myRsvp) return myRsvp.isAutomatic && myRsvp.answer === 'out' ? 'away' : getListName(myRsvp);
  if (awayScope) return 'away';
  return needsAnswer(occurrence) ? 'reply' : null;
}

/** The user's part in the occurrence, or its status if they have none. */
export function AnswerBadge({ occurrence }) {
  const { t } = useTranslation('occurrences');
  const state = getAnswerState(occurrence);
  const { id, status, isNotHeld } = occurrence;
  // The key keeps a recycled row from animating between the statuses of two occurrences.
  if (!state) return <StatusChip key={id} status={status} isNotHeld={isNotHeld} />;

  const label = t(`badges.${state}`);
  return occurrence.myRsvp?.isPending ? (
    <Badge tone="warning" icon="clock" label={t('badges.pending', { answer: label })} />
  ) : (
    <Badge tone={TONE_BY_STATE[state]} label={label} />
  );
}
