import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api/errors';
import { Banner, Button, Card, Sheet, showToast, Text } from '../../../components/ui';
import { useRecordMemberRsvp } from '../../occurrences/admin-api';
import { isAttending } from '../../occurrences/roster';
import { canChangeGuests, computeMaxGuests, getListName } from '../../occurrences/rsvp-rules';
import { GuestStepper } from './GuestStepper';

/** Lets an admin answer for the member of the roster `entry`. */
export function MemberAnswerSheet({ occurrence, entry: loadedEntry, visible, onClose }) {
  const { t } = useTranslation('occurrences');
  const mutation = useRecordMemberRsvp(occurrence.id);
  const [editedGuests, setEditedGuests] = useState(null);
  const [newerAnswer, setNewerAnswer] = useState(null);
  const entry = { ...loadedEntry, ...newerAnswer };
  const isConflict = mutation.error?.code === 'edit_conflict';
  const { userId, displayName: name } = entry;
  const guests = editedGuests ?? entry.guests;
  const joinsWaitlist =
    !isAttending(entry) && 1 + guests > (occurrence.remainingCapacity ?? Infinity);

  function announceAnswer({ roster }) {
    const savedEntry = roster.find((row) => row.userId === userId);
    onClose();
    showToast(t(`memberAnswer.saved.${getListName(savedEntry)}`, { name }), { tone: 'success' });
  }

  function saveAnswer(answer) {
    const baseValues = { answer: entry.answer, guests: entry.guests };
    mutation.mutate(
      { userId, answer, guests, baseValues },
      {
        onSuccess: announceAnswer,
        onError: (error) => {
          if (error.code === 'edit_conflict') setNewerAnswer(error.details.currentValues);
        },
      },
    );
  }

  function resetSheet() {
    setNewerAnswer(null);
    setEditedGuests(null);
    mutation.reset();
  }

  function getButtonProps(answer) {
    const isSending = mutation.isPending && mutation.variables.answer === answer;
    return {
      className: 'flex-1',
      loading: isSending,
      disabled: mutation.isPending && !isSending,
      onPress: () => saveAnswer(answer),
    };
  }

  return (
    <Sheet
      visible={visible}
      title={t('memberAnswer.title', { name })}
      onClose={onClose}
      onClosed={resetSheet}
      footer={
        <View className="flex-row gap-2.5">
          <Button variant="secondary" label={t('memberAnswer.out')} {...getButtonProps('out')} />
          <Button
            label={t(joinsWaitlist ? 'memberAnswer.waitlist' : 'memberAnswer.in')}
            {...getButtonProps('in')}
          />
        </View>
      }
    >
      <Text tone="secondary" className="px-1">
        {t(`memberAnswer.message.${getListName(entry)}`)}{' '}
        {t(entry.isPlaceholder ? 'memberAnswer.nameOnlyEffect' : 'memberAnswer.effect')}
      </Text>
      {canChangeGuests(occurrence, entry) && (
        <Card>
          <GuestStepper
            value={guests}
            max={computeMaxGuests(occurrence, entry)}
            guestLimit={occurrence.guestLimit}
            onChange={setEditedGuests}
          />
        </Card>
      )}
      {isConflict && (
        <Banner
          message={t(`memberAnswer.conflict.${getListName(entry)}`, { name, count: entry.guests })}
        />
      )}
      {mutation.isError && !isConflict && (
        <Banner tone="danger" message={getErrorMessage(mutation.error)} />
      )}
    </Sheet>
  );
}
