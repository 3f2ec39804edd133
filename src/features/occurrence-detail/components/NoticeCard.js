import { View } from 'react-native';

import { Card, IconCircle, LinkedText, Text } from '../../../components/ui';

/** A card for a status notice. `caption` is an element, and `children` are its buttons. */
export function NoticeCard({ icon, iconTone, title, message, caption, children }) {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle name={icon} tone={iconTone} size={40} />
        <View className="flex-1">
          <Text variant="subheading">{title}</Text>
          {message ? <LinkedText tone="secondary">{message}</LinkedText> : null}
          {caption}
        </View>
      </View>
      {children}
    </Card>
  );
}
