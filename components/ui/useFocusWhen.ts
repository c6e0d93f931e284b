import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { moveFocus } from '@/device/screenReader';

/** A ref for a view that takes the screen reader's or the keyboard's focus when `isDue` turns true. */
export function useFocusWhen(isDue: boolean): RefObject<View | null> {
  const view = useRef<View>(null);
  useEffect(() => (isDue && view.current ? moveFocus(view.current) : undefined), [isDue]);
  return view;
}
