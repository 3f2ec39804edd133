import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../../api/connectivity';
import { getErrorMessage } from '../../../api/errors';
import {
  Banner,
  ListCard,
  ListRow,
  SectionLabel,
  SkeletonList,
  SwitchRow,
} from '../../../components/ui';
import { useBreakPreview } from '../api';
import { formatBreakDate, formatResumeDate } from '../break-text';

const MAX_LISTED_DATE_COUNT = 8;

function formatDates(dates) {
  const labels = [...new Set(dates)].map(formatBreakDate);
  return labels.length > MAX_LISTED_DATE_COUNT
    ? `${labels[0]} – ${labels.at(-1)}`
    : labels.join(', ');
}

function EffectCard({ preview: { cancelledDates, oneOffTitles, resumeDate } }) {
  const { t } = useTranslation('breaks', { keyPrefix: 'preview' });
  const { field } = useController({ name: 'keepsOneOffs' });
  return (
    <ListCard>
      <ListRow
        icon="pause"
        title={t('cancelled', { count: cancelledDates.length })}
        subtitle={formatDates(cancelledDates)}
      />
      {oneOffTitles.length > 0 && (
        <SwitchRow
          icon="calendar"
          title={t('keepOneOffs')}
          subtitle={oneOffTitles.join(', ')}
          value={field.value}
          onChange={field.onChange}
        />
      )}
      <ListRow
        icon="play"
        title={resumeDate ? t('resume', { day: formatResumeDate(resumeDate) }) : t('noResume')}
      />
      <ListRow icon="mail" title={t('message')} subtitle={t('messageHint')} />
    </ListCard>
  );
}

/** What saving the form in context would do. */
export function BreakPreview({ groupId }) {
  const { t } = useTranslation('breaks', { keyPrefix: 'preview' });
  const { startDate, endDate, seriesId, keepsOneOffs } = useWatch();
  const { data, error } = useBreakPreview(groupId, { startDate, endDate, seriesId, keepsOneOffs });
  const isOffline = useIsOffline();

  // The screen's `OfflineBanner` already explains this error.
  if (error && isOffline) return null;
  if (error) {
    return <Banner message={Object.values(error.fieldErrors ?? {})[0] ?? getErrorMessage(error)} />;
  }
  return (
    <>
      <SectionLabel>{t('title')}</SectionLabel>
      {data ? <EffectCard preview={data} /> : <SkeletonList rowCount={3} />}
    </>
  );
}
