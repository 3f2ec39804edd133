import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components/show-error-toast';
import { Button, Card, IconButton, ListCard, ListRow, TextField } from '../../../components/ui';
import { useAdapters } from '../../../contexts/adapters';

/** Shows `pickedFile` if there is one, and otherwise the field for `text`. */
export function ListSourceCard({ text, onChangeText, pickedFile, onChangeFile }) {
  const { t } = useTranslation('members', { keyPrefix: 'addPeople' });
  const { documentPicker } = useAdapters();

  async function pickFile() {
    const file = await documentPicker.pickTextFile();
    if (file) onChangeFile(file);
  }

  if (pickedFile) {
    return (
      <ListCard>
        <ListRow
          icon="file-text"
          title={pickedFile.name}
          trailing={
            <IconButton
              variant="muted"
              icon="x"
              label={t('removeFile')}
              onPress={() => onChangeFile(null)}
            />
          }
        />
      </ListCard>
    );
  }
  return (
    <Card className="gap-1 pb-1.5">
      <TextField
        multiline
        label={t('field')}
        placeholder={t('placeholder')}
        value={text}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        variant="link"
        icon="file-text"
        label={t('chooseFile')}
        className="-ml-4 self-start"
        onPress={() => pickFile().catch(showErrorToast)}
      />
    </Card>
  );
}
