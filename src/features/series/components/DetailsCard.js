import { useTranslation } from 'react-i18next';

import { Card, FormTextField } from '../../../components/ui';
import { VenueFields } from '../venue/VenueFields';

export function DetailsCard({ groupId }) {
  const { t } = useTranslation('series');
  return (
    <Card className="gap-3">
      <FormTextField
        name="title"
        label={t('fields.title')}
        placeholder={t('fields.titlePlaceholder')}
        returnKeyType="done"
      />
      <VenueFields groupId={groupId} />
    </Card>
  );
}
