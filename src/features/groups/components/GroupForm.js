import { useMutation } from '@tanstack/react-query';
import uniq from 'lodash/uniq';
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
  ReadOnlyContext,
  StepperRow,
} from '../../../components/ui';
import { formatZoneName } from '../../../lib/dates';
import { ReadOnlyBanner } from '../../premium/components/ReadOnlyBanner';
import { uploadGroupPhoto } from '../api';
import { GROUP_LIMITS, groupSchema } from '../schemas';
import { useGroupForm } from '../useGroupForm';
import { PictureField } from './PictureField';
import { TimeZoneField } from './TimeZoneField';

const LABEL_KEY_BY_FIELD = {
  name: 'form.name',
  description: 'form.description',
  timeZone: 'form.timeZone',
  defaultThreshold: 'form.threshold',
  emoji: 'picture.label',
  photoId: 'picture.label',
};

function GroupConflictNotice({ conflict: { currentValues, conflictingFields }, onAccept }) {
  const { t } = useTranslation('groups');
  const picture = currentValues.photoId ? t('picture.photo') : currentValues.emoji;
  const values = {
    ...currentValues,
    timeZone: formatZoneName(currentValues.timeZone),
    emoji: picture,
    photoId: picture,
  };
  const lines = conflictingFields.map((name) =>
    t('app:conflict.line', {
      label: t(LABEL_KEY_BY_FIELD[name]),
      value: values[name] === '' ? t('app:conflict.noValue') : values[name],
    }),
  );
  return <ConflictNotice lines={uniq(lines)} onAccept={onAccept} />;
}

/** The Create and Edit group screen. `group` is given when editing. */
export function GroupForm({ header, group, submitLabel, ...formOptions }) {
  const { t } = useTranslation('groups', { keyPrefix: 'form' });
  const form = useGroupForm({ schema: groupSchema, ...formOptions });
  const { control } = form;
  const photoUpload = useMutation({ mutationFn: uploadGroupPhoto });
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
            disabled={group?.isReadOnly || photoUpload.isPending}
            onPress={form.submit}
          />
        </>
      }
    >
      <OfflineBanner />
      {group?.isReadOnly && <ReadOnlyBanner />}
      <ReadOnlyContext value={group?.isReadOnly ?? false}>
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
          <PictureField control={control} savedPhoto={group?.picture.photo} upload={photoUpload} />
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
      </ReadOnlyContext>
      {hasOccurrences && form.formState.dirtyFields.defaultThreshold && (
        <Banner tone="info" icon="info" message={t('thresholdChange')} />
      )}
    </FormScreen>
  );
}
