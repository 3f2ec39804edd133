import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConflictNotice } from '../../../components/ConflictNotice';
import { FormError } from '../../../components/FormError';
import { OfflineBanner } from '../../../components/OfflineBanner';
import {
  Banner,
  Button,
  Card,
  FormScreen,
  FormTextField,
  ListCard,
  StepperRow,
} from '../../../components/ui';
import { formatZoneName } from '../../../lib/dates';
import { ReadOnlyBanner } from '../../premium/components/ReadOnlyBanner';
import { GROUP_LIMITS, groupSchema } from '../schemas';
import { useGroupForm } from '../useGroupForm';
import { TimeZoneField } from './TimeZoneField';

const LABEL_KEY_BY_FIELD = {
  name: 'name',
  description: 'description',
  timeZone: 'timeZone',
  defaultThreshold: 'threshold',
};

function GroupConflictNotice({ conflict: { currentValues, conflictingFields }, onAccept }) {
  const { t } = useTranslation('groups');
  const values = { ...currentValues, timeZone: formatZoneName(currentValues.timeZone) };
  const lines = conflictingFields.map((name) =>
    t('app:conflict.line', {
      label: t(`form.${LABEL_KEY_BY_FIELD[name]}`),
      value: values[name] === '' ? t('app:conflict.noValue') : values[name],
    }),
  );
  return <ConflictNotice lines={lines} onAccept={onAccept} />;
}

/** The Create and Edit group screen. `group` is given when editing. */
export function GroupForm({ header, group, submitLabel, ...formOptions }) {
  const { t } = useTranslation('groups', { keyPrefix: 'form' });
  const form = useGroupForm({ schema: groupSchema, ...formOptions });
  const { control } = form;
  const hasOccurrences = group?.series.length > 0 || group?.occurrences.length > 0;

  return (
    <FormScreen
      header={header}
      footer={
        <>
          {form.conflict && (
            <GroupConflictNotice conflict={form.conflict} onAccept={form.acceptNewerValues} />
          )}
          <FormError control={control} />
          <Button
            label={submitLabel}
            loading={form.isSubmitting}
            disabled={group?.isReadOnly}
            onPress={form.submit}
          />
        </>
      }
    >
      <OfflineBanner />
      {group?.isReadOnly && <ReadOnlyBanner />}
      <Card className="gap-4">
        <FormTextField
          control={control}
          name="name"
          label={t('name')}
          placeholder={t('namePlaceholder')}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('description')}
        />
        <FormTextField
          control={control}
          name="description"
          label={t('description')}
          placeholder={t('descriptionPlaceholder')}
          multiline
        />
        <TimeZoneField control={control} hasSeries={group?.series.length > 0} />
      </Card>
      <ListCard>
        <Controller
          control={control}
          name="defaultThreshold"
          render={({ field, fieldState }) => (
            <StepperRow
              label={t('threshold')}
              hint={t('thresholdHint')}
              error={fieldState.error?.message}
              value={field.value}
              onChange={field.onChange}
              max={GROUP_LIMITS.defaultThreshold.maximum}
              editable
            />
          )}
        />
      </ListCard>
      {hasOccurrences && form.formState.dirtyFields.defaultThreshold && (
        <Banner tone="info" icon="info" message={t('thresholdChange')} />
      )}
    </FormScreen>
  );
}
