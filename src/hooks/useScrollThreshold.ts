import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

export type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Returns whether a scroll view is scrolled past `offset`, and its `onScroll` handler. */
export function useScrollThreshold(offset: number): [boolean, ScrollHandler] {
  const [isPastOffset, setIsPastOffset] = useState(false);
  return [isPastOffset, (event) => setIsPastOffset(event.nativeEvent.contentOffset.y > offset)];
}
