import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Scatter } from './Scatter';

type RoundSliceProps = { skinColor: string; fleshColor: string; seedColor: string };

/** A slice of tomato or citrus fruit. */
export function RoundSlice({ skinColor, fleshColor, seedColor }: RoundSliceProps): ReactElement {
  return (
    <>
      <Circle r={9} fill={fleshColor} stroke={skinColor} strokeWidth={2} />
      <Scatter positions={[0, 60, 120, 180, 240, 300].map((degrees) => [0, 0, degrees])}>
        <Path d="M0-1.4-2.7-6.2Q0-7.6 2.7-6.2Z" fill={seedColor} />
      </Scatter>
    </>
  );
}
