import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton } from '../../../components/ui';
import { useNotHeldAction } from '../../attendance/useNotHeldAction';
import { usePastCostAction } from '../../costs/usePastCostAction';
import { canManageGroup } from '../../groups/permissions';
import { openAttendance } from '../../occurrences/routes';
import { hasFinalStatus, useHasStarted } from '../../occurrences/timing';
import { useShareOccurrence } from '../../occurrences/useShareOccurrence';
import { openTeams } from '../../teams/routes';
import { useManualReminder } from '../useManualReminder';
import { useSubstituteAction } from '../useSubstituteAction';
import { useUndoCancellation } from '../useUndoCancellation';
import { CancellationSheet } from './CancellationSheet';

function AdminMenu({ occurrence, groupAction }) {
  const { t } = useTranslation('occurrences');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);
  const reminderAction = useManualReminder(occurrence);
  const substituteAction = useSubstituteAction(occurrence);
  const pastCost = usePastCostAction(occurrence);
  const undoAction = useUndoCancellation(occurrence);
  const { id, groupId, seriesId, status, isNotHeld, canRsvp } = occurrence;
  const isEditable = !hasFinalStatus(occurrence);
  const hasStarted = useHasStarted(occurrence);
  const notHeldAction = useNotHeldAction({ occurrenceId: id, groupId, isNotHeld });

  const rosterActions = [
    substituteAction,
    canRsvp && reminderAction,
    isEditable &&
      status !== 'scheduled' && {
        icon: 'shuffle',
        label: t(occurrence.lineup ? 'teams:edit' : 'teams:create'),
        onPress: () => openTeams(id),
      },
    status !== 'cancelled' &&
      !isNotHeld && {
        icon: 'user-check',
        label: t('attendance.mark'),
        hint: hasStarted ? undefined : t('attendance.notYet'),
        disabled: !hasStarted,
        onPress: () => openAttendance(id),
      },
  ];
  const editActions = [
    isEditable && {
      icon: 'edit-2',
      label: t('menu.edit'),
      onPress: () => router.push(`/events/${id}/edit`),
    },
    seriesId && {
      icon: 'repeat',
      label: t('menu.editSeries'),
      onPress: () => router.push(`/series/${seriesId}`),
    },
    pastCost.action,
    groupAction,
  ];
  const statusActions = [
    (status === 'completed' || isNotHeld) && notHeldAction,
    undoAction,
    isEditable && {
      icon: 'x-circle',
      label: t('cancellation.action'),
      destructive: true,
      onPress: () => setIsCancelling(true),
    },
  ];

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('common:actions.more')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        visible={isMenuVisible}
        title={t('menu.title')}
        sections={[rosterActions, editActions, statusActions]}
        onClose={() => setIsMenuVisible(false)}
      />
      {pastCost.sheet}
      <CancellationSheet
        occurrence={occurrence}
        visible={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
    </>
  );
}

/** The buttons in the Event screen's header. */
export function OccurrenceActions({ occurrence }) {
  const { t } = useTranslation('occurrences');
  const { shareOccurrence, isLoadingRoster } = useShareOccurrence(occurrence);
  const groupAction = {
    icon: 'users',
    label: t('menu.openGroup'),
    onPress: () => router.dismissTo(`/groups/${occurrence.groupId}`),
  };

  return (
    <>
      <IconButton
        icon="share"
        label={t('share')}
        loading={isLoadingRoster}
        onPress={() => shareOccurrence()}
      />
      {canManageGroup(occurrence) ? (
        <AdminMenu occurrence={occurrence} groupAction={groupAction} />
      ) : (
        <IconButton {...groupAction} />
      )}
    </>
  );
}
