import { useLocalSearchParams } from 'expo-router';
import pick from 'lodash/pick';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApiForm } from '../../api/useApiForm';
import { ConflictNotice } from '../../components/ConflictNotice';
import { FormError } from '../../components/FormError';
import { OfflineBanner } from '../../components/OfflineBanner';
import {
  Button,
  Card,
  FormScreen,
  FormTextField,
  ListCard,
  ReadOnlyContext,
  Screen,
  ScreenHeader,
  showToast,
  SkeletonForm,
  SwitchRow,
  useDiscardGuard,
  useGoBack,
} from '../../components/ui';
import { ReadOnlyBanner } from '../premium/components/ReadOnlyBanner';
import { putCostSettings, useCostMutation, useCostSettings } from './api';
import { CostQueryContent } from './components/CostQueryContent';
import { CurrencyField } from './components/CurrencyField';
import { costSettingsSchema } from './schemas';

function SettingsConflictNotice({ conflict: { currentValues, conflictingFields }, onAccept }) {
  const { t } = useTranslation('costs');
  const values = {
    ...currentValues,
    chargesNoShows: t(currentValues.chargesNoShows ? 'settings.on' : 'settings.off'),
  };
  const lines = conflictingFields.map((name) =>
    t('app:conflict.line', {
      label: t(`settings.${name}`),
      value: values[name] || t('app:conflict.noValue'),
    }),
  );
  return <ConflictNotice lines={lines} onAccept={onAccept} />;
}

function CostSettingsForm({ header, groupId, settings }) {
  const { t } = useTranslation('costs');
  const goBack = useGoBack();
  const mutation = useCostMutation(groupId, (body) => putCostSettings(groupId, body));
  const form = useApiForm({
    schema: costSettingsSchema,
    loadedValues: pick(settings, ['currencyCode', 'paymentInstructions', 'chargesNoShows']),
    onSubmit: (values) => mutation.mutateAsync(values, { onSuccess: finish }),
  });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const { control } = form;

  function finish() {
    showToast(t('settings.saved'), { tone: 'success' });
    allowLeave();
    goBack();
  }

  const footer = (
    <>
      {form.conflict && (
        <SettingsConflictNotice conflict={form.conflict} onAccept={form.acceptNewerValues} />
      )}
      <FormError control={control} />
      <Button
        label={t('common:actions.save')}
        loading={form.isSubmitting}
        disabled={settings.isReadOnly}
        onPress={form.submit}
      />
    </>
  );

  return (
    <FormScreen header={header} footer={footer}>
      <OfflineBanner />
      {settings.isReadOnly && <ReadOnlyBanner />}
      <ReadOnlyContext value={settings.isReadOnly}>
        <Card className="gap-4">
          <FormTextField
            control={control}
            name="paymentInstructions"
            label={t('settings.paymentInstructions')}
            placeholder={t('settings.instructionsPlaceholder')}
            hint={t('settings.instructionsHint')}
            multiline
          />
          <CurrencyField control={control} settings={settings} />
        </Card>
        <ListCard>
          <Controller
            control={control}
            name="chargesNoShows"
            render={({ field }) => (
              <SwitchRow
                title={t('settings.chargesNoShows')}
                subtitle={t('settings.noShowsHint')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListCard>
      </ReadOnlyContext>
    </FormScreen>
  );
}

export function CostSettingsScreen() {
  const { t } = useTranslation('costs');
  const { groupId } = useLocalSearchParams();
  const query = useCostSettings(groupId);
  const header = <ScreenHeader overline={query.data?.groupName} title={t('settings.title')} />;
  const isRefused = [403, 404].includes(query.error?.status);

  if (query.data && !isRefused) {
    return <CostSettingsForm header={header} groupId={groupId} settings={query.data} />;
  }
  return (
    <Screen header={header}>
      <CostQueryContent query={query} skeleton={<SkeletonForm />} />
    </Screen>
  );
}
