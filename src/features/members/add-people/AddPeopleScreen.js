import { useLocalSearchParams } from 'expo-router';
import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { getErrorMessage } from '../../../api/errors';
import { NotFoundState } from '../../../components/NotFoundState';
import { QueryContent } from '../../../components/QueryContent';
import {
  Banner,
  Button,
  ListItem,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScrollScreen,
  showToast,
  SkeletonForm,
  useBottomInset,
  useContentPadding,
  useDiscardGuard,
  useGoBack,
  VirtualizedList,
} from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { GUTTER } from '../../../theme';
import { useGroup } from '../../groups/api';
import { GroupNotFoundState } from '../../groups/components/GroupNotFoundState';
import { canManageGroup, isAdmin } from '../../groups/permissions';
import { useImportPreview, useMemberImport } from './api';
import { ListSourceCard } from './ListSourceCard';
import { PreviewRow } from './PreviewRow';
import { PreviewSummary } from './PreviewSummary';

// FlashList would otherwise keep a row in position when typing changes the rows above it.
const FIXED_SCROLL_OFFSET = { disabled: true };

/** Returns the items that an import can add now. */
function selectAddableItems({ items, remainingInvitationCount }, user) {
  const invitationLimit = user.isEmailVerified ? remainingInvitationCount : 0;
  return [
    ...items.filter(({ action }) => action === 'name_only'),
    ...items.filter(({ action }) => action === 'invite').slice(0, invitationLimit),
  ];
}

function formatResult(t, result) {
  const parts = ['invitedCount', 'nameOnlyCount', 'skippedCount', 'deferredCount']
    .filter((name) => result[name] > 0)
    .map((name) => t(`result.${name}`, { count: result[name] }));
  return parts.join(' · ');
}

function AddPeopleForm({ group, header }) {
  const { t } = useTranslation('members', { keyPrefix: 'addPeople' });
  const { user } = useSession();
  const goBack = useGoBack();
  const bottomInset = useBottomInset();
  const [text, setText] = useState('');
  const [pickedFile, setPickedFile] = useState(null);
  const previewState = useImportPreview(group.id, text, pickedFile);
  const memberImport = useMemberImport(group.id);
  const allowLeave = useDiscardGuard(text.trim() !== '');
  const preview = previewState.error ? undefined : previewState.preview;
  // Invalid rows come first, or a long list would hide them.
  const rows = useMemo(() => sortBy(preview?.items, (row) => row.action !== 'invalid'), [preview]);
  const addableItems = preview ? selectAddableItems(preview, user) : [];
  const count = addableItems.length;

  /** The screen stays open while the list has rows that were not added. */
  function handleImported(result) {
    showToast(formatResult(t, result), { tone: 'success' });
    const openCount = rows.filter(({ action }) => action !== 'skip').length;
    if (openCount > count || result.deferredCount > 0) {
      previewState.refetch();
    } else {
      allowLeave();
      goBack();
    }
  }

  return (
    <Screen header={header}>
      <VirtualizedList
        data={rows}
        renderItem={({ item, index }) => (
          <ListItem index={index} count={rows.length}>
            <PreviewRow item={item} />
          </ListItem>
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <ListSourceCard
              text={text}
              onChangeText={setText}
              pickedFile={pickedFile}
              onChangeFile={setPickedFile}
            />
            <PreviewSummary {...previewState} />
          </View>
        }
        contentContainerStyle={useContentPadding()}
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <KeyboardStickyView offset={{ opened: bottomInset - GUTTER }}>
        <ScreenFooter>
          {/* After a lost response, the preview shows the rows as added, with none to retry. */}
          {memberImport.isError && count > 0 && (
            <Banner tone="danger" message={getErrorMessage(memberImport.error)} />
          )}
          <Button
            label={t('submit', { count })}
            disabled={count === 0 || previewState.isOutdated}
            loading={memberImport.isPending}
            onPress={() => memberImport.mutate(addableItems, { onSuccess: handleImported })}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

export function AddPeopleScreen() {
  const { t } = useTranslation('members', { keyPrefix: 'addPeople' });
  const { groupId } = useLocalSearchParams();
  const query = useGroup(groupId);
  const group = query.data;
  const header = <ScreenHeader overline={group?.name} title={t('title')} />;

  if (group && canManageGroup(group)) return <AddPeopleForm group={group} header={header} />;
  return (
    <ScrollScreen header={header} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<SkeletonForm />} notFound={<GroupNotFoundState />}>
        {() => (
          <NotFoundState
            title={t('unavailable.title')}
            message={t(isAdmin(group) ? 'unavailable.readOnly' : 'unavailable.adminOnly')}
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
