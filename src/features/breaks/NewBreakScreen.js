import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useGroup } from '../groups/api';
import { EditorLoader, EditorScreen, getRoleRefusal } from '../series/components/EditorScreen';
import { useEditorForm } from '../series/useEditorForm';
import { useCreateBreak } from './api';
import { BreakFields } from './components/BreakFields';
import { BreakPreview } from './components/BreakPreview';
import { breakSchema, buildBreakValues } from './form-values';

function NewBreakForm({ group, seriesId, refetchGroup }) {
  const { t } = useTranslation('breaks');
  const createBreak = useCreateBreak(group.id);

  // The refetch keeps Upcoming from opening with the dates that the break has just replaced.
  async function saveBreak(values) {
    await createBreak(values);
    await refetchGroup();
  }

  const form = useEditorForm({
    groupId: group.id,
    schema: breakSchema,
    defaultValues: buildBreakValues(group, seriesId),
    save: saveBreak,
    savedMessage: t('saved'),
    leave: () => router.dismissTo(`/groups/${group.id}`),
  });

  return (
    <EditorScreen
      form={form}
      overline={group.name}
      title={t('title')}
      saveLabel={t('save')}
      isReadOnly={group.isReadOnly}
    >
      <BreakFields group={group} />
      <BreakPreview groupId={group.id} />
    </EditorScreen>
  );
}

export function NewBreakScreen() {
  const { t } = useTranslation('breaks');
  const { groupId, seriesId } = useLocalSearchParams();
  const query = useGroup(groupId);
  return (
    <EditorLoader query={query} title={t('title')} getRefusal={getRoleRefusal}>
      {(group) => <NewBreakForm group={group} seriesId={seriesId} refetchGroup={query.refetch} />}
    </EditorLoader>
  );
}
