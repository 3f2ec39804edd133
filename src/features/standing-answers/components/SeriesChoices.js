import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckMark, ListCard, ListRow, Text } from '../../../components/ui';
import { describeSchedule } from '../../series/schedule-text';
import { useStandingAnswerChange } from '../api';
import { formatInDates } from '../away-text';
import { CaptionedLabel } from './CaptionedLabel';

const CHOICES = ['ask', 'in', 'if_needed'];
// A placeholder member cannot be asked.
const PLACEHOLDER_CHOICES = ['ask', 'in'];

/** `setting` is a `StandingAnswerView`. A read-only member can only return to Ask me. */
export function SeriesChoices({ groupId, placeholderId, setting, isReadOnly }) {
  const { t } = useTranslation('standingAnswers');
  const change = useStandingAnswerChange();
  const { seriesId, title, inOccurrences } = setting;
  const context = placeholderId && 'member';
  const selectedAnswer = change.isPending ? change.variables.answer : setting.answer;

  return (
    <>
      <CaptionedLabel label={title} caption={describeSchedule(setting)} />
      <View role="radiogroup" aria-label={title}>
        <ListCard>
          {(placeholderId ? PLACEHOLDER_CHOICES : CHOICES).map((answer) => (
            <ListRow
              key={answer}
              role="radio"
              aria-checked={answer === selectedAnswer}
              title={t(`choices.${answer}.label`, { context })}
              subtitle={t(`choices.${answer}.hint`, { context })}
              trailing={<CheckMark checked={answer === selectedAnswer} />}
              disabled={isReadOnly && (answer !== 'ask' || Boolean(placeholderId))}
              onPress={() => change.mutate({ groupId, seriesId, answer, userId: placeholderId })}
            />
          ))}
        </ListCard>
      </View>
      {isReadOnly && !placeholderId && setting.answer === 'in' && (
        <Text variant="caption" tone="secondary" className="px-1">
          {t('paused')}
        </Text>
      )}
      {inOccurrences.length > 0 && (
        <Text variant="caption" tone="secondary" aria-live="polite" className="px-1">
          {t(setting.answer === 'in' ? 'answeredIn' : 'stillIn', {
            context,
            dates: formatInDates(inOccurrences),
          })}
        </Text>
      )}
    </>
  );
}
