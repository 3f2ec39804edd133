import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConflictNotice } from '../../../components/ConflictNotice';
import { FormError } from '../../../components/FormError';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { QueryContent } from '../../../components/QueryContent';
import {
  Banner,
  Button,
  EmptyState,
  FormScreen,
  ReadOnlyContext,
  ScreenHeader,
  ScrollScreen,
  SkeletonForm,
  useGoBack,
} from '../../../components/ui';
import { ReadOnlyBanner } from '../../premium/components/ReadOnlyBanner';
import { describeConflict } from '../conflict-text';

/**
 * Renders `children(query.data)`, or a screen that says why there is nothing to edit.
 * `getRefusal(data)` returns a key under `series:refusal`, or null.
 */
export function EditorLoader({ query, title, getRefusal, children }) {
  const { t } = useTranslation('series');
  const goBack = useGoBack();
  const isLoaded = query.data !== undefined && query.error?.status !== 404;
  const loadRefusal = query.error?.code === 'admin_required' ? 'notAdmin' : null;
  const refusal = isLoaded ? getRefusal(query.data) : loadRefusal;

  if (isLoaded && !refusal) return children(query.data);

  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      <OfflineBanner />
      {refusal ? (
        <EmptyState
          icon="lock"
          title={t(`refusal.${refusal}.title`)}
          message={t(`refusal.${refusal}.message`)}
        >
          <Button label={t('refusal.action')} onPress={goBack} />
        </EmptyState>
      ) : (
        <QueryContent query={query} skeleton={<SkeletonForm />} />
      )}
    </ScrollScreen>
  );
}

export const getRoleRefusal = ({ role }) => (role === 'admin' ? null : 'notAdmin');

/**
 * The frame of an editor, whose fields read `form` from context. Errors are repeated by the button,
 * as their field may be off screen.
 */
export function EditorScreen({
  form,
  currency,
  saveLabel,
  isReadOnly = false,
  children,
  ...headerProps
}) {
  const { t } = useTranslation('series');
  const { errors } = useFormState({ control: form.control });
  const hasFieldErrors = Object.keys(errors).some((name) => name !== 'root');

  return (
    <FormScreen
      header={<ScreenHeader {...headerProps} />}
      footer={
        <>
          {form.conflict && (
            <ConflictNotice
              lines={describeConflict(form.conflict, form.getValues(), currency)}
              onAccept={form.acceptNewerValues}
            />
          )}
          {hasFieldErrors && <Banner tone="danger" message={t('validation.summary')} />}
          <FormError control={form.control} />
          <Button
            label={saveLabel}
            loading={form.isSubmitting}
            disabled={isReadOnly}
            onPress={form.submit}
          />
        </>
      }
    >
      <OfflineBanner />
      {isReadOnly && <ReadOnlyBanner />}
      <ReadOnlyContext value={isReadOnly}>
        <FormProvider {...form}>{children}</FormProvider>
      </ReadOnlyContext>
    </FormScreen>
  );
}
