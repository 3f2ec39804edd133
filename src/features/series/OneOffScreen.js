import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { router, useLocalSearchParams } from 'expo-router';
import truncate from 'lodash/truncate';
import { useTranslation } from 'react-i18next';

import inputLimits from '../../api/inputLimits.json';
import { Banner } from '../../components/ui';
import { useGroup } from '../groups/api';
import { useCreateOneOff } from './api';
import { EditorLoader, EditorScreen, getRoleRefusal } from './components/EditorScreen';
import { OccurrenceFields } from './components/OccurrenceFields';
import { buildOneOffValues } from './form-values';
import { occurrenceSchema } from './schemas';
import { useEditorForm } from './useEditorForm';

/** Returns the values that the route's optional `title` and `localStartsAt` fill in. */
function parseInitialValues({ title, localStartsAt }) {
  const [, localDate, startLocal] = /^(\d{4}-\d\d-\d\d)T(\d\d:\d\d)/.exec(localStartsAt) ?? [];
  if (!isValid(parseISO(`${localDate}T${startLocal}`))) return {};
  const length = inputLimits.OneOffInput.title.maxLength;
  return { title: truncate(title, { length, omission: '…' }), localDate, startLocal };
}

function OneOffForm({ group }) {
  const { t } = useTranslation('series');
  const params = useLocalSearchParams();
  const initialValues = parseInitialValues(params);
  const form = useEditorForm({
    groupId: group.id,
    schema: occurrenceSchema,
    defaultValues: { ...buildOneOffValues(group), ...initialValues },
    save: useCreateOneOff(group.id, params.pollId),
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
      {params.pollId && <Banner tone="info" message={t('oneOff.pollHint')} />}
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
