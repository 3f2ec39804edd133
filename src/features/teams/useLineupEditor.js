import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/show-error-toast';
import { showToast, useConfirm } from '../../components/ui';
import { translateDialog } from '../../i18n';
import { useLineupMutation } from './api';

const convertToInput = ({ position, userId, guestNumber }) => ({ position, userId, guestNumber });

/** An admin's actions on `lineup`, and the positions that are selected for a swap. */
export function useLineupEditor(lineup) {
  const { t } = useTranslation('teams');
  const confirm = useConfirm();
  const mutation = useLineupMutation(lineup.occurrenceId);
  const [selection, setSelection] = useState(null);
  const { teams, isPublished, version: baseVersion } = lineup;
  const pending = mutation.isPending ? mutation.variables : null;

  // The cache keeps the identity of an unchanged position, so a live change ends the selection.
  const findTeam = (item) => teams.find(({ positions }) => positions.includes(item));
  const selected = findTeam(selection) ? selection : null;

  function sendEdit(action, body, successMessage) {
    setSelection(null);
    mutation.mutate(
      { action, body },
      {
        onSuccess: () => successMessage && showToast(successMessage, { tone: 'success' }),
        onError: showErrorToast,
      },
    );
  }

  function selectPosition(item) {
    if (pending) return;
    const canSwap =
      selected && findTeam(selected) !== findTeam(item) && (selected.userId ?? item.userId);
    if (canSwap) {
      sendEdit('swap', { first: convertToInput(selected), second: convertToInput(item) });
    } else {
      setSelection(item === selected ? null : item);
    }
  }

  async function splitRoster(teamCount) {
    if (pending || (isPublished && !(await confirm(translateDialog('teams:replace'))))) return;
    sendEdit('split', { teamCount, baseVersion });
  }

  async function removeLineup() {
    const dialog = translateDialog('teams:remove', { context: isPublished ? 'published' : '' });
    if (pending || !(await confirm({ ...dialog, destructive: true }))) return;
    sendEdit('remove', { baseVersion }, t('remove.done'));
  }

  const activeItems =
    pending?.action === 'swap' ? [pending.body.first, pending.body.second] : [selected];

  return {
    selected,
    activePositions: activeItems.map((item) => item?.position),
    pendingAction: pending?.action,
    selectPosition,
    splitRoster,
    removeLineup,
    publishLineup: () => pending || sendEdit('publish', { baseVersion }, t('published')),
  };
}
