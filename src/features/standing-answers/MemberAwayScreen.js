import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import {
  Button,
  EmptyState,
  ListItem,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenList,
} from '../../components/ui';
import { MemberPickerSheet } from '../members/components/MemberPickerSheet';
import { ReadOnlyBanner } from '../premium/components/ReadOnlyBanner';
import { getMemberPeriodsPath, useMemberPeriods } from './api';
import { AwayPeriodRow } from './components/AwayPeriodRow';
import { AwayPeriodSheet } from './components/AwayPeriodSheet';

function AddPeriodButton({ groupId }) {
  const { t } = useTranslation('standingAnswers');
  const [visibleSheet, setVisibleSheet] = useState(null);
  const [member, setMember] = useState(null);
  const closeSheet = () => setVisibleSheet(null);

  function openPicker() {
    setMember(null);
    setVisibleSheet('member');
  }

  return (
    <>
      <Button icon="plus" label={t('away.add')} onPress={openPicker} />
      <MemberPickerSheet
        groupId={groupId}
        title={t('members.choose')}
        visible={visibleSheet === 'member'}
        onSelect={setMember}
        onClose={closeSheet}
        onClosed={() => member && setVisibleSheet('dates')}
      />
      <AwayPeriodSheet
        periodsPath={getMemberPeriodsPath(groupId)}
        member={member}
        visible={visibleSheet === 'dates'}
        onClose={closeSheet}
      />
    </>
  );
}

/** An admin's list of the members' current and future away periods, by first day. */
export function MemberAwayScreen() {
  const { t } = useTranslation('standingAnswers', { keyPrefix: 'members' });
  const { groupId } = useLocalSearchParams();
  const query = useMemberPeriods(groupId);
  useRefetchWhileVisible(query);

  const renderList = ({ items, isReadOnly }) => (
    <>
      <ScreenList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListItem index={index} count={items.length}>
            <AwayPeriodRow
              period={item}
              periodsPath={getMemberPeriodsPath(groupId)}
              canChange={item.canDelete && !isReadOnly}
            />
          </ListItem>
        )}
        ListHeaderComponent={
          <>
            <OfflineBanner query={query} className="mb-3" />
            {isReadOnly && (
              <View className="mb-3">
                <ReadOnlyBanner />
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="sun"
            title={t('emptyTitle')}
            message={t('emptyMessage', { context: isReadOnly ? 'readOnly' : undefined })}
          />
        }
        onRefresh={query.refetch}
      />
      {!isReadOnly && (
        <ScreenFooter>
          <AddPeriodButton groupId={groupId} />
        </ScreenFooter>
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader overline={query.data?.groupName} title={t('title')} />}>
      <QueryContent query={query} className="px-4">
        {renderList}
      </QueryContent>
    </Screen>
  );
}
