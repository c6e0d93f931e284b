import type { KeyboardEvent, MouseEvent } from 'react';
import type { PressableProps } from 'react-native';
import type { LongPressAction } from './tapExtras';

const RADIO_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** A chip is chosen as it is reached. A sheet's option is not, since choosing it closes the sheet. */
function moveInGroup(radio: HTMLElement, step: number): void {
  const radios = [
    ...(radio.closest('[role="radiogroup"]')?.querySelectorAll<HTMLElement>('[role="radio"]') ?? []),
  ];
  const next = radios.at((radios.indexOf(radio) + step) % radios.length);
  next?.focus();
  if (!radio.closest('[aria-modal]')) next?.click();
}

/**
 * Adds what react-native-web lacks: Space on any role, arrows in a radio group, and a long press by
 * right-click or Shift+Enter.
 */
export function tapExtras(role: PressableProps['role'], longPress?: LongPressAction): object {
  return {
    'aria-keyshortcuts': longPress && 'Shift+Enter',
    onKeyDownCapture(event: KeyboardEvent<HTMLElement>) {
      const step = role === 'radio' && !event.altKey && RADIO_STEPS[event.key];
      if (step) moveInGroup(event.currentTarget, step);
      else if (longPress && event.key === 'Enter' && event.shiftKey) longPress.run();
      else if (event.key === ' ' && role !== 'button') event.currentTarget.click();
      else return;
      event.preventDefault();
      event.stopPropagation();
    },
    onContextMenu(event: MouseEvent) {
      // A long touch also raises this event, already handled as a long press.
      if (!longPress || event.defaultPrevented) return;
      event.preventDefault();
      longPress.run();
    },
  };
}
