import { ActivityIndicator } from 'react-native';

import { useToneColor } from './tones';

/** A decorative spinner: its container reports the busy state. */
export function Spinner({ tone = 'primary' }) {
  return <ActivityIndicator aria-hidden color={useToneColor(tone)} />;
}
