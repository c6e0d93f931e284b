import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width or height, and the `onLayout` that reports it. A hidden tab measures 0, which is ignored. */
export function useExtent(
  side: 'width' | 'height',
  expected = 0,
): [number, (event: LayoutChangeEvent) => void] {
  const [extent, setExtent] = useState(expected);
  const onLayout = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      if (layout[side] > 0) setExtent(layout[side]);
    },
    [side],
  );
  return [extent, onLayout];
}
