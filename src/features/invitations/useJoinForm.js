import { z } from 'zod/v3';

import inputLimits from '../../api/inputLimits.json';
import { showToast } from '../../components/ui';
import { i18n } from '../../i18n';
import { replaceWithGroup } from '../groups/routes';
import { useGroupForm } from '../groups/useGroupForm';
import { joinGroup } from './api';

const t = i18n.getFixedT(null, 'invitations');

// The server extracts the code from the typed or pasted text.
const joinSchema = z.object({
  inviteCode: z
    .string()
    .trim()
    .min(1, t('validation.required'))
    .max(inputLimits.JoinInput.inviteCode.maxLength, t('validation.tooLong')),
});

function handleJoined(group) {
  showToast(t('joined', { name: group.name }), { tone: 'success' });
  replaceWithGroup(group.id);
}

export function useJoinForm(inviteCode = '') {
  return useGroupForm({
    schema: joinSchema,
    defaultValues: { inviteCode },
    shouldConfirmDiscard: false,
    sendRequest: joinGroup,
    onSaved: handleJoined,
  });
}
