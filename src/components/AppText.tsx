import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Tone } from '../design/colors';
import { useColors } from '../design/theme';
import { TYPOGRAPHY, type TextVariant } from '../design/tokens';

export type TextColor = Tone | 'text' | 'secondaryText' | 'buttonText';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
};

const MUTED_VARIANTS: readonly TextVariant[] = ['lead', 'secondary', 'caption', 'cardLabel'];

export function AppText({
  variant = 'body',
  color = MUTED_VARIANTS.includes(variant) ? 'secondaryText' : 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
