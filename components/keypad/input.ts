import type { Ref } from 'react';
import type { NativeTouchEvent, View, ViewProps } from 'react-native';
import type { Words } from '@/constants/words/en';
import type { PadKey } from '@/lib/expression/line';
import type { LineEditor } from '@/state/lineEditor';
import { createFingers, HOLDS, type Fingers } from './fingers';
import { keyAt, type Layout } from './layouts';

type Bindings = ViewProps & { ref?: Ref<View> };

/** Connects a keypad and each of its keys to the platform's events. */
export interface KeypadInput {
  pad: Bindings;
  key(key: PadKey, words: Words): Bindings;
  /** Takes the user's input, while this keypad's tab is in front. Returns how to stop. */
  listen(): () => void;
}

/** Tells the fingers of each touch, with the key that it is on. */
type Report = (step: 'down' | 'move', touches: NativeTouchEvent[]) => void;

let inFront: { fingers: Fingers; report: Report } | undefined;

/**
 * For a view around the whole app. Android sends a second finger to whichever view the first one
 * landed on, key or not, so such a finger's key is found by where it is.
 */
export const appTouchHandlers: ViewProps = {
  onTouchStart({ nativeEvent: { touches, changedTouches } }) {
    // A finger whose end was never reported is missing here, or has passed its identifier to a lone new one.
    inFront?.fingers.dropAllBut(touches.length > 1 ? touches.map(({ identifier }) => identifier) : []);
    if (touches.length > 1) inFront?.report('down', changedTouches);
  },
  onTouchMove: ({ nativeEvent }) => inFront?.report('move', nativeEvent.changedTouches),
  onTouchEnd({ nativeEvent: { changedTouches } }) {
    inFront?.report('move', changedTouches);
    for (const { identifier } of changedTouches) inFront?.fingers.up(identifier);
  },
  onTouchCancel({ nativeEvent: { changedTouches } }) {
    for (const { identifier } of changedTouches) inFront?.fingers.drop(identifier);
  },
};

export function createKeypadInput(editor: LineEditor, layout: Layout): KeypadInput {
  const fingers = createFingers(editor, (view, opacity) => view.setNativeProps({ opacity }));
  let pad: View | null = null;

  const report: Report = (step, touches) => {
    if (step === 'move' && !touches.some(({ identifier }) => fingers.isDown(identifier))) return;
    pad?.measure((_x, _y, width, height, left, top) => {
      for (const touch of touches) {
        fingers[step](
          touch.identifier,
          touch,
          keyAt(layout, { left, top, width, height }, touch.pageX, touch.pageY),
        );
      }
    });
  };

  return {
    listen() {
      inFront = { fingers, report };
      const stop = fingers.watch();
      return () => {
        stop();
        if (inFront?.fingers === fingers) inFront = undefined;
      };
    },
    pad: { collapsable: false, ref: (view) => void (pad = view) },
    key: (key, words) => ({
      ref: (view) => fingers.attach(key, view),
      // Half the widest gap between keys, so that no touch falls between two.
      hitSlop: 4,
      onTouchStart(event) {
        const touch = event.nativeEvent;
        if (touch.touches.length > 1) return;
        event.stopPropagation();
        fingers.dropAllBut([]);
        fingers.down(touch.identifier, touch, key);
      },
      ...((key === 'left' || key === 'right') && {
        accessibilityActions: [{ name: 'longpress', label: words.display.stepByNumber }],
        onAccessibilityAction: () => editor.press(HOLDS[key]?.key ?? key),
      }),
      // VoiceOver activates through this, and TalkBack and keyboards through a click.
      onAccessibilityTap: () => editor.press(key),
      onClick({ nativeEvent }: { nativeEvent: object }) {
        if (!('pointerType' in nativeEvent)) editor.press(key);
      },
    }),
  };
}
