import { useTranslation } from 'react-i18next';

import { Avatar, Button, IconButton, ListRow, useIsLargeText } from '../../../components/ui';
import { formatDateRange } from '../../../lib/dates';
import { joinParts } from '../../occurrences/occurrence-text';
import { usePeriodDeletion } from '../api';
import { describeEffect } from '../away-text';
import { useOutOffer } from '../useOutOffer';

/** `period` is the user's `AwayPeriodView`, or an admin's `MemberAwayPeriodView`. */
export function AwayPeriodRow({ period, periodsPath, canChange = true }) {
  const { t } = useTranslation('standingAnswers');
  const isLargeText = useIsLargeText();
  const deletion = usePeriodDeletion(periodsPath);
  const offerOut = useOutOffer(periodsPath);
  const { id, userId, displayName, avatarUrl, groupName, isEnteredByAdmin } = period;
  const dates = formatDateRange(period.startDate, period.endDate);

  const textProps = displayName
    ? {
        title: displayName,
        subtitle: joinParts([dates, describeEffect(period)]),
        leading: !isLargeText && <Avatar id={userId} name={displayName} imageUrl={avatarUrl} />,
      }
    : {
        title: dates,
        subtitle: joinParts([
          describeEffect(period),
          isEnteredByAdmin && t('away.byAdmin', { groupName }),
        ]),
        icon: 'sun',
      };

  const removeButton = (
    <IconButton
      icon="x"
      variant="plain"
      label={t('away.remove', { dates: joinParts([displayName, dates]) })}
      loading={deletion.isPending && deletion.variables === id}
      className="-mr-2"
      onPress={() => deletion.mutate(id)}
    />
  );

  return (
    <ListRow {...textProps} titleLines={4} trailing={canChange && removeButton}>
      {canChange && period.inOccurrences.length > 0 && (
        <Button
          variant="secondary"
          size="small"
          label={t('away.changeToOut')}
          className="mt-2 self-start"
          onPress={() => offerOut(period)}
        />
      )}
    </ListRow>
  );
}
