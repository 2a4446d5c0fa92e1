import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../../src/design/theme';
import type { Maps, PinMapProps } from '../../../src/platform/map/Maps';
import { defineDevSwitch } from '../devPanel/devControls';
import { StreetBackdrop } from './StreetBackdrop';

/** Its tip is at the origin. */
const PIN_PATH = 'M0 0C-3-6-10-11-10-18a10 10 0 0 1 20 0C10-11 3-6 0 0Z';

const keyMissing = defineDevSwitch('Map has no key');

/** Plots the pins to scale, over streets that are only decoration. */
function SimulatedPinMap({
  region,
  showsUserPosition,
  pins,
  onSelectPin,
}: PinMapProps): ReactElement {
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const regionSize = Math.min(width, height);

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <StreetBackdrop />
      <Svg style={StyleSheet.absoluteFill} width={width} height={height}>
        <G transform={`translate(${width / 2} ${height / 2})`}>
          {showsUserPosition && (
            <>
              <Circle r={16} fill={colors.blue} opacity={0.25} />
              <Circle r={6} fill={colors.blue} stroke={colors.switchThumb} strokeWidth={2} />
            </>
          )}
        </G>
      </Svg>
      {[...pins].reverse().map(({ id, lat, lng, color }) => (
        <View
          key={id}
          testID="map-pin"
          onPointerUp={() => onSelectPin(id)}
          style={[
            styles.pin,
            {
              left: width / 2 + ((lng - region.center.lng) / region.longitudeSpan) * regionSize,
              top: height / 2 - ((lat - region.center.lat) / region.latitudeSpan) * regionSize,
            },
          ]}
        >
          <Svg width={24} height={32} viewBox="-12 -30 24 32">
            <Path d={PIN_PATH} fill={color} stroke={colors.card} strokeWidth={1.5} />
            <Circle cy={-18} r={3.5} fill={colors.card} />
          </Svg>
        </View>
      ))}
    </View>
  );
}

export const simulatedMaps: Maps = {
  isAvailable: () => !keyMissing.getValue(),
  PinMap: SimulatedPinMap,
  getDirectionsUrl: ({ lat, lng }) => `geo:${lat},${lng}`,
};

const styles = StyleSheet.create({
  pin: { position: 'absolute', marginLeft: -12, marginTop: -30, cursor: 'pointer' },
});
