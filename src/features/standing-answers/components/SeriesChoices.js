import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckMark, ListCard, ListRow, Text } from '../../../components/ui';
import { describeSchedule } from '../../series/schedule-text';
import { useStandingAnswerChange } from '../api';
import { formatInDates } from '../away-text';
import { CaptionedLabel } from './CaptionedLabel';

const CHOICES = ['ask', 'in', 'if_needed'];

/** `setting` is a `StandingAnswerView`. A read-only member can only return to Ask me. */
export function SeriesChoices({ groupId, setting, isReadOnly }) {
  const { t } = useTranslation('standingAnswers');
  const change = useStandingAnswerChange();
  const { seriesId, title, inOccurrences } = setting;
  const selectedAnswer = change.isPending ? change.variables.answer : setting.answer;

  return (
    <>
      <CaptionedLabel label={title} caption={describeSchedule(setting)} />
      <View role="radiogroup" aria-label={title}>
        <ListCard>
          {CHOICES.map((answer) => (
            <ListRow
              key={answer}
              role="radio"
              aria-checked={answer === selectedAnswer}
              title={t(`choices.${answer}.label`)}
              subtitle={t(`choices.${answer}.hint`)}
              trailing={<CheckMark checked={answer === selectedAnswer} />}
              disabled={isReadOnly && answer !== 'ask'}
              onPress={() => change.mutate({ groupId, seriesId, answer })}
            />
          ))}
        </ListCard>
      </View>
      {isReadOnly && setting.answer === 'in' && (
        <Text variant="caption" tone="secondary" className="px-1">
          {t('paused')}
        </Text>
      )}
      {inOccurrences.length > 0 && (
        <Text variant="caption" tone="secondary" aria-live="polite" className="px-1">
          {t(setting.answer === 'in' ? 'answeredIn' : 'stillIn', {
            dates: formatInDates(inOccurrences),
          })}
        </Text>
      )}
    </>
  );
}
