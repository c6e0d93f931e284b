import type { View } from 'react-native';
import { PRESSED_OPACITY } from '@/constants/tokens';
import type { PadKey } from '@/lib/expression/line';
import { allows, type Notation } from '@/lib/expression/notation';
import { isDigit } from '@/lib/expression/tokens';
import type { LineEditor } from '@/state/lineEditor';

const REPEAT_AFTER_MS = 450;
const REPEAT_EVERY_MS = 70;

export const isDisabled = (key: PadKey, notation: Notation): boolean =>
  isDigit(key) && !allows(notation, key);

/**
 * Follows each finger on a keypad by itself. React Native's responder serves one touch at a time,
 * so `onPress` would drop a key when two thumbs overlap. A key acts when the finger lands.
 */
export interface Fingers {
  attach(key: PadKey, view: View | null): void;
  down(finger: number | string, key: PadKey): void;
  up(finger: number | string): void;
  liftAll(): void;
  /** A press with no finger: from a screen reader or the keyboard. */
  activate(key: PadKey): void;
}

/** `setOpacity` shows a press without a render. */
export function createFingers(
  editor: LineEditor,
  setOpacity: (view: View, opacity: number) => void,
): Fingers {
  const views = new Map<PadKey, View | null>();
  const held = new Map<number | string, PadKey>();
  let repeat: ReturnType<typeof setTimeout> | undefined;

  function show(key: PadKey, opacity: number): void {
    const view = views.get(key);
    if (view) setOpacity(view, opacity);
  }

  function repeatBackspace(delay: number): void {
    repeat = setTimeout(() => {
      if (editor.record.getState().cursor === 0) return;
      editor.press('backspace');
      repeatBackspace(REPEAT_EVERY_MS);
    }, delay);
  }

  function up(finger: number | string): void {
    const key = held.get(finger);
    if (!key) return;
    held.delete(finger);
    show(key, 1);
    if (key === 'backspace') clearTimeout(repeat);
  }

  return {
    attach: (key, view) => void views.set(key, view),
    up,
    down(finger, key) {
      if (held.has(finger) || isDisabled(key, editor.notation())) return;
      held.set(finger, key);
      clearTimeout(repeat);
      editor.press(key);
      show(key, PRESSED_OPACITY);
      if (key === 'backspace') repeatBackspace(REPEAT_AFTER_MS);
    },
    liftAll: () => [...held.keys()].forEach(up),
    activate(key) {
      if (!isDisabled(key, editor.notation())) editor.press(key);
    },
  };
}
