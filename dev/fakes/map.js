import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../src/theme';

const STREET_TILE_SIZE = 360;
// Beside a crossing, so that a thumbnail shows streets too.
const CENTER_IN_TILE = { x: 135, y: 178 };
const STREET_PATH =
  'M0 56C120 56 150 84 220 84S300 56 360 56M0 190H360M0 306C90 306 110 290 180 290S290 306 360 306M88 0C88 90 122 150 122 240S88 320 88 360M272 0C272 80 244 160 244 230S272 310 272 360';

const toRadians = (degrees) => (degrees * Math.PI) / 180;

function Streets({ offset }) {
  const { scheme, colors } = useTheme();
  return (
    <svg width="100%" height="100%" aria-hidden>
      <pattern
        id={`streets-${offset.x}-${offset.y}`}
        {...offset}
        width={STREET_TILE_SIZE}
        height={STREET_TILE_SIZE}
        patternUnits="userSpaceOnUse"
      >
        <path
          d={STREET_PATH}
          fill="none"
          stroke={scheme === 'dark' ? colors.background : colors.surface}
          strokeWidth={9}
        />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#streets-${offset.x}-${offset.y})`} />
    </svg>
  );
}

/** A drawing of streets with the markers at their true relative positions. It can be dragged. */
function MapView({ region: currentRegion, markers = [], isInteractive = false, onCenterChange }) {
  const [initialRegion] = useState(currentRegion);
  const [size, setSize] = useState(null);
  const [offset, setOffset] = useState({ x: 0, y: 0 });
  const region = isInteractive ? initialRegion : currentRegion;
  const lngRatio = Math.cos(toRadians(region.lat));
  const pixelsPerDegree =
    size && Math.min(size.height / region.latSpan, size.width / (region.lngSpan * lngRatio));

  function handlePointerMove({ nativeEvent: { buttons, movementX, movementY } }) {
    if (!isInteractive || buttons === 0) return;
    const nextOffset = { x: offset.x + movementX, y: offset.y + movementY };
    setOffset(nextOffset);
    onCenterChange?.({
      lat: region.lat + nextOffset.y / pixelsPerDegree,
      lng: region.lng - nextOffset.x / (pixelsPerDegree * lngRatio),
    });
  }

  const getMarkerStyle = ({ lat, lng }) => ({
    position: 'absolute',
    left: size.width / 2 + offset.x + (lng - region.lng) * lngRatio * pixelsPerDegree,
    top: size.height / 2 + offset.y - (lat - region.lat) * pixelsPerDegree,
    transform: 'translate(-50%, -50%)',
  });

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, { userSelect: 'none', touchAction: 'none' }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onPointerMove={handlePointerMove}
    >
      {size && (
        <Streets
          offset={{
            x: Math.round(size.width / 2 + offset.x - CENTER_IN_TILE.x),
            y: Math.round(size.height / 2 + offset.y - CENTER_IN_TILE.y),
          }}
        />
      )}
      {pixelsPerDegree > 0 &&
        markers.map((marker) => (
          <View key={marker.id} style={getMarkerStyle(marker)}>
            {marker.element}
          </View>
        ))}
    </View>
  );
}

export const fakeMap = {
  isAvailable: () => true,
  MapView,
  openDirections: async ({ name }) => window.alert(`A phone opens directions to ${name}.`),
};
