import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { IconCircle } from './Icon';
import { Text } from './Text';

export function EmptyState({ icon, iconTone, title, message, className, children }) {
  return (
    <Card className={className}>
      <View className="gap-3 px-1 py-3">
        <IconCircle name={icon} tone={iconTone} size={64} className="self-center" />
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" className="text-center">
            {message}
          </Text>
        ) : null}
        {children ? <View className="mt-2 gap-3">{children}</View> : null}
      </View>
    </Card>
  );
}

export function ErrorState({ title, message, onRetry, isRetrying = false }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      iconTone="danger"
      title={title ?? t('errorState.title')}
      message={message ?? t('errorState.message')}
    >
      {onRetry && (
        <Button
          label={t('actions.retry')}
          icon="refresh-cw"
          loading={isRetrying}
          onPress={() => onRetry()}
        />
      )}
    </EmptyState>
  );
}
