import { useController, useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  ChipGroup,
  Field,
  FormTextField,
  IconButton,
  ListCard,
  SwitchRow,
} from '../../components/ui';
import { formatZoneName } from '../../lib/dates';
import { DateTimeField } from '../series/components/DateTimeField';
import { getToday } from '../series/form-values';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT, shiftDate } from './poll-form';

/** The date and time under the field `name`. A change clears the error of `errorName`. */
function DateTimeRow({ name, errorName, label, timeZone }) {
  const { t } = useTranslation('polls', { keyPrefix: 'editor' });
  return (
    <View className="flex-row flex-wrap gap-2">
      <DateTimeField
        name={`${name}.localDate`}
        dependentName={errorName}
        mode="date"
        label={t('dateOf', { label })}
        minimumDate={getToday(timeZone)}
        className="grow-[8]"
      />
      <DateTimeField
        name={`${name}.localTime`}
        dependentName={errorName}
        mode="time"
        label={t('timeOf', { label })}
        className="grow"
      />
    </View>
  );
}

function OptionList({ name, hint, buildNextOption, renderOption }) {
  const { t } = useTranslation('polls', { keyPrefix: 'editor' });
  const { getValues } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name });
  const { errors } = useFormState({ name });

  return (
    <Field error={errors[name]?.message} hint={hint}>
      {fields.map(({ id }, index) => (
        <View key={id} className="flex-row items-start gap-1">
          <View className="flex-1">
            {renderOption(`${name}.${index}`, t('option', { number: index + 1 }))}
          </View>
          {fields.length > MIN_OPTION_COUNT && (
            <IconButton
              icon="x"
              variant="plain"
              label={t('removeOption', { number: index + 1 })}
              className="-mr-3 mt-0.5"
              onPress={() => remove(index)}
            />
          )}
        </View>
      ))}
      {fields.length < MAX_OPTION_COUNT && (
        <Button
          variant="secondary"
          size="small"
          icon="plus"
          label={t(`add.${name}`)}
          onPress={() => append(buildNextOption(getValues(name).at(-1)))}
        />
      )}
    </Field>
  );
}

function OptionFields({ timeZone, zoneHint }) {
  const { t } = useTranslation('polls', { keyPrefix: 'editor' });
  const { field: kind } = useController({
    name: 'optionKind',
    rules: { deps: ['textOptions', 'dateOptions'] },
  });

  return (
    <Field label={t('options')}>
      <ChipGroup
        kind="radio"
        label={t('options')}
        options={['text', 'date'].map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      {kind.value === 'text' ? (
        <OptionList
          key="text"
          name="textOptions"
          buildNextOption={() => ({ text: '' })}
          renderOption={(name, label) => (
            <FormTextField name={`${name}.text`} aria-label={label} placeholder={label} />
          )}
        />
      ) : (
        <OptionList
          key="date"
          name="dateOptions"
          hint={zoneHint}
          buildNextOption={(lastOption) => shiftDate(lastOption, 1)}
          renderOption={(name, label) => (
            <DateTimeRow name={name} errorName="dateOptions" label={label} timeZone={timeZone} />
          )}
        />
      )}
    </Field>
  );
}

export function PollFields({ timeZone }) {
  const { t } = useTranslation('polls', { keyPrefix: 'editor' });
  const { errors } = useFormState({ name: 'deadline' });
  const { field: isMultipleChoice } = useController({ name: 'isMultipleChoice' });
  const { field: hasDeadline } = useController({
    name: 'hasDeadline',
    rules: { deps: 'deadline' },
  });
  const zoneHint = t('zoneHint', { zone: formatZoneName(timeZone) });

  return (
    <View className="gap-3">
      <Card className="gap-4">
        <FormTextField
          name="question"
          label={t('question')}
          placeholder={t('questionExample')}
          hint={t('namesHint')}
        />
        <OptionFields timeZone={timeZone} zoneHint={zoneHint} />
      </Card>
      <ListCard>
        <SwitchRow
          icon="check-square"
          title={t('multipleChoice')}
          subtitle={t('multipleChoiceHint')}
          value={isMultipleChoice.value}
          onChange={isMultipleChoice.onChange}
        />
        <SwitchRow
          icon="clock"
          title={t('hasDeadline')}
          subtitle={t('deadlineHint')}
          value={hasDeadline.value}
          onChange={hasDeadline.onChange}
        />
      </ListCard>
      {hasDeadline.value && (
        <Card>
          <Field label={t('deadline')} error={errors.deadline?.message} hint={zoneHint}>
            <DateTimeRow
              name="deadline"
              errorName="deadline"
              label={t('deadline')}
              timeZone={timeZone}
            />
          </Field>
        </Card>
      )}
    </View>
  );
}
