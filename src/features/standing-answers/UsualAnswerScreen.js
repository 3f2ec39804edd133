import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import {
  Button,
  Card,
  ListCard,
  ScreenHeader,
  ScrollScreen,
  SkeletonList,
  Text,
} from '../../components/ui';
import { ReadOnlyBanner } from '../premium/components/ReadOnlyBanner';
import { OWN_PERIODS_PATH, useStandingAnswers } from './api';
import { AwayPeriodRow } from './components/AwayPeriodRow';
import { AwayPeriodSheet } from './components/AwayPeriodSheet';
import { CaptionedLabel } from './components/CaptionedLabel';
import { SeriesChoices } from './components/SeriesChoices';

function TextCard({ children }) {
  return (
    <Card>
      <Text tone="secondary">{children}</Text>
    </Card>
  );
}

function AwaySection({ periods }) {
  const { t } = useTranslation('standingAnswers', { keyPrefix: 'away' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <CaptionedLabel label={t('title')} caption={t('scope')} />
      {periods.length > 0 ? (
        <ListCard>
          {periods.map((period) => (
            <AwayPeriodRow key={period.id} period={period} periodsPath={OWN_PERIODS_PATH} />
          ))}
        </ListCard>
      ) : (
        <TextCard>{t('empty')}</TextCard>
      )}
      <Button
        variant="secondary"
        icon="plus"
        label={t('add')}
        onPress={() => setIsSheetVisible(true)}
      />
      <AwayPeriodSheet
        periodsPath={OWN_PERIODS_PATH}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function UsualAnswerScreen() {
  const { t } = useTranslation('standingAnswers');
  const { groupId, userId } = useLocalSearchParams();
  const query = useStandingAnswers(groupId, userId);
  useRefetchWhileVisible(query);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          overline={userId ? query.data?.displayName : query.data?.groupName}
          title={t(userId ? 'title_member' : 'title')}
        />
      }
      onRefresh={query.refetch}
    >
      <OfflineBanner query={query} />
      <QueryContent query={query} skeleton={<SkeletonList rowCount={3} />}>
        {({ items, awayPeriods, isReadOnly }) => (
          <>
            {isReadOnly && <ReadOnlyBanner />}
            {items.length === 0 && <TextCard>{t('noSeries')}</TextCard>}
            {items.map((setting) => (
              <SeriesChoices
                key={setting.seriesId}
                groupId={groupId}
                placeholderId={userId}
                setting={setting}
                isReadOnly={isReadOnly}
              />
            ))}
            {!userId && <AwaySection periods={awayPeriods} />}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
