import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Icon, Text, Touchable, useContentPadding } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { FLOATING_SHADOW } from '../../../theme';
import { openOccurrence } from '../routes';
import { useRsvpQueue } from '../rsvp-queue-context';

/** The oldest notice of the RSVP queue, as a toast that stays until the user dismisses it. */
export function RsvpNotice() {
  const { t } = useTranslation('occurrences');
  const queue = useRsvpQueue();
  const { user } = useSession();
  const { notices } = useSyncExternalStore(queue.subscribe, queue.getState);
  const { paddingBottom } = useContentPadding({ hasTabBar: true });
  const notice = notices.find(({ userId }) => userId === user.id);

  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(`${notice.title}. ${notice.body}`);
  }, [notice]);

  if (!notice) return null;

  function openNotice() {
    queue.dismissNotice(notice);
    openOccurrence(notice.occurrenceId);
  }

  return (
    <View
      role="alert"
      className="absolute inset-x-4 flex-row items-center rounded-message border-2 border-background bg-textPrimary"
      style={{ bottom: paddingBottom, boxShadow: FLOATING_SHADOW }}
    >
      <Touchable className="flex-1 flex-row items-center gap-3 py-3.5 pl-4" onPress={openNotice}>
        <Icon name="alert-circle" tone="onSelected" />
        <View className="flex-1 gap-0.5">
          <Text weight="bold" tone="onSelected">
            {notice.title}
          </Text>
          <Text variant="caption" tone="onSelected">
            {notice.body}
          </Text>
        </View>
      </Touchable>
      <Touchable
        aria-label={t('result.dismiss')}
        className="min-w-14 items-center justify-center self-stretch"
        onPress={() => queue.dismissNotice(notice)}
      >
        <Icon name="x" tone="onSelected" />
      </Touchable>
    </View>
  );
}
