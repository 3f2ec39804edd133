import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { useOccurrence } from '../occurrences/api';
import { hasFinalStatus } from '../occurrences/timing';
import { updateOccurrence } from './api';
import { EditorLoader, EditorScreen, getRoleRefusal } from './components/EditorScreen';
import { OccurrenceFields } from './components/OccurrenceFields';
import { buildOccurrenceValues } from './form-values';
import { occurrenceSchema } from './schemas';
import { useEditorForm } from './useEditorForm';

const getRefusal = (occurrence) =>
  getRoleRefusal(occurrence) ?? (hasFinalStatus(occurrence) ? occurrence.status : null);

function EditOccurrenceForm({ occurrence }) {
  const { t } = useTranslation('series');
  const { id, groupId, seriesId } = occurrence;
  // `loadedValues` ignores refetches, because merging by field could mix two venues.
  const [loadedValues] = useState(() => buildOccurrenceValues(occurrence));
  const form = useEditorForm({
    groupId,
    schema: occurrenceSchema,
    loadedValues,
    save: (values) => updateOccurrence(id, values),
    savedMessage: t('editOccurrence.saved'),
    leave: () => router.dismissTo(`/events/${id}`),
  });

  return (
    <EditorScreen
      form={form}
      currency={occurrence.currency}
      overline={occurrence.groupName}
      title={t('editOccurrence.title')}
      saveLabel={t('editOccurrence.save')}
      isReadOnly={occurrence.isReadOnly}
    >
      <Banner
        tone="info"
        message={t(seriesId ? 'editOccurrence.seriesHint' : 'editOccurrence.oneOffHint')}
      />
      <OccurrenceFields
        groupId={groupId}
        timeZone={occurrence.timeZone}
        currency={occurrence.currency}
      />
    </EditorScreen>
  );
}

export function EditOccurrenceScreen() {
  const { t } = useTranslation('series');
  const query = useOccurrence(useLocalSearchParams().occurrenceId);
  return (
    <EditorLoader query={query} title={t('editOccurrence.title')} getRefusal={getRefusal}>
      {(occurrence) => <EditOccurrenceForm occurrence={occurrence} />}
    </EditorLoader>
  );
}
