import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useColors } from '../design/theme';
import type { TextColor } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: TextColor };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden testID="icon" />;
}
