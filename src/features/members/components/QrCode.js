import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { toQR } from 'toqr';

import { themes } from '../../../theme';

const SIZE = 216;
const QUIET_ZONE_MODULE_COUNT = 4;
// Scanners expect dark modules on a light background, so the QR code ignores the dark theme.
const COLORS = themes.light.colors;

/** Returns an SVG path with a unit square for each dark module, and the code's side length. */
function buildPath(value) {
  const modules = toQR(value);
  const rowLength = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) => {
    const x = QUIET_ZONE_MODULE_COUNT + (index % rowLength);
    const y = QUIET_ZONE_MODULE_COUNT + Math.floor(index / rowLength);
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  });
  return { path: squares.join(''), side: rowLength + 2 * QUIET_ZONE_MODULE_COUNT };
}

export function QrCode({ value, label }) {
  const { path, side } = useMemo(() => buildPath(value), [value]);

  return (
    <View accessible role="img" aria-label={label} className="overflow-hidden rounded-field">
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill={COLORS.surface} />
        <Path d={path} fill={COLORS.textPrimary} />
      </Svg>
    </View>
  );
}
