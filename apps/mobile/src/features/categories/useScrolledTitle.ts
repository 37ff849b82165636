import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The offset at which the title of `CategoryHeading` has left the screen. */
const HEADING_OFFSET = 44;

interface ScrolledTitle {
  title: string;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Returns `topTitle` at the top of a page, and `scrolledTitle` once its heading has scrolled away. */
export function useScrolledTitle(topTitle: string, scrolledTitle: string): ScrolledTitle {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    title: isScrolled ? scrolledTitle : topTitle,
    handleScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > HEADING_OFFSET),
  };
}
