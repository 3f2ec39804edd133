import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ui';
import { buildBalanceAction } from '../../costs/menu-action';
import { canManageGroup, isAdmin } from '../../groups/permissions';
import {
  getNewBreakPath,
  getNewSeriesPath,
  getOneOffPath,
  getUsualAnswerPath,
} from '../../groups/routes';
import { useDeleteGroup, useLeaveGroup } from '../../members/useGroupExit';
import { useMuteAction } from '../../notifications/useMuteAction';
import { describeSchedule } from '../../series/schedule-text';
import { getMemberAwayPath } from '../../standing-answers/routes';

const createLink = (label, icon, path) => ({ label, icon, onPress: () => router.navigate(path) });

export function GroupMenu({ group, visible, onClose, onInvite }) {
  const { t } = useTranslation('groups', { keyPrefix: 'menu' });
  const { t: tStanding } = useTranslation('standingAnswers');
  const [isSeriesMenuVisible, setIsSeriesMenuVisible] = useState(false);
  const leaveGroup = useLeaveGroup(group);
  const deleteGroup = useDeleteGroup(group);
  const muteAction = useMuteAction(group);
  const groupPath = `/groups/${group.id}`;
  const canManage = canManageGroup(group);
  const isOnlyMember = group.memberCount === 1 || group.isOnlyAccount;

  const addSeriesAction = createLink(t('addSeries'), 'plus', getNewSeriesPath(group.id));
  const listSeriesAction = {
    label: t('series'),
    icon: 'repeat',
    onPress: () => setIsSeriesMenuVisible(true),
  };
  const editSeriesActions = group.series.map((series) => ({
    ...createLink(series.title, 'repeat', `/series/${series.id}`),
    key: series.id,
    hint: describeSchedule(series),
  }));

  const leaveAction = {
    label: t('leave'),
    icon: 'log-out',
    ...(group.isLastAdmin
      ? { hint: t('lastAdminHint'), onPress: () => router.setParams({ tab: 'members' }) }
      : { destructive: true, onPress: leaveGroup }),
  };

  const balanceAction = buildBalanceAction(group);
  const adminActions = [
    canManage && (group.series.length > 0 ? listSeriesAction : addSeriesAction),
    canManage && createLink(t('addOneOff'), 'calendar', getOneOffPath(group.id)),
    canManage &&
      group.series.length > 0 &&
      createLink(t('addBreak'), 'pause', getNewBreakPath(group.id)),
    createLink(t('allOccurrences'), 'list', `${groupPath}/events`),
    { label: t('invite'), icon: 'user-plus', onPress: onInvite },
    createLink(tStanding('members.title'), 'sun', getMemberAwayPath(group.id)),
    balanceAction,
    canManage && createLink(t('edit'), 'edit-2', `${groupPath}/edit`),
    canManage && createLink(t('notifications'), 'bell', `${groupPath}/notifications`),
  ];
  const rowActions = [
    {
      ...createLink(tStanding('title'), 'check-circle', getUsualAnswerPath(group.id)),
      hint: tStanding('menuHint'),
    },
    !isAdmin(group) && balanceAction,
    muteAction,
    // The only member is the last admin, who cannot leave, and so may delete a read-only group.
    !isOnlyMember && leaveAction,
    (canManage || isOnlyMember) && {
      label: t('delete'),
      icon: 'trash-2',
      destructive: true,
      onPress: deleteGroup,
    },
  ];

  return (
    <>
      <ActionSheet
        visible={visible}
        title={group.name}
        tileActions={isAdmin(group) ? adminActions : []}
        actions={rowActions}
        onClose={onClose}
      />
      <ActionSheet
        visible={isSeriesMenuVisible}
        title={t('series')}
        actions={[...editSeriesActions, addSeriesAction]}
        onClose={() => setIsSeriesMenuVisible(false)}
      />
    </>
  );
}
