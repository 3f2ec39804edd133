import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard, SectionLabel, useGoBack } from '../../../components/ui';
import { useGroups } from '../../groups/api';
import { markGroupLimitLifted } from '../../premium/usePaywall';
import { LeaveGroupRow } from './LeaveGroupRow';
import { OperatorRow } from './OperatorRow';

/** Returns the groups that count against the free tier's limit, and the i18n key of their hint. */
function selectGroupsToLeave(groups, isAddingGroup) {
  if (isAddingGroup) return [groups, groups.length > 1 ? 'leaveAllHint' : 'leaveOneHint'];
  const hasReadOnlyGroup = groups.some((group) => group.isReadOnly);
  return [groups.filter((group) => hasReadOnlyGroup && !group.isReadOnly), 'leaveFirstHint'];
}

/** Renders a `LeaveGroupRow` for each limiting group, and `OperatorRow` unless `hasStore`. */
export function Alternatives({ isAddingGroup, hasStore }) {
  const { t } = useTranslation('premium', { keyPrefix: 'alternatives' });
  const navigation = useNavigation();
  const goBack = useGoBack();
  const groups = useGroups().data?.items ?? [];
  const [groupsToLeave, hintKey] = selectGroupsToLeave(groups, isAddingGroup);
  if (hasStore && groupsToLeave.length === 0) return null;

  function handleLeft() {
    // The user may have closed the Paywall while the request was running.
    if (!isAddingGroup || groups.length > 1 || !navigation.isFocused()) return;
    markGroupLimitLifted();
    goBack();
  }

  return (
    <>
      <SectionLabel>{t(hasStore ? 'titleWithStore' : 'title')}</SectionLabel>
      <ListCard>
        {!hasStore && <OperatorRow />}
        {groupsToLeave.map((group) => (
          <LeaveGroupRow key={group.id} group={group} hint={t(hintKey)} onLeft={handleLeft} />
        ))}
      </ListCard>
    </>
  );
}
