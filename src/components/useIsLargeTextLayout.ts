import { useWindowDimensions } from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 260;

/** Returns true when the system font scale leaves too little width for text beside other text. */
export function useIsLargeTextLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return fontScale > 1 && width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
