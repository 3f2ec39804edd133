import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, Text } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { Headline } from '../../auth/components/Headline';

const BENEFIT_ICONS = { groups: 'users', push: 'bell', calendar: 'calendar', avatar: 'camera' };

export function PremiumBenefits() {
  const { t } = useTranslation('premium');
  const { user } = useSession();
  const benefits = Object.entries(BENEFIT_ICONS).filter(
    ([benefit]) => benefit !== 'push' || user.isPushAvailable,
  );

  return (
    <View className="px-1 pb-1">
      <Text variant="overline" tone="accent" className="mb-1">
        {t('name')}
      </Text>
      <Headline title={t('paywall.title')} subtitle={t('paywall.subtitle')} />
      <View className="gap-2">
        {benefits.map(([benefit, icon]) => (
          <View key={benefit} className="flex-row items-center gap-2.5">
            <IconCircle name={icon} size={32} />
            <Text variant="subheading" className="flex-1">
              {t(`benefits.${benefit}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
