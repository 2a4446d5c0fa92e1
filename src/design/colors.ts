/** A tone gives a color its meaning. `overLimit` is used for nothing else. */
export type Tone = 'accent' | 'blue' | 'violet' | 'teal' | 'overLimit' | 'error' | 'neutral';

export type ThemeColors = Record<Tone, string> & {
  page: string;
  card: string;
  raised: string;
  border: string;
  inputOutline: string;
  text: string;
  secondaryText: string;
  buttonFill: string;
  buttonText: string;
  overLimitBar: string;
  switchThumb: string;
  skeleton: string;
  backdrop: string;
};

export const DARK_COLORS: ThemeColors = {
  page: '#000000',
  card: '#131313',
  raised: '#1E1F22',
  border: '#2A2A2A',
  inputOutline: '#6B7078',
  text: '#F4F5F6',
  secondaryText: '#A7ABB1',
  buttonFill: '#67E638',
  buttonText: '#071006',
  accent: '#67E638',
  blue: '#43C4FA',
  violet: '#A985FF',
  teal: '#2DD4BF',
  overLimit: '#F5B544',
  overLimitBar: '#F5B544',
  error: '#FF6B73',
  neutral: '#A7ABB1',
  switchThumb: '#FFFFFF',
  skeleton: '#242528',
  backdrop: '#000000B8',
};

export const LIGHT_COLORS: ThemeColors = {
  page: '#F3F6FA',
  card: '#FFFFFF',
  raised: '#EEF2F7',
  border: '#D9E1EA',
  inputOutline: '#64748B',
  text: '#0F172A',
  secondaryText: '#475569',
  buttonFill: '#7BD93F',
  buttonText: '#071006',
  accent: '#2E6B00',
  blue: '#0369A1',
  violet: '#6D28D9',
  teal: '#0F766E',
  overLimit: '#9A5B00',
  overLimitBar: '#D97706',
  error: '#B4233B',
  neutral: '#475569',
  switchThumb: '#FFFFFF',
  skeleton: '#E3E9F0',
  backdrop: '#0F172A66',
};

/** The app's mark has the same colors in both themes. */
export const BRAND_COLORS = { plum: '#67E638', leaf: '#A985FF', tally: '#071006' } as const;

function readChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Mixes `tone` into the card color. The result is opaque, so text contrast on it is constant. */
export function getTintColor(colors: ThemeColors, tone: Tone, strength = 0.13): string {
  const cardChannels = readChannels(colors.card);
  const channels = readChannels(colors[tone]).map((channel, index) =>
    Math.round(channel * strength + (cardChannels[index] ?? 0) * (1 - strength)),
  );
  return `rgb(${channels.join(', ')})`;
}

/** Returns the color of a bar, ring or chart mark. Only `overLimit` differs from its text color. */
export function getFillColor(colors: ThemeColors, tone: Tone): string {
  return tone === 'overLimit' ? colors.overLimitBar : colors[tone];
}
