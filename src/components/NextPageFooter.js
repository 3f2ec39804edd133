import { useTranslation } from 'react-i18next';

import { Banner, SkeletonList } from './ui';

/** The end of a paged list: a skeleton row while a page loads, or its error with Retry. */
export function NextPageFooter({ isLoading, hasError, onRetry, leading = 'tile' }) {
  const { t } = useTranslation('app');
  if (isLoading) return <SkeletonList rowCount={1} leading={leading} className="mt-3" />;
  if (!hasError) return null;

  return (
    <Banner
      tone="danger"
      message={t('errors.nextPage')}
      actionLabel={t('common:actions.retry')}
      onAction={() => onRetry()}
      className="mt-3"
    />
  );
}
