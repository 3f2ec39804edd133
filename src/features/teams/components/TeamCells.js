import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Icon, IconCircle, Text, Touchable } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { joinClassNames } from '../../../lib/class-names';
import { formatPlayerName } from '../team-text';

const BADGE_TONES = ['accent', 'selected', 'soft', 'neutral'];
const AVATAR_SIZE = 30;

export function TeamHeading({ team: { name, playerCount }, teamIndex, onPress }) {
  const { t } = useTranslation('teams');
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'heading'}
      aria-label={t(onPress ? 'rename.label' : 'heading', { name, count: playerCount })}
      className="min-h-12 flex-row items-center gap-1.5 py-2"
      onPress={onPress && (() => onPress(teamIndex))}
    >
      <Badge tone={BADGE_TONES[teamIndex]} label={name} className="shrink" />
      {onPress && <Icon name="edit-2" size={13} tone="secondary" />}
      <Text variant="caption" tone="secondary" tabular className="ml-auto">
        {playerCount}
      </Text>
    </Container>
  );
}

function PlayerAvatar({ item: { userId, displayName, avatarUrl, guestNumber }, isSelected }) {
  if (isSelected) return <IconCircle name="repeat" tone="accent" size={AVATAR_SIZE} />;
  if (userId === null) return <IconCircle name="plus" tone="muted" size={AVATAR_SIZE} />;
  if (guestNumber > 0) return <IconCircle name="user" tone="muted" size={AVATAR_SIZE} />;
  return <Avatar id={userId} name={displayName} imageUrl={avatarUrl} size={AVATAR_SIZE} />;
}

/** `item` is a `TeamPositionView`. */
export function PlayerCell({ item, teamName, isSelected, onPress }) {
  const { t } = useTranslation('teams');
  const isGuest = item.guestNumber > 0;
  const isOwn = useSession().user.id === item.userId && !isGuest;
  const name = isOwn
    ? t('occurrences:roster.ownName', { name: item.displayName })
    : formatPlayerName(item);
  const Container = onPress ? Touchable : View;
  const buttonProps = onPress && {
    role: 'checkbox',
    'aria-checked': isSelected,
    'aria-label': t('player', { name, teamName }),
    onPress: () => onPress(item),
  };

  return (
    <Container
      // The minimum height fits two lines, so that most rows are equally high.
      className={joinClassNames(
        '-mx-2 min-h-[52px] grow flex-row items-center gap-2 rounded-field px-2 py-1',
        isSelected && 'bg-accentSoft',
      )}
      {...buttonProps}
    >
      <PlayerAvatar item={item} isSelected={isSelected} />
      <View className="-mr-1.5 flex-1">
        <Text
          weight={isOwn ? 'bold' : 'semibold'}
          tone={item.userId === null ? 'secondary' : 'primary'}
          numberOfLines={3}
          className="text-left"
        >
          {isGuest ? t('guestTitle') : name}
        </Text>
        {isGuest && (
          <Text variant="caption" tone="secondary" numberOfLines={1} className="text-left">
            {t('guestHost', { name: item.displayName })}
          </Text>
        )}
      </View>
    </Container>
  );
}
