import type { MouseEvent } from 'react';
import type { PointerEvent, View, ViewProps, ViewStyle } from 'react-native';
import type { LineEditor } from '@/state/lineEditor';
import { createFingers } from './fingers';
import { listenToKeyboard } from './hardwareKeyboard.web';
import type { KeypadInput } from './input';
import { keyAt, type Layout } from './layouts';

/** No scroll, zoom or selection may take a touch away from a key. */
const PAD_STYLE = { touchAction: 'none', userSelect: 'none' } as ViewStyle;

/** A browser sends each pointer to the key under it. */
export const appTouchHandlers: ViewProps = {};

export function createKeypadInput(editor: LineEditor, layout: Layout): KeypadInput {
  const fingers = createFingers(editor, (view, opacity) => {
    (view as unknown as HTMLElement).style.opacity = String(opacity);
  });
  let pad: View | null = null;
  // A pointer's press ends in a click, which must not count again.
  let clickIsDue = false;

  function move({ nativeEvent: pointer }: PointerEvent): void {
    if (!pad || !fingers.isDown(pointer.pointerId)) return;
    const over = keyAt(layout, pad.getBoundingClientRect(), pointer.clientX, pointer.clientY);
    fingers.move(pointer.pointerId, pointer, over);
  }
  const drop = ({ nativeEvent }: PointerEvent): void => fingers.drop(nativeEvent.pointerId);

  return {
    listen() {
      const stops = [listenToKeyboard(editor), fingers.watch()];
      return () => stops.forEach((stop) => stop());
    },
    pad: { style: PAD_STYLE, ref: (view) => void (pad = view) },
    key: (key) => ({
      ref: (view) => fingers.attach(key, view),
      onPointerDown({ nativeEvent: pointer }) {
        if (pointer.button !== 0) return;
        clickIsDue = true;
        fingers.drop(pointer.pointerId);
        fingers.down(pointer.pointerId, pointer, key);
      },
      onPointerMove: move,
      onPointerUp: ({ nativeEvent }) => fingers.up(nativeEvent.pointerId),
      onPointerCancel: drop,
      onPointerLeave: drop,
      onClick({ detail }: MouseEvent) {
        if (!clickIsDue || detail === 0) editor.press(key);
        clickIsDue = false;
      },
      onContextMenu: (event: MouseEvent) => event.preventDefault(),
    }),
  };
}
