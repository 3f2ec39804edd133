import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListCard, ListRow } from '../../../components/ui';
import { isolateRightToLeftText } from '../../../lib/bidi';
import { useOccurrenceAway } from '../api';
import { getUsualAnswerPath } from '../../groups/routes';
import { getMemberAwayPath } from '../routes';

const MAX_LISTED_NAME_COUNT = 8;

function OwnAway({ occurrence: { id, groupId, awayScope, willAnswerIn } }) {
  const { t } = useTranslation('standingAnswers', { keyPrefix: 'occurrence' });
  const away = useOccurrenceAway(id);

  if (!awayScope) {
    const awayButton = (
      <Button
        variant="secondary"
        icon="sun"
        label={t('cannotAttend')}
        loading={away.isPending}
        onPress={() => away.mutate(true)}
      />
    );
    if (!willAnswerIn) return awayButton;
    return (
      <Card>
        <ListRow
          icon="repeat"
          title={t('alwaysInTitle')}
          subtitle={t('alwaysInMessage')}
          className="-mt-3"
        />
        {awayButton}
      </Card>
    );
  }
  const actionProps =
    awayScope === 'occurrence'
      ? { label: t('undo'), loading: away.isPending, onPress: () => away.mutate(false) }
      : { label: t('change'), onPress: () => router.navigate(getUsualAnswerPath(groupId)) };
  return (
    <Card>
      <ListRow icon="sun" title={t('title')} subtitle={t('message')} className="-mt-3" />
      <Button variant="secondary" {...actionProps} />
    </Card>
  );
}

/** `awayUserIds` is empty for members, and absent while the screen shows a list's data. */
function AwayMembers({ occurrence: { groupId, awayUserIds = [], roster } }) {
  const { t } = useTranslation('standingAnswers', { keyPrefix: 'occurrence' });
  if (awayUserIds.length === 0) return null;
  const userIds = new Set(awayUserIds);
  const names = roster
    .filter(({ userId }) => userIds.has(userId))
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({ displayName }) => isolateRightToLeftText(displayName));

  return (
    <ListCard>
      <ListRow
        icon="users"
        title={t('awayCount', { count: userIds.size })}
        subtitle={[...names, ...(userIds.size > names.length ? ['…'] : [])].join(', ')}
        onPress={() => router.navigate(getMemberAwayPath(groupId))}
      />
    </ListCard>
  );
}

/** For an occurrence that has not opened: "Can’t make it", and for admins who is away. */
export function AwayCard({ occurrence }) {
  if (occurrence.status !== 'scheduled') return null;
  return (
    <>
      <OwnAway occurrence={occurrence} />
      <AwayMembers occurrence={occurrence} />
    </>
  );
}
