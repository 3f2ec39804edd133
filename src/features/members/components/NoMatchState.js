import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui';

export function NoMatchState({ searchText }) {
  const { t } = useTranslation('members');
  return (
    <EmptyState
      icon="search"
      title={t('noMatch.title')}
      message={t('noMatch.message', { searchText: searchText.trim() })}
    />
  );
}
