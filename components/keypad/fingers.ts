import { Dimensions, Platform, type View } from 'react-native';
import { PRESSED_OPACITY } from '@/constants/tokens';
import { watchAppState } from '@/device/appState';
import { isArrow } from '@/lib/expression/cursor';
import type { Key, PadKey } from '@/lib/expression/line';
import { isReadingLine } from '@/state/checking';
import type { LineEditor } from '@/state/lineEditor';

/** Android gives the app the start of a Back swipe this near to a side, and may never cancel it. */
const EDGE = 32;
/** A finger rolls this far in a plain tap, even off its key. */
const ROLL = 8;
/** A finger that has gone this far is swiping, even within its key. */
const SWIPE = 24;

const HOLD_AFTER_MS = 450;
/** What a held key presses, and how many ms apart. */
export const HOLDS: Partial<Record<PadKey, { key: Key; every: number }>> = {
  backspace: { key: 'backspace', every: 70 },
  left: { key: 'previousNumber', every: 350 },
  right: { key: 'nextNumber', every: 350 },
};

/** AC is too costly to press by a swipe, and an arrow's hold is not a run of taps. But a reading must stop at once. */
const actsOnLift = (key: PadKey): boolean => key === 'clear' || (isArrow(key) && !isReadingLine());

const mayBeBackSwipe = (x: number): boolean =>
  Platform.OS === 'android' && (x <= EDGE || x >= Dimensions.get('window').width - EDGE);

type FingerId = number | string;

export interface Point {
  pageX: number;
  pageY: number;
}

interface Finger extends Point {
  key: PadKey;
  /** Whether its key has yet to act. */
  waiting: boolean;
  repeat?: ReturnType<typeof setTimeout>;
}

/**
 * Follows each finger on a keypad by itself. React Native's responder serves one touch at a time,
 * so `onPress` would drop a key when two thumbs overlap.
 *
 * A key acts when the finger lands, unless the touch may be the start of something else. Then it
 * waits until the finger lifts or another lands, which keeps the keys in order.
 */
export interface Fingers {
  attach(key: PadKey, view: View | null): void;
  isDown(id: FingerId): boolean;
  /** `key` is undefined for a finger that lands off the keypad. */
  down(id: FingerId, point: Point, key: PadKey | undefined): void;
  /** `over` is the key that is now under the finger. */
  move(id: FingerId, point: Point, over: PadKey | undefined): void;
  up(id: FingerId): void;
  /** Forgets a finger, and any press that it had yet to make. */
  drop(id: FingerId): void;
  dropAllBut(kept: readonly FingerId[]): void;
  /** Drops every finger when the app leaves the front, or when this is stopped. Returns how to stop. */
  watch(): () => void;
}

/** `setOpacity` shows a press without a render. */
export function createFingers(
  editor: LineEditor,
  setOpacity: (view: View, opacity: number) => void,
): Fingers {
  const views = new Map<PadKey, View | null>();
  const held = new Map<FingerId, Finger>();

  function show(key: PadKey, opacity: number): void {
    const view = views.get(key);
    if (view) setOpacity(view, opacity);
  }

  function act(finger: Finger): void {
    clearTimeout(finger.repeat);
    if (!finger.waiting) return;
    finger.waiting = false;
    editor.press(finger.key);
  }

  function hold(finger: Finger, delay: number): void {
    const repeated = HOLDS[finger.key];
    if (!repeated) return;
    finger.repeat = setTimeout(() => {
      editor[finger.waiting ? 'press' : 'repeat'](repeated.key);
      finger.waiting = false;
      hold(finger, repeated.every);
    }, delay);
  }

  function drop(id: FingerId): void {
    const finger = held.get(id);
    if (!finger) return;
    held.delete(id);
    clearTimeout(finger.repeat);
    show(finger.key, 1);
  }

  function dropAllBut(kept: readonly FingerId[]): void {
    for (const id of held.keys()) if (!kept.includes(id)) drop(id);
  }

  return {
    attach: (key, view) => void views.set(key, view),
    isDown: (id) => held.has(id),
    down(id, { pageX, pageY }, key) {
      if (held.has(id)) return;
      held.forEach(act);
      if (!key) return;

      const finger: Finger = { key, pageX, pageY, waiting: true };
      held.set(id, finger);
      show(key, PRESSED_OPACITY);
      // A lost touch looks like a held one, so nothing repeats there.
      if (mayBeBackSwipe(pageX)) return;
      if (!actsOnLift(key)) act(finger);
      hold(finger, HOLD_AFTER_MS);
    },
    move(id, { pageX, pageY }, over) {
      const finger = held.get(id);
      if (!finger) return;
      const distance = Math.hypot(pageX - finger.pageX, pageY - finger.pageY);
      if (over === finger.key ? finger.waiting && distance > SWIPE : distance > ROLL) drop(id);
    },
    up(id) {
      const finger = held.get(id);
      if (finger) act(finger);
      drop(id);
    },
    drop,
    dropAllBut,
    watch() {
      const stop = watchAppState(() => dropAllBut([]));
      return () => {
        stop();
        dropAllBut([]);
      };
    },
  };
}
