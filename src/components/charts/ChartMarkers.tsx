import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { getFillColor, type Tone } from '../../design/colors';
import { useColors } from '../../design/theme';
import { getMarkerPath, isHollowShape, type MarkerShape } from './markerShapes';

/** Each meaning has a shape as well as a tone, so that none is told by color alone. */
export type MarkerStyle = { shape: MarkerShape; tone: Tone };

export type PositionedMarker = MarkerStyle & { x: number; y: number; radius: number };

type ChartMarkersProps = { markers: readonly PositionedMarker[]; opacity?: number };

/** Draws one path per style, since each SVG element is a native view and a chart can hold years. */
export function ChartMarkers({ markers, opacity }: ChartMarkersProps): ReactElement[] {
  const colors = useColors();
  const pathsByStyle = new Map<string, MarkerStyle & { path: string }>();
  for (const marker of markers) {
    const key = `${marker.shape}/${marker.tone}`;
    const path = (pathsByStyle.get(key)?.path ?? '') + getMarkerPath(marker);
    pathsByStyle.set(key, { ...marker, path });
  }

  return [...pathsByStyle].map(([key, { shape, tone, path }]) => {
    const color = getFillColor(colors, tone);
    const isHollow = isHollowShape(shape);
    return (
      <Path
        key={key}
        d={path}
        fill={isHollow ? colors.card : color}
        stroke={isHollow ? color : 'none'}
        strokeWidth={1.25}
        opacity={opacity}
      />
    );
  });
}
