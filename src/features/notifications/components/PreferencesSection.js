import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryContent } from '../../../components/QueryContent';
import { ListCard, SectionLabel, SkeletonList, Text } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { EmailVerificationCard } from '../../auth/components/EmailVerificationCard';
import { usePaywall } from '../../premium/usePaywall';
import { PreferenceRow } from './PreferenceRow';
import { PushStatusBanner } from './PushStatusBanner';

/** Hidden from screen readers, because each switch names its own channel. */
function ChannelHeadings({ channels }) {
  const { t } = useTranslation('notifications');
  return (
    <View aria-hidden className="flex-row gap-3 pr-3">
      {channels.map((channel) => (
        <View key={channel} className="w-12 items-center">
          <Text variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {t(`preferences.channels.${channel}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** `preferences` is the result of `useNotificationSwitches` for the user's preferences. */
export function PreferencesSection({ preferences: { query, items, submitChange } }) {
  const { t } = useTranslation('notifications');
  const { user } = useSession();
  const { openPaywall } = usePaywall();
  const isPushAvailable = query.data?.isPushAvailable;
  const channels = isPushAvailable ? ['push', 'email'] : ['email'];

  return (
    <>
      <SectionLabel trailing={items && <ChannelHeadings channels={channels} />}>
        {t('title')}
      </SectionLabel>
      <QueryContent query={query} skeleton={<SkeletonList rowCount={5} leading="none" />}>
        {() => (
          <>
            <ListCard>
              {items.map((preference) => (
                <PreferenceRow
                  key={preference.type}
                  preference={preference}
                  channels={channels}
                  isPushLocked={isPushAvailable && preference.isPushPremiumOnly && !user.premium}
                  onChange={submitChange}
                  onUnlock={() => openPaywall()}
                />
              ))}
            </ListCard>
            <PushStatusBanner isPushAvailable={isPushAvailable} />
          </>
        )}
      </QueryContent>
      <EmailVerificationCard />
    </>
  );
}
