import { View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  surface: 'rounded-card bg-surface p-4',
  accent: 'rounded-header bg-accentSoft p-[18px]',
  inverse: 'rounded-header bg-surfaceInverse p-[18px]',
};

export function Card({ variant = 'surface', className, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      className={joinClassNames(VARIANT_CLASSES[variant], className)}
      {...containerProps}
    />
  );
}
