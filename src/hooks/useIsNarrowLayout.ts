import { useWindowDimensions } from 'react-native';

const NARROW_MAX_WIDTH = 350;

/** Returns whether a small screen or a large font leaves little width for text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= NARROW_MAX_WIDTH;
}
