import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import inputLimits from '../../../api/inputLimits.json';
import { Icon, Text, Touchable } from '../../../components/ui';
import { TextSheet } from './TextSheet';

/** Shows the note of the user's RSVP, and edits it in a sheet. */
export function RsvpNoteButton({ note, onChange }) {
  const { t } = useTranslation('occurrences');
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Touchable
        aria-label={note ? t('note.edit', { note }) : t('note.add')}
        className="min-h-11 flex-row items-center gap-2"
        onPress={() => setIsEditing(true)}
      >
        <Icon name="edit-3" size={16} tone="accent" />
        <Text weight="semibold" tone="accent" numberOfLines={1} className="flex-1">
          {note || t('note.add')}
        </Text>
      </Touchable>
      <TextSheet
        visible={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('note.title')}
        field={{
          name: 'note',
          label: t('note.label'),
          hint: t('note.hint'),
          placeholder: t('note.placeholder'),
          maxLength: inputLimits.RsvpInput.note.maxLength,
          initialValue: note,
          autoFocus: true,
        }}
        submitButton={{ label: t('common:actions.save') }}
        onSubmit={onChange}
      />
    </>
  );
}
