import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from './ui';

export function NotFoundState({ title, message }) {
  const { t } = useTranslation('app');

  return (
    <EmptyState
      icon="compass"
      title={title ?? t('notFound.title')}
      message={message ?? t('notFound.message')}
    >
      <Button label={t('notFound.action')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
