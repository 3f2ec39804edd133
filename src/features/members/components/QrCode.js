import chunk from 'lodash/chunk';
import { useMemo } from 'react';
import { View } from 'react-native';
import { toQR } from 'toqr';

import { themes } from '../../../theme';

const TARGET_SIZE = 216;
const QUIET_ZONE_MODULE_COUNT = 4;
// Scanners expect dark modules on a light background, so the QR code ignores the dark theme.
const COLORS = themes.light.colors;

/** Returns each horizontal run of dark modules, and the side length, both in modules. */
function encodeRuns(value) {
  const modules = toQR(value);
  const rows = chunk(modules, Math.sqrt(modules.length));
  const runs = rows.flatMap((row, rowIndex) =>
    Array.from(row.join('').matchAll(/1+/g), (match) => ({
      x: QUIET_ZONE_MODULE_COUNT + match.index,
      y: QUIET_ZONE_MODULE_COUNT + rowIndex,
      length: match[0].length,
    })),
  );
  return { runs, sideLength: rows.length + 2 * QUIET_ZONE_MODULE_COUNT };
}

export function QrCode({ value, label }) {
  const { runs, sideLength } = useMemo(() => encodeRuns(value), [value]);
  // A fractional `moduleSize` would be rounded to modules of unequal sizes.
  const moduleSize = Math.round(TARGET_SIZE / sideLength);
  const size = sideLength * moduleSize;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="rounded-field"
      style={{ width: size, height: size, backgroundColor: COLORS.surface }}
    >
      {runs.map(({ x, y, length }) => (
        <View
          key={`${x},${y}`}
          style={{
            position: 'absolute',
            left: x * moduleSize,
            top: y * moduleSize,
            width: length * moduleSize,
            height: moduleSize,
            backgroundColor: COLORS.textPrimary,
          }}
        />
      ))}
    </View>
  );
}
