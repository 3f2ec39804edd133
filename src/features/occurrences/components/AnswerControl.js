import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useIsOffline } from '../../../api/connectivity';
import { Button, Icon, IconCircle, Text } from '../../../components/ui';
import { joinClassNames } from '../../../lib/class-names';
import { formatDay, formatTime } from '../../../lib/dates';
import { getAdminTextOptions, joinParts } from '../occurrence-text';
import { isAttending } from '../roster';
import { getListName } from '../rsvp-rules';
import { hasFinalStatus, useClockPhase } from '../timing';
import { useConfirmationHaptic } from '../useConfirmationHaptic';
import { useSubmitRsvp } from '../useSubmitRsvp';

const MIN_BUTTON_WIDTH = 110;
// A `px-` class sets each edge, and on a phone an edge takes precedence over `paddingHorizontal`.
const BUTTON_STYLE = { flexGrow: 1, paddingLeft: 4, paddingRight: 4 };

function SelectedIcon({ rsvp }) {
  if (rsvp.isPending) return <Icon name="clock" size={18} tone="onSelected" />;
  if (isAttending(rsvp)) return <IconCircle name="check" size={26} tone="accent" />;
  return <Icon name={rsvp.answer === 'out' ? 'x' : 'list'} size={18} tone="onSelected" />;
}

function AnswerButton({ answer, rsvp, onAnswer, ...buttonProps }) {
  const { t } = useTranslation('occurrences');
  const { fontScale } = useWindowDimensions();
  const isSelected = rsvp?.answer === answer;
  const selectedProps = isSelected && {
    variant: 'selected',
    label: t(`answer.chosen.${getListName(rsvp)}`, { position: rsvp.waitlistPosition }),
    leading: <SelectedIcon rsvp={rsvp} />,
    accessibilityHint: rsvp.isPending ? t('roster.pending') : undefined,
  };
  return (
    <Button
      accessibilityState={{ selected: isSelected }}
      // The two buttons share a row, and stack when large text would not fit.
      style={{ ...BUTTON_STYLE, flexBasis: MIN_BUTTON_WIDTH * fontScale }}
      onPress={() => !isSelected && onAnswer(answer)}
      {...buttonProps}
      {...selectedProps}
    />
  );
}

function describeUnavailability(t, occurrence) {
  if (hasFinalStatus(occurrence)) return { icon: 'slash', message: t('answer.closed') };
  if (occurrence.isReadOnly) return { icon: 'lock', message: t('answer.readOnly') };
  if (occurrence.status !== 'scheduled') return { icon: 'slash', message: t('answer.started') };
  const opensAt = occurrence.localRsvpOpensAt;
  const message = t('answer.notOpen', { day: formatDay(opensAt), time: formatTime(opensAt) });
  return { icon: 'calendar', message };
}

function UnavailableNotice({ occurrence, isOnAccent }) {
  const { t } = useTranslation('occurrences');
  const { icon, message } = describeUnavailability(t, occurrence);
  const { myRsvp } = occurrence;
  const context = myRsvp?.isAutomatic ? 'automatic' : undefined;
  return (
    <View
      className={joinClassNames(
        'min-h-[52px] flex-row items-center justify-center gap-2 rounded-header px-4 py-2',
        isOnAccent ? 'bg-surface' : 'bg-background',
      )}
    >
      <Icon name={icon} size={16} tone="secondary" />
      <Text variant="caption" weight="semibold" className="shrink">
        {joinParts([message, myRsvp && t(`answer.final.${getListName(myRsvp)}`, { context })])}
      </Text>
    </View>
  );
}

function AnswerCaption({ rsvp, canRsvp, canWithdraw }) {
  const { t } = useTranslation('occurrences');
  const isOffline = useIsOffline();
  const isWaitlisted = getListName(rsvp) === 'waitlist';
  // Online, `isPending` lasts for one request, and a caption would cause a layout shift.
  const messageKey = [
    rsvp.isPending && isOffline && 'answer.pending',
    rsvp.isDelayed && 'answer.delayed',
    isWaitlisted && canRsvp && 'answer.waitlistHint',
    isWaitlisted && canWithdraw && 'answer.waitlistSkipped',
    rsvp.isAnsweredByAdmin && 'answer.answeredByAdmin',
    rsvp.isAutomatic && canRsvp && `answer.automatic.${rsvp.answer}`,
  ].find(Boolean);
  if (!messageKey) return null;
  return (
    <Text variant="caption" tone="secondary" aria-live="polite" className="text-center">
      {t(messageKey, { count: 1 + rsvp.guests, ...getAdminTextOptions(rsvp) })}
    </Text>
  );
}

/** The user's In and Out buttons, or the reason why there are none. */
export function AnswerControl({
  occurrence,
  size = 'medium',
  isOnAccent = false,
  isPrimary = true,
}) {
  const { t } = useTranslation('occurrences');
  const submitRsvp = useSubmitRsvp(occurrence);
  const phase = useClockPhase(occurrence);
  useConfirmationHaptic(occurrence);

  const { canRsvp, isReadOnly, myRsvp, remainingCapacity } = occurrence;
  const canWithdraw =
    isReadOnly && myRsvp?.answer === 'in' && phase === 'rsvp' && !hasFinalStatus(occurrence);
  const mutedVariant = isOnAccent ? 'surface' : 'secondary';
  const unansweredVariant = isPrimary ? 'primary' : 'soft';
  const sharedProps = { size, rsvp: myRsvp, onAnswer: (answer) => submitRsvp({ answer }) };

  return (
    <View className="gap-3">
      {canRsvp ? (
        <View className="flex-row flex-wrap gap-2.5">
          <AnswerButton
            answer="out"
            label={t('answer.out')}
            variant={mutedVariant}
            {...sharedProps}
          />
          <AnswerButton
            answer="in"
            label={t(remainingCapacity === 0 ? 'answer.joinWaitlist' : 'answer.in')}
            variant={myRsvp ? mutedVariant : unansweredVariant}
            {...sharedProps}
          />
        </View>
      ) : (
        <UnavailableNotice occurrence={occurrence} isOnAccent={isOnAccent} />
      )}
      {canWithdraw && (
        <Button
          size={size}
          variant={mutedVariant}
          label={t(`answer.withdraw.${getListName(myRsvp)}`)}
          onPress={() => submitRsvp({ answer: 'out' })}
        />
      )}
      {myRsvp && <AnswerCaption rsvp={myRsvp} canRsvp={canRsvp} canWithdraw={canWithdraw} />}
    </View>
  );
}
