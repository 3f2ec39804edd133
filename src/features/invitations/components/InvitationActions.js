import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { FormError } from '../../../components/FormError';
import { Banner, Button, useGoBack } from '../../../components/ui';
import { replaceWithGroup } from '../../groups/routes';
import { useJoinForm } from '../useJoinForm';

/** With `isAccepted`, it joins without a further tap. */
export function InvitationActions({ inviteCode, invitation, isAccepted }) {
  const { t } = useTranslation('invitations');
  const form = useJoinForm(inviteCode);
  const goBack = useGoBack();
  const { joinedGroupId } = invitation;
  const inviteCodeError = form.formState.errors.inviteCode;

  const submitForm = useEffectEvent(form.submit);
  useEffect(() => {
    if (isAccepted) submitForm();
  }, [isAccepted]);

  if (joinedGroupId) {
    return <Button label={t('invitation.open')} onPress={() => replaceWithGroup(joinedGroupId)} />;
  }

  return (
    <>
      {inviteCodeError && <Banner tone="danger" message={t('invitation.unknownMessage')} />}
      <FormError control={form.control} />
      <Button label={t('join.submit')} loading={form.isSubmitting} onPress={form.submit} />
      <Button variant="link" label={t('invitation.decline')} onPress={goBack} />
    </>
  );
}
