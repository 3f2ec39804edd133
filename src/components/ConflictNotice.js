import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { Banner, Button, Card, Text } from './ui';

/** Lists the newer values that a save would overwrite. It goes above the form's save button. */
export function ConflictNotice({ lines, onAccept }) {
  const { t } = useTranslation('app', { keyPrefix: 'conflict' });
  const title = t('title');

  // iOS has no live regions, so VoiceOver would not mention the notice.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card className="gap-3 border border-border">
      <ScrollView className="max-h-48" contentContainerClassName="gap-2" tabIndex={0}>
        <Banner message={title} />
        {lines.map((line, index) => (
          <Text key={index} weight="bold">
            {line}
          </Text>
        ))}
        <Text variant="caption" tone="secondary">
          {t('hint')}
        </Text>
      </ScrollView>
      <Button variant="secondary" label={t('accept')} onPress={onAccept} />
    </Card>
  );
}
