import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { userStorage } from '../../../api/user-storage';
import { Banner } from '../../../components/ui';

/** Tells a member who has become an admin, until dismissed. The email needs a verified address. */
export function PromotionBanner({ group: { id, name, role } }) {
  const { t } = useTranslation('groups', { keyPrefix: 'promotion' });
  const [storedRole, setStoredRole] = useState(null);
  const storageKey = `seenRole:${id}`;

  useEffect(() => {
    if (role === 'admin') userStorage.getItem(storageKey).then(setStoredRole);
    else userStorage.setItem(storageKey, role);
  }, [role, storageKey]);

  if (role !== 'admin' || storedRole !== 'member') return null;

  function dismissBanner() {
    userStorage.setItem(storageKey, role);
    setStoredRole(role);
  }

  return (
    <Banner
      tone="info"
      icon="shield"
      message={t('message', { name })}
      actionLabel={t('dismiss')}
      onAction={dismissBanner}
    />
  );
}
