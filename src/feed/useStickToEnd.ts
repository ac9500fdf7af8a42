import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

interface StickToEnd {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  stick: () => void;
  release: () => void;
}

/**
 * Keeps a scroll view at its end while content loads above it or the keyboard opens below it, until
 * the runner scrolls away.
 */
export function useStickToEnd(isAskedFor: boolean): StickToEnd {
  const ref = useRef<ScrollView>(null);
  const isStuck = useRef(isAskedFor);
  const lastOffset = useRef(0);

  function follow(): void {
    if (isStuck.current) ref.current?.scrollToEnd({ animated: false });
  }

  useEffect(() => {
    if (!isAskedFor) return;
    isStuck.current = true;
    follow();
  }, [isAskedFor]);

  return {
    scrollProps: {
      ref,
      onContentSizeChange: follow,
      onLayout: follow,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
        if (contentOffset.y < lastOffset.current && !isAtEnd) isStuck.current = false;
        lastOffset.current = contentOffset.y;
      },
    },
    stick() {
      isStuck.current = true;
      follow();
    },
    release() {
      isStuck.current = false;
    },
  };
}
