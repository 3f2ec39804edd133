import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryContent } from '../../../components/QueryContent';
import {
  Avatar,
  Badge,
  Banner,
  Button,
  Card,
  EmptyState,
  Sheet,
  Text,
} from '../../../components/ui';
import { formatDay, toWallClock } from '../../../lib/dates';
import { useDismissReports, useReports } from '../api';
import { formatMessageTime, getSenderName } from '../message-text';
import { useModeration } from '../useModeration';
import { MessagePicture } from './MessagePicture';

const PICTURE_HEIGHT = 220;

function ReportCard({ group, report: { message, reportCount } }) {
  const { t } = useTranslation('chat');
  const { deleteMessage } = useModeration(group.id);
  const dismissal = useDismissReports(group.id);
  const { sender } = message;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar id={sender?.id} name={getSenderName(message)} imageUrl={sender?.avatarUrl} />
        <View className="flex-1">
          <Text variant="subheading" numberOfLines={2}>
            {getSenderName(message)}
          </Text>
          <Text variant="caption" tone="secondary">
            {formatDay(toWallClock(message.createdAt))} · {formatMessageTime(message)}
          </Text>
        </View>
        <Badge tone="warning" icon="flag" label={t('reports.count', { count: reportCount })} />
      </View>
      {(message.photo ?? message.gif) && (
        <View className="overflow-hidden rounded-message">
          <MessagePicture message={message} height={PICTURE_HEIGHT} contentFit="contain" />
        </View>
      )}
      {message.text !== '' && <Text>{message.text}</Text>}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="small"
          label={t('reports.keep')}
          className="grow"
          disabled={group.isReadOnly}
          loading={dismissal.isPending}
          onPress={() => dismissal.mutate(message.id)}
        />
        <Button
          variant="danger"
          size="small"
          label={t('menu.delete')}
          className="grow"
          disabled={group.isReadOnly}
          onPress={() => deleteMessage(message)}
        />
      </View>
    </Card>
  );
}

function ReportList({ group }) {
  const { t } = useTranslation('chat');
  return (
    <QueryContent query={useReports(group.id)}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="check"
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
          />
        ) : (
          items.map((report) => (
            <ReportCard key={report.message.id} group={group} report={report} />
          ))
        )
      }
    </QueryContent>
  );
}

/** Shows an admin the number of reported messages, and opens the sheet that lists them. */
export function ReportsBanner({ group }) {
  const count = group.reportedMessageCount;
  const { t } = useTranslation('chat');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      {count > 0 && (
        <Banner
          icon="flag"
          message={t('reports.banner', { count })}
          actionLabel={t('reports.review')}
          onAction={() => setIsSheetVisible(true)}
        />
      )}
      <Sheet
        visible={isSheetVisible}
        title={t('reports.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <ReportList group={group} />
      </Sheet>
    </>
  );
}
