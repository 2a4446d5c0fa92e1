import type { FontWeight } from '../text/fonts.ts';

/** US Letter, in points. The vertical margins hold the running header and footer. */
export const PAGE = { width: 612, height: 792, left: 44, right: 568, top: 56, bottom: 734 };
export const CONTENT_WIDTH = PAGE.right - PAGE.left;

export const COLORS = {
  text: '#0F172A',
  secondaryText: '#475569',
  accent: '#2E6B00',
  overLimit: '#8A4B00',
  outOfRange: '#9F1730',
  series: '#0B5A8A',
  bar: '#8FA6B8',
  band: '#DEE7D6',
  panel: '#F1F4F8',
  rule: '#D5DCE4',
  axis: '#64748B',
};

/** The fills differ in lightness, so that they stay distinct in grayscale. */
export const ASSESSMENT_COLORS = {
  over: '#7A4100',
  belowMinimum: '#3F7CB0',
  within: '#82BA5F',
  undetermined: '#CFD5DC',
  notLogged: '#FFFFFF',
};

type TextStyle = { weight: FontWeight; size: number; color: string };

export const TEXT_STYLES = {
  title: { weight: 'bold', size: 22, color: COLORS.text },
  figure: { weight: 'bold', size: 16, color: COLORS.text },
  heading: { weight: 'bold', size: 13, color: COLORS.accent },
  subheading: { weight: 'bold', size: 10, color: COLORS.text },
  body: { weight: 'regular', size: 8.5, color: COLORS.text },
  strong: { weight: 'bold', size: 8.5, color: COLORS.text },
  overLimit: { weight: 'bold', size: 8.5, color: COLORS.overLimit },
  outOfRange: { weight: 'bold', size: 8.5, color: COLORS.outOfRange },
  secondary: { weight: 'regular', size: 8.5, color: COLORS.secondaryText },
  label: { weight: 'bold', size: 7.5, color: COLORS.secondaryText },
  caption: { weight: 'regular', size: 7.5, color: COLORS.secondaryText },
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;
