import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '../../../api/connectivity';
import {
  Button,
  ChipGroup,
  EmptyState,
  ScreenFooter,
  ScreenList,
  showToast,
  Text,
  useConfirm,
} from '../../../components/ui';
import { translateDialog } from '../../../i18n';
import { UserPageList } from '../components/UserPageList';
import { useReceipts, useResend } from './api';

function ResendFooter({ group, recipientCount }) {
  const { t } = useTranslation('announcements');
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const resend = useResend(group);

  async function requestResend() {
    if (!(await confirm(translateDialog('announcements:resend', { count: recipientCount }))))
      return;
    const onSuccess = (result) =>
      showToast(t('resend.done', { count: result.recipientCount }), { tone: 'success' });
    resend.mutate(undefined, { onSuccess });
  }

  if (group.announcement.isResent) {
    return (
      <ScreenFooter>
        <Text variant="caption" tone="secondary" className="text-center">
          {t('resend.used')}
        </Text>
      </ScreenFooter>
    );
  }
  if (!recipientCount || group.isReadOnly) return null;
  return (
    <ScreenFooter>
      <Button
        icon="bell"
        label={t('resend.label', { count: recipientCount })}
        loading={resend.isPending}
        disabled={isOffline}
        onPress={requestResend}
      />
    </ScreenFooter>
  );
}

/** An admin's lists of who has and has not seen the pinned announcement, under `children`. */
export function ReceiptList({ group, onRefresh, children }) {
  const { t } = useTranslation('announcements');
  const [tab, setTab] = useState('unseen');
  const query = useReceipts(group, tab === 'seen');
  const { seenCount } = group.announcement;
  const countByTab = { unseen: group.memberCount - seenCount, seen: seenCount };

  return (
    <>
      <UserPageList
        List={ScreenList}
        query={query}
        getSubtitle={({ isReachable }) => tab === 'unseen' && !isReachable && t('unreachable')}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {children}
            <ChipGroup
              label={t('tabs.label')}
              options={Object.entries(countByTab).map(([value, total]) => ({
                value,
                label: t(`tabs.${value}`, { total }),
              }))}
              value={tab}
              onChange={setTab}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="eye" title={t(`${tab}.title`)} message={t(`${tab}.message`)} />
        }
        onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
      />
      <ResendFooter group={group} recipientCount={query.data?.pages[0].resendRecipientCount} />
    </>
  );
}
