import { useTranslation } from 'react-i18next';

import { showToast, useConfirm } from '../../components/ui';
import { translateDialog } from '../../i18n';
import { useDeleteMessage, useReportMessage, useSetBlocked } from './api';
import { useClosePoll } from './polls/api';

/** Returns the actions on a message that ask for confirmation first. */
export function useModeration(groupId) {
  const { t } = useTranslation('chat');
  const confirm = useConfirm();
  const deletion = useDeleteMessage(groupId);
  const report = useReportMessage();
  const pollClosing = useClosePoll(groupId);
  const block = useSetBlocked();

  const confirmAction = (action, values) =>
    confirm({ ...translateDialog(`chat:${action}`, values), destructive: true });

  return {
    async deleteMessage(message) {
      if (await confirmAction('delete')) deletion.mutate(message.id);
    },
    async closePoll(message) {
      if (await confirm(translateDialog('polls:close'))) pollClosing.mutate(message.id);
    },
    async reportMessage(message) {
      if (!(await confirmAction('report'))) return;
      const onSuccess = () => showToast(t('report.done'), { tone: 'success' });
      report.mutate(message.id, { onSuccess });
    },
    async blockSender({ sender }) {
      const values = { name: sender.displayName };
      if (!(await confirmAction('block', values))) return;
      const onSuccess = () => showToast(t('block.done', values), { tone: 'success' });
      block.mutate({ userId: sender.id, isBlocked: true }, { onSuccess });
    },
  };
}
