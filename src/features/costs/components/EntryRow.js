import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '../../../components/ui';
import { formatDate } from '../../../lib/dates';
import { formatAmount } from '../../../lib/money';
import { joinParts } from '../../occurrences/occurrence-text';
import { openOccurrence } from '../../occurrences/routes';
import { AmountText } from './AmountText';

function getPressHandler(entry, onCorrect) {
  if (entry.occurrenceId) return () => openOccurrence(entry.occurrenceId);
  return entry.kind === 'payment' && onCorrect ? () => onCorrect(entry) : undefined;
}

/** A share opens its occurrence, and a payment calls `onCorrect`, if that is given. */
export function EntryRow({ entry, currency, onCorrect }) {
  const { t } = useTranslation('costs', { keyPrefix: 'entry' });
  const { amountMinor, paidMinor, guests, recordedByName } = entry;
  const isCorrected = paidMinor !== null && paidMinor !== -amountMinor;
  const onPress = getPressHandler(entry, onCorrect);

  return (
    <ListRow
      title={entry.title ?? t(entry.kind)}
      subtitle={joinParts([
        formatDate(entry.localOccurredAt),
        entry.isNoShow && t('noShow'),
        guests > 0 && t('guests', { count: guests }),
        recordedByName && t('recordedBy', { name: recordedByName }),
        isCorrected && t('corrected', { amount: formatAmount(paidMinor, currency) }),
      ])}
      badges={<AmountText amountMinor={amountMinor} currency={currency} />}
      onPress={onPress}
    >
      {entry.note ? <Text variant="caption">{entry.note}</Text> : null}
      {onPress && entry.kind === 'payment' && (
        <Text variant="caption" weight="bold" tone="accent">
          {t('correct')}
        </Text>
      )}
    </ListRow>
  );
}
