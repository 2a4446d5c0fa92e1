import type { ReactElement, ReactNode } from 'react';
import { G } from 'react-native-svg';

type ScatterProps = {
  /** Each is x, y and, optionally, a rotation in degrees and a scale. */
  positions: readonly (readonly [number, number, number?, number?])[];
  children: ReactNode;
};

/** Draws `children`, which are centered on the origin, once at each of `positions`. */
export function Scatter({ positions, children }: ScatterProps): ReactElement {
  return (
    <>
      {positions.map(([x, y, degrees = 0, scale = 1], index) => (
        <G key={index} transform={`translate(${x} ${y}) rotate(${degrees}) scale(${scale})`}>
          {children}
        </G>
      ))}
    </>
  );
}
