import type { KeyboardEvent, MouseEvent } from 'react';
import type { PressableProps } from 'react-native';
import type { SecondAction } from './tapExtras';

/** Adds what react-native-web lacks: Space on any role, and a long press by right-click or Shift+Enter. */
export function tapExtras(role: PressableProps['role'], second?: SecondAction): object {
  return {
    'aria-keyshortcuts': second && 'Shift+Enter',
    onKeyDownCapture(event: KeyboardEvent<HTMLElement>) {
      const isSecond = second && event.key === 'Enter' && event.shiftKey;
      if (!isSecond && (event.key !== ' ' || role === 'button')) return;
      event.preventDefault();
      event.stopPropagation();
      if (isSecond) second.run();
      else event.currentTarget.click();
    },
    onContextMenu(event: MouseEvent) {
      // A long touch also raises this event, already handled as a long press.
      if (!second || event.defaultPrevented) return;
      event.preventDefault();
      second.run();
    },
  };
}
