import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCreatePoll } from '../chat';
import { useGroup } from '../groups/api';
import { getChatPath } from '../groups/routes';
import { EditorLoader, EditorScreen } from '../series/components/EditorScreen';
import { useEditorForm } from '../series/useEditorForm';
import { buildPollBody, buildPollValues, pollSchema } from './poll-form';
import { PollFields } from './PollFields';

function PollForm({ group }) {
  const { t } = useTranslation('polls', { keyPrefix: 'editor' });
  const createPoll = useCreatePoll(group.id);
  const form = useEditorForm({
    groupId: group.id,
    schema: pollSchema,
    defaultValues: buildPollValues(group.timeZone),
    save: (values) => createPoll(buildPollBody(values)),
    savedMessage: t('posted'),
    leave: () => router.dismissTo(getChatPath(group.id)),
  });

  return (
    <EditorScreen
      form={form}
      overline={group.name}
      title={t('title')}
      saveLabel={t('post')}
      isReadOnly={group.isReadOnly}
    >
      <PollFields timeZone={group.timeZone} />
    </EditorScreen>
  );
}

export function NewPollScreen() {
  const { t } = useTranslation('polls');
  const query = useGroup(useLocalSearchParams().groupId);
  return (
    <EditorLoader query={query} title={t('editor.title')} getRefusal={() => null}>
      {(group) => <PollForm group={group} />}
    </EditorLoader>
  );
}
