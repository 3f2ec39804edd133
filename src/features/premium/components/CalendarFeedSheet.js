import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { QueryContent } from '../../../components/QueryContent';
import { showErrorToast } from '../../../components/show-error-toast';
import {
  Button,
  Card,
  ListCard,
  ListRow,
  Sheet,
  showToast,
  SkeletonList,
  Spinner,
  Text,
  useConfirm,
} from '../../../components/ui';
import { useCopyText } from '../../../contexts/useCopyText';
import { useCalendarFeed, useRotateCalendarFeed } from '../api';

function CalendarFeedActions({ url }) {
  const { t } = useTranslation('premium');
  const copyText = useCopyText();
  const confirm = useConfirm();
  const rotation = useRotateCalendarFeed();

  // Android has no handler for webcal: unless the user has installed one.
  const subscribeToFeed = () =>
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
      copyText(url, t('feed.copiedForSubscription')),
    );

  async function confirmRotation() {
    const isConfirmed = await confirm({
      title: t('feed.rotateTitle'),
      message: t('feed.rotateMessage'),
      confirmLabel: t('feed.rotateConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    rotation.mutate(undefined, {
      onSuccess: () => showToast(t('feed.rotated'), { tone: 'success' }),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <Card className="gap-1">
        <Text variant="overline" tone="accent">
          {t('feed.urlLabel')}
        </Text>
        <Text selectable>{url}</Text>
      </Card>
      <ListCard>
        <ListRow
          icon="copy"
          title={t('feed.copy')}
          showChevron={false}
          onPress={() => copyText(url, t('feed.copied'))}
        />
        <ListRow
          icon="rotate-ccw"
          title={t('feed.rotate')}
          subtitle={t('feed.rotateHint')}
          showChevron={false}
          trailing={rotation.isPending && <Spinner />}
          loading={rotation.isPending}
          onPress={confirmRotation}
        />
      </ListCard>
      <Button icon="calendar" label={t('feed.subscribe')} onPress={subscribeToFeed} />
    </>
  );
}

export function CalendarFeedSheet({ visible, onClose }) {
  const { t } = useTranslation('premium');
  const feedQuery = useCalendarFeed({ enabled: visible });

  return (
    <Sheet visible={visible} title={t('feed.title')} onClose={onClose}>
      <Text tone="secondary" className="px-1">
        {t('feed.description')}
      </Text>
      <QueryContent query={feedQuery} skeleton={<SkeletonList rowCount={4} />}>
        {({ url }) => <CalendarFeedActions url={url} />}
      </QueryContent>
    </Sheet>
  );
}
