import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { TextColor } from '../../components/AppText';
import { useColors } from '../../design/theme';

type MoodFaceProps = { mood: number; size?: number; color?: TextColor };

const MOUTH_PATHS: Record<number, string> = {
  1: 'M10.5 23.5Q16 15 21.5 23.5ZM9 10.5L13 9M23 10.5L19 9',
  2: 'M11 22Q16 17.5 21 22',
  3: 'M11.5 20.5H20.5',
  4: 'M11 19.5Q16 24 21 19.5',
  5: 'M10 18.5H22Q21 24.5 16 24.5Q11 24.5 10 18.5Z',
};

/** Decorative: the text beside it names the mood. */
export function MoodFace({
  mood,
  size = 32,
  color = 'secondaryText',
}: MoodFaceProps): ReactElement {
  const strokeColor = useColors()[color];

  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      <Circle cx={16} cy={16} r={14} fill="none" stroke={strokeColor} strokeWidth={1.8} />
      <Circle cx={11.5} cy={13.3} r={1.6} fill={strokeColor} />
      <Circle cx={20.5} cy={13.3} r={1.6} fill={strokeColor} />
      <Path
        d={MOUTH_PATHS[mood]}
        fill="none"
        stroke={strokeColor}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
