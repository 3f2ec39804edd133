import range from 'lodash/range';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import inputLimits from '../../../api/inputLimits.json';
import { QueryContent } from '../../../components/QueryContent';
import {
  Avatar,
  Button,
  ChipGroup,
  ListItem,
  Sheet,
  Text,
  VirtualizedList,
} from '../../../components/ui';
import { useSkillRatingMutation, useSkillRatings } from '../api';

const { minimum, maximum } = inputLimits.SkillRatingInput.skillRating;
const RATING_OPTIONS = range(minimum, maximum + 1).map((value) => ({
  value,
  label: String(value),
}));

function RatingRow({ member: { userId, displayName, avatarUrl, skillRating }, onChange }) {
  const { t } = useTranslation('teams');
  return (
    <View className="gap-1 pb-2 pt-3">
      <View className="flex-row items-center gap-2">
        <Avatar id={userId} name={displayName} imageUrl={avatarUrl} size={30} />
        <Text variant="subheading" className="flex-1 text-left">
          {displayName}
        </Text>
      </View>
      <ChipGroup
        kind="radio"
        label={t('ratings.label', { name: displayName })}
        options={RATING_OPTIONS}
        value={skillRating}
        onChange={(value) =>
          onChange({ userId, skillRating: value === skillRating ? null : value })
        }
      />
    </View>
  );
}

function RatingList({ occurrenceId, onChange }) {
  const { t } = useTranslation('teams');
  const explanation = (
    <Text variant="caption" tone="secondary" className="px-1 pb-3">
      {t('ratings.explanation')}
    </Text>
  );
  return (
    <QueryContent query={useSkillRatings(occurrenceId)} className="flex-1">
      {({ items }) => (
        <VirtualizedList
          data={items}
          keyExtractor={({ userId }) => userId}
          ListHeaderComponent={explanation}
          renderItem={({ item, index }) => (
            <ListItem index={index} count={items.length}>
              <RatingRow member={item} onChange={onChange} />
            </ListItem>
          )}
        />
      )}
    </QueryContent>
  );
}

/** Each rating is saved when it is pressed. `onBalance` runs after the dismissal, to allow a dialog. */
export function SkillRatingSheet({ lineup, visible, onClose, onBalance }) {
  const { t } = useTranslation('teams');
  const mutation = useSkillRatingMutation(lineup);
  const isBalanceRequestedRef = useRef(false);

  function requestBalance() {
    isBalanceRequestedRef.current = true;
    onClose();
  }

  function handleClosed() {
    if (isBalanceRequestedRef.current) onBalance();
    isBalanceRequestedRef.current = false;
  }

  return (
    <Sheet
      fullHeight
      scrollable={false}
      visible={visible}
      title={t('ratings.title')}
      footer={
        <Button label={t('ratings.apply')} loading={mutation.isPending} onPress={requestBalance} />
      }
      onClose={onClose}
      onClosed={handleClosed}
    >
      <RatingList occurrenceId={lineup.occurrenceId} onChange={mutation.mutate} />
    </Sheet>
  );
}
