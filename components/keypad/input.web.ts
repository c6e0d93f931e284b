import type { MouseEvent } from 'react';
import type { PointerEvent, ViewProps, ViewStyle } from 'react-native';
import type { LineEditor } from '@/state/lineEditor';
import { createFingers } from './fingers';
import { listenToKeyboard } from './hardwareKeyboard.web';
import type { KeypadInput } from './input';

/** No scroll, zoom or selection may take a touch away from a key. */
const PAD_STYLE = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

/** A browser sends each pointer to the key under it. */
export const appTouchHandlers: ViewProps = {};

export function createKeypadInput(editor: LineEditor): KeypadInput {
  const fingers = createFingers(editor, (view, opacity) => {
    (view as unknown as HTMLElement).style.opacity = String(opacity);
  });
  const lift = ({ nativeEvent }: PointerEvent): void => fingers.up(nativeEvent.pointerId);
  // A pointer's press ends in a click, which must not count again.
  let clickIsDue = false;

  return {
    listen() {
      const stopKeyboard = listenToKeyboard(editor);
      return () => {
        stopKeyboard();
        fingers.liftAll();
      };
    },
    pad: { style: PAD_STYLE },
    key: (key) => ({
      ref: (view) => fingers.attach(key, view),
      onPointerDown({ nativeEvent: { button, pointerId } }) {
        if (button !== 0) return;
        clickIsDue = true;
        fingers.up(pointerId);
        fingers.down(pointerId, key);
      },
      onPointerUp: lift,
      onPointerCancel: lift,
      onPointerLeave: lift,
      onClick({ detail }: MouseEvent) {
        if (!clickIsDue || detail === 0) fingers.activate(key);
        clickIsDue = false;
      },
      onContextMenu: (event: MouseEvent) => event.preventDefault(),
    }),
  };
}
