import { useTranslation } from 'react-i18next';

import { Banner, SkeletonList } from './ui';

/** The end of a paged list: a skeleton row while a page loads, or its error with Retry. */
export function NextPageFooter({ isLoadingPage, hasPageError, loadNextPage, leading = 'tile' }) {
  const { t } = useTranslation('app');
  if (isLoadingPage) return <SkeletonList rowCount={1} leading={leading} className="mt-3" />;
  if (!hasPageError) return null;

  return (
    <Banner
      tone="danger"
      message={t('errors.nextPage')}
      actionLabel={t('common:actions.retry')}
      onAction={loadNextPage}
      className="mt-3"
    />
  );
}
