import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui';
import { isAttending } from '../../occurrences/roster';
import { openTeams } from '../routes';

function formatText(t, { lineup, myRsvp, status }) {
  if (!lineup.isPublished) return { title: t('row.draft'), subtitle: t('row.draftHint') };
  // `myRsvp` is live and includes a queued answer, whereas `myTeamName` is as fetched.
  const name = isAttending(myRsvp) ? lineup.myTeamName : null;
  if (status === 'completed') {
    return { title: name ? t('row.pastTeam', { name }) : t('title'), subtitle: t('row.open') };
  }
  return name
    ? { title: t('row.ownTeam', { name }), subtitle: t('row.published') }
    : { title: t('row.published'), subtitle: t('row.open') };
}

/** The row of the Event screen's details, for an `occurrence` that has a `lineup`. */
export function TeamRow({ occurrence }) {
  const { t } = useTranslation('teams');
  return (
    <ListRow
      icon="shuffle"
      {...formatText(t, occurrence)}
      onPress={() => openTeams(occurrence.id)}
    />
  );
}
