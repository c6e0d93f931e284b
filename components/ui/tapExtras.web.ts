import type { KeyboardEvent, MouseEvent } from 'react';
import type { PressableProps } from 'react-native';
import type { LongPressAction } from './tapExtras';

/** Adds what react-native-web lacks: Space on any role, and a long press by right-click or Shift+Enter. */
export function tapExtras(role: PressableProps['role'], longPress?: LongPressAction): object {
  return {
    'aria-keyshortcuts': longPress && 'Shift+Enter',
    onKeyDownCapture(event: KeyboardEvent<HTMLElement>) {
      const isLongPress = longPress && event.key === 'Enter' && event.shiftKey;
      if (!isLongPress && (event.key !== ' ' || role === 'button')) return;
      event.preventDefault();
      event.stopPropagation();
      if (isLongPress) longPress.run();
      else event.currentTarget.click();
    },
    onContextMenu(event: MouseEvent) {
      // A long touch also raises this event, already handled as a long press.
      if (!longPress || event.defaultPrevented) return;
      event.preventDefault();
      longPress.run();
    },
  };
}
