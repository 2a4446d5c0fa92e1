/** Food and tableware have the same colors in both themes. */
export const DISH_COLORS = {
  white: '#FFFFFF',
  china: '#FBF7F0',
  chinaShade: '#E6DDCF',
  shadow: '#101418',
  cream: '#FFF1D0',
  dough: '#F7DCA0',
  golden: '#EDB95C',
  yellow: '#FFD23F',
  mango: '#FFB020',
  orange: '#F58A1F',
  darkOrange: '#D9661A',
  tomato: '#E8482B',
  red: '#D62839',
  darkRed: '#A31D2D',
  melon: '#FF6675',
  pink: '#FF9DAE',
  palePink: '#FFCBD3',
  paleGreen: '#E3F2B8',
  lime: '#A5D64C',
  green: '#4FAE42',
  darkGreen: '#26773A',
  teal: '#1FA79B',
  darkTeal: '#15857C',
  blue: '#4A8FE0',
  darkBlue: '#3471BF',
  berry: '#4B4A9E',
  darkBerry: '#312E70',
  purple: '#9B4A9E',
  glass: '#DDF0F7',
  wood: '#DDAE72',
  caramel: '#B8692A',
  brown: '#74401F',
} as const;

export type BackdropName = 'green' | 'teal' | 'blue' | 'violet' | 'rose';

/** The page of an illustration, and the disc behind its dish. */
export const BACKDROP_COLORS: Record<
  'dark' | 'light',
  Record<BackdropName, [page: string, disc: string]>
> = {
  dark: {
    green: ['#182A17', '#23401F'],
    teal: ['#11292A', '#183F3E'],
    blue: ['#132435', '#1B3650'],
    violet: ['#231D38', '#332955'],
    rose: ['#321A23', '#4B2433'],
  },
  light: {
    green: ['#E2F3D3', '#CBE8B2'],
    teal: ['#D5F1EC', '#B3E4DB'],
    blue: ['#DAEBFB', '#BDDAF6'],
    violet: ['#E9E2FB', '#D6C9F6'],
    rose: ['#FDE3E4', '#FAC9CE'],
  },
};
