import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useGroup } from '../groups/api';
import { useCreateOneOff } from './api';
import { EditorLoader, EditorScreen, getRoleRefusal } from './components/EditorScreen';
import { OccurrenceFields } from './components/OccurrenceFields';
import { buildOneOffValues } from './form-values';
import { occurrenceSchema } from './schemas';
import { useEditorForm } from './useEditorForm';

function OneOffForm({ group }) {
  const { t } = useTranslation('series');
  const form = useEditorForm({
    groupId: group.id,
    schema: occurrenceSchema,
    defaultValues: buildOneOffValues(group),
    save: useCreateOneOff(group.id),
    savedMessage: t('oneOff.saved'),
    leave: () => router.dismissTo(`/groups/${group.id}`),
  });

  return (
    <EditorScreen
      form={form}
      overline={group.name}
      title={t('oneOff.title')}
      saveLabel={t('oneOff.save')}
      isReadOnly={group.isReadOnly}
    >
      <OccurrenceFields
        groupId={group.id}
        timeZone={group.timeZone}
        currency={group.currency}
        hasLeadTimes
      />
    </EditorScreen>
  );
}

export function OneOffScreen() {
  const { t } = useTranslation('series');
  const query = useGroup(useLocalSearchParams().groupId);
  return (
    <EditorLoader query={query} title={t('oneOff.title')} getRefusal={getRoleRefusal}>
      {(group) => <OneOffForm group={group} />}
    </EditorLoader>
  );
}
