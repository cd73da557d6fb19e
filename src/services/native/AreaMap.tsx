import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, type Region } from 'react-native-maps';

import { useAppTheme } from '../../theme/theme';
import type { AreaMapProps, Coordinates } from '../services';

const AREA_RADIUS_METERS = 2000;
/** About twice the diameter of the area. */
const MARGIN_DEGREES = 0.07;
/** Leaves room for the pin above the position. */
const SPAN_FACTOR = 1.8;
/** Appended to a #RRGGBB colour: 20% opacity. */
const FILL_ALPHA = '33';

/** A map for display only. It ignores touches, so that the screen around it scrolls. */
export function AreaMap({ area, position }: AreaMapProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <MapView
        region={buildRegion(area, position ?? area)}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          center={area}
          radius={AREA_RADIUS_METERS}
          strokeWidth={2}
          strokeColor={colors.primary}
          fillColor={colors.primary + FILL_ALPHA}
        />
        {position && <Marker coordinate={position} pinColor={colors.info} />}
      </MapView>
    </View>
  );
}

function buildRegion(first: Coordinates, second: Coordinates): Region {
  return {
    latitude: (first.latitude + second.latitude) / 2,
    longitude: (first.longitude + second.longitude) / 2,
    latitudeDelta: Math.abs(first.latitude - second.latitude) * SPAN_FACTOR + MARGIN_DEGREES,
    longitudeDelta: Math.abs(first.longitude - second.longitude) * SPAN_FACTOR + MARGIN_DEGREES,
  };
}
