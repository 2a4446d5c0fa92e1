import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useThemeName } from '../../../src/design/theme';

const MAP_COLORS = {
  dark: {
    land: '#15181C',
    block: '#1B1F24',
    street: '#272C33',
    avenue: '#3A414B',
    park: '#17301F',
    water: '#10293A',
  },
  light: {
    land: '#EBEDF0',
    block: '#E1E4E9',
    street: '#FFFFFF',
    avenue: '#FFFFFF',
    park: '#C9E8C4',
    water: '#B3DAF2',
  },
};

const BLOCK_OFFSETS = Array.from({ length: 13 }, (_, index) => index * 42 - 60);
const STREET_GRID = BLOCK_OFFSETS.map(
  (offset) => `M${offset} -80V320M-80 ${offset * 0.75}H480`,
).join('');
const RIVER = 'M-10 178C50 140 110 156 170 186S300 205 410 128';
const AVENUES =
  'M-10 74C110 92 250 78 410 34M118-10C126 70 150 150 142 230M300-10C282 70 268 150 290 230';

export function StreetBackdrop(): ReactElement {
  const colors = MAP_COLORS[useThemeName()];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 220" preserveAspectRatio="xMidYMid slice">
      <Rect width={400} height={220} fill={colors.block} />
      <G transform="rotate(-12 200 110)">
        <Path d={STREET_GRID} stroke={colors.land} strokeWidth={9} />
        <Path d={STREET_GRID} stroke={colors.street} strokeWidth={2.5} />
        <Rect x={27} y={84} width={78} height={57} rx={6} fill={colors.park} />
        <Rect x={321} y={84} width={78} height={26} rx={6} fill={colors.park} />
        <Rect x={195} y={-10} width={36} height={57} rx={6} fill={colors.park} />
      </G>
      <Path d={RIVER} stroke={colors.park} strokeWidth={42} fill="none" />
      <Path d={RIVER} stroke={colors.water} strokeWidth={28} fill="none" />
      <Path d={AVENUES} stroke={colors.land} strokeWidth={10} fill="none" />
      <Path d={AVENUES} stroke={colors.avenue} strokeWidth={6} fill="none" />
    </Svg>
  );
}
