/** The geometry of the app's mark. The icon and splash images are rendered from it. */
export const MARK_VIEW_BOX = '0 0 100 100';
export const MARK_TALLY_STROKE_WIDTH = 4.6;

export const MARK_PATHS = {
  leaf: 'M52 21C51 9 60 1 75 2C76 15 66 23 52 21Z',
  plum: 'M50 26C71 20 87 38 87 59C87 81 70 98 50 98C30 98 13 81 13 59C13 38 29 20 50 26Z',
  tally: 'M35 46V75M45 46V75M55 46V75M65 46V75M27 69L73 52',
} as const;
