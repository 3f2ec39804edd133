import { View } from 'react-native';

import { Text } from '../../../components/ui';

/** A section label whose `caption` wraps under it when both do not fit on one line. */
export function CaptionedLabel({ label, caption }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1 pt-1.5">
      <Text role="heading" variant="overline" tone="accent" className="shrink">
        {label}
      </Text>
      <Text variant="caption" tone="secondary" className="shrink">
        {caption}
      </Text>
    </View>
  );
}
