import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NextPageFooter } from '../../../components/NextPageFooter';
import { Card, LinkedText, SectionLabel } from '../../../components/ui';
import { mergeBreaks } from '../../breaks/break-entries';
import { GroupBreakRow } from '../../breaks/components/GroupBreakRow';
import { MonthList } from '../../groups/components/MonthList';
import { useLocalTime } from '../../groups/useLocalTime';
import { OccurrenceRow } from '../../occurrences/components/OccurrenceRow';
import { hasFinalStatus } from '../../occurrences/timing';
import { useUpcomingOccurrences } from '../useUpcomingOccurrences';
import { UpcomingHeader } from './UpcomingHeader';

function GroupDescription({ description }) {
  const { t } = useTranslation('groups');
  if (!description) return null;
  return (
    <View className="mt-3 gap-3">
      <SectionLabel>{t('upcoming.about')}</SectionLabel>
      <Card>
        <LinkedText selectable>{description}</LinkedText>
      </Card>
    </View>
  );
}

export function UpcomingTab({ group, onRefresh, onInvite }) {
  const { occurrences, hasNextPage, ...paging } = useUpcomingOccurrences(group);
  const nextOccurrence = group.occurrences.find((occurrence) => !hasFinalStatus(occurrence));
  const localTime = useLocalTime();
  const entries = mergeBreaks(occurrences, group.breaks, { localTime, hasNextPage });

  return (
    <MonthList
      occurrences={entries.filter((entry) => entry !== nextOccurrence)}
      renderRow={(entry) =>
        entry.breakView ? (
          <GroupBreakRow key={entry.id} group={group} breakView={entry.breakView} />
        ) : (
          <OccurrenceRow occurrence={entry} />
        )
      }
      ListHeaderComponent={
        <UpcomingHeader group={group} nextOccurrence={nextOccurrence} onInvite={onInvite} />
      }
      ListFooterComponent={
        <>
          <NextPageFooter {...paging} />
          <GroupDescription description={group.description} />
        </>
      }
      onEndReached={paging.loadNextPage}
      onRefresh={onRefresh}
    />
  );
}
