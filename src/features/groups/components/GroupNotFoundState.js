import { useTranslation } from 'react-i18next';

import { NotFoundState } from '../../../components/NotFoundState';

export function GroupNotFoundState() {
  const { t } = useTranslation('groups');
  return <NotFoundState title={t('notFound.title')} message={t('notFound.message')} />;
}
