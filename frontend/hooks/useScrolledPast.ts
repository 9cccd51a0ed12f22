import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Tracks whether a list has scrolled beyond `offset` points. Pass `onScroll` to the list. */
export function useScrolledPast(offset: number) {
  const [isScrolledPast, setIsScrolledPast] = useState(false);
  return {
    isScrolledPast,
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolledPast(event.nativeEvent.contentOffset.y > offset),
  };
}
