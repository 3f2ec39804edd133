import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useGroup } from '../groups/api';
import { EditorLoader, EditorScreen, getRoleRefusal } from '../series/components/EditorScreen';
import { useEditorForm } from '../series/useEditorForm';
import { useCreateBreak } from './api';
import { BreakFields } from './components/BreakFields';
import { BreakPreview } from './components/BreakPreview';
import { breakSchema, buildBreakValues } from './form-values';

function NewBreakForm({ group, seriesId }) {
  const { t } = useTranslation('breaks');
  const form = useEditorForm({
    groupId: group.id,
    schema: breakSchema,
    defaultValues: buildBreakValues(group, seriesId),
    save: useCreateBreak(group.id),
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
  return (
    <EditorLoader query={useGroup(groupId)} title={t('title')} getRefusal={getRoleRefusal}>
      {(group) => <NewBreakForm group={group} seriesId={seriesId} />}
    </EditorLoader>
  );
}
