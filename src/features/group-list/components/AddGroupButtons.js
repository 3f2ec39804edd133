import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { usePaywall } from '../../premium/usePaywall';

/** Create group and Join by code: stacked when `isProminent`, otherwise for a wrapping row. */
export function AddGroupButtons({ canAddGroup, isProminent = false }) {
  const { t } = useTranslation('groups');
  const { user } = useSession();
  const { openGroupLimitPaywall } = usePaywall();
  const className = isProminent ? undefined : 'grow';

  function openForm(path) {
    const navigate = () => router.navigate(path);
    if (canAddGroup || user.premium) {
      navigate();
    } else {
      openGroupLimitPaywall(navigate);
    }
  }

  return (
    <>
      <Button
        label={t('list.create')}
        variant={isProminent ? 'primary' : 'secondary'}
        icon={isProminent ? undefined : 'plus'}
        onPress={() => openForm('/groups/new')}
        className={className}
      />
      <Button
        label={t('list.join')}
        variant="secondary"
        icon={isProminent ? undefined : 'hash'}
        onPress={() => openForm('/join')}
        className={className}
      />
    </>
  );
}
