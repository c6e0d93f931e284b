import { useMemo, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

/** How much of the line stays in view on each side of the cursor. */
const MARGIN = 32;

export interface CursorInView {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Scrolls, if need be, to the cursor at this fraction of the line. */
  follow(fraction: number): void;
}

/** Keeps a cursor visible in a horizontal scroll view that is `width` wide. */
export function useCursorInView(width: number): CursorInView {
  const ref = useRef<ScrollView>(null);
  const view = useRef({ offset: 0, contentWidth: 0, fraction: 1 });

  return useMemo(() => {
    function follow(fraction: number): void {
      const { offset, contentWidth } = Object.assign(view.current, { fraction });
      if (width === 0 || contentWidth <= width) return;
      const cursor = fraction * contentWidth;
      const x = Math.max(cursor + MARGIN - width, Math.min(offset, cursor - MARGIN));
      view.current.offset = Math.max(0, Math.min(x, contentWidth - width));
      ref.current?.scrollTo({ x: view.current.offset, animated: false });
    }
    return {
      follow,
      scrollProps: {
        ref,
        scrollEventThrottle: 50,
        onScroll: ({ nativeEvent }) => void (view.current.offset = nativeEvent.contentOffset.x),
        onContentSizeChange(contentWidth) {
          view.current.contentWidth = contentWidth;
          follow(view.current.fraction);
        },
      },
    };
  }, [width]);
}
