import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { clamp } from '@/lib/clamp';
import type { LineEditor } from '@/state/lineEditor';

/** How much of the line stays in view on each side of the cursor. */
const MARGIN = 32;

/** The props that keep an editor's cursor visible in a horizontal scroll view that is `width` wide. */
export function useCursorInView(
  editor: LineEditor,
  width: number,
): ScrollViewProps & { ref: RefObject<ScrollView | null> } {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const contentWidth = useRef(0);

  const follow = useCallback(() => {
    if (width === 0 || contentWidth.current <= width) return;
    const cursor = editor.layout().cursorAt * contentWidth.current;
    const nearest = clamp(offset.current, cursor + MARGIN - width, cursor - MARGIN);
    offset.current = clamp(nearest, 0, contentWidth.current - width);
    ref.current?.scrollTo({ x: offset.current, animated: false });
  }, [editor, width]);

  useEffect(() => {
    follow();
    return editor.record.subscribe(() => void requestAnimationFrame(follow));
  }, [editor, follow]);

  return {
    ref,
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.x),
    onContentSizeChange(newWidth) {
      contentWidth.current = newWidth;
      follow();
    },
  };
}
