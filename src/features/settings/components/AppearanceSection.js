import { useTranslation } from 'react-i18next';

import { ChipGroup, SectionLabel } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { useSelectTheme } from '../useSelectTheme';

const THEMES = ['system', 'light', 'dark'];

export function AppearanceSection() {
  const { t } = useTranslation('settings', { keyPrefix: 'appearance' });
  const { user } = useSession();
  const selectTheme = useSelectTheme();

  return (
    <>
      <SectionLabel>{t('title')}</SectionLabel>
      <ChipGroup
        kind="radio"
        label={t('theme')}
        options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
        value={user.theme}
        onChange={selectTheme}
      />
    </>
  );
}
