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

// Both systems scale large type less than body text, which keeps long words on one line.
const LARGE_FONT_SIZE = 20;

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
      maxFontSizeMultiplier={TYPOGRAPHY[variant].fontSize >= LARGE_FONT_SIZE ? 1.5 : 2}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
