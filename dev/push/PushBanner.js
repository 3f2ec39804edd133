import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark, Button, Card, IconButton, Text, Touchable } from '../../src/components/ui';
import { useAdapters } from '../../src/contexts/adapters';

const FRAME_STYLE = { position: 'absolute', left: 8, right: 8, borderRadius: 28 };
const SHADOW_STYLE = { boxShadow: '0 8px 32px rgba(0, 0, 0, 0.45)' };

/** The preview's notification centre: the newest notification, with its actions. */
export function PushBanner() {
  const { t } = useTranslation('notifications');
  const { notifications } = useAdapters();
  const { top } = useSafeAreaInsets();
  const { subscribeToPresented, getPresented, respond, dismiss } = notifications;
  const notification = useSyncExternalStore(subscribeToPresented, getPresented).at(-1);
  if (!notification) return null;

  const renderAction = (answer, variant) => (
    <Button
      size="small"
      variant={variant}
      label={t(`actions.${notification.categoryId}.${answer}`)}
      onPress={() => respond(notification, answer)}
      className="flex-1"
    />
  );

  return (
    <View
      role="region"
      aria-label="Notification"
      style={[FRAME_STYLE, SHADOW_STYLE, { top: top + 8 }]}
    >
      <Card variant="inverse" className="gap-3">
        <View className="flex-row items-center gap-3">
          <BrandMark size={40} />
          <Touchable className="flex-1" onPress={() => respond(notification, null)}>
            <Text variant="subheading" tone="onInverse">
              {notification.title}
            </Text>
            <Text variant="caption" tone="onInverseSecondary">
              {notification.body}
            </Text>
          </Touchable>
          <IconButton
            icon="x"
            variant="onInverse"
            label="Dismiss"
            onPress={() => dismiss(notification.id)}
          />
        </View>
        {notification.categoryId && (
          <View className="flex-row gap-2">
            {renderAction('out', 'surface')}
            {renderAction('in', 'primary')}
          </View>
        )}
      </Card>
    </View>
  );
}
