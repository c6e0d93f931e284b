import type { Ref } from 'react';
import type { NativeTouchEvent, View, ViewProps } from 'react-native';
import type { PadKey } from '@/lib/expression/line';
import type { LineEditor } from '@/state/lineEditor';
import { createFingers, type Fingers } from './fingers';
import { keyAt, type Layout } from './layouts';

type Bindings = ViewProps & { ref?: Ref<View> };

/** Connects a keypad and each of its keys to the platform's events. */
export interface KeypadInput {
  pad: Bindings;
  key(key: PadKey): Bindings;
  /** Takes the user's input, while this keypad's tab is in front. Returns how to stop. */
  listen(): () => void;
}

let inFront: { fingers: Fingers; land(touches: NativeTouchEvent[]): void } | undefined;

const lift: ViewProps['onTouchEnd'] = ({ nativeEvent }) => {
  for (const { identifier } of nativeEvent.changedTouches) inFront?.fingers.up(identifier);
};

/**
 * For a view around the whole app. Android sends a second finger to whichever view the first one
 * landed on, key or not, so such a finger's key is found by where it is.
 */
export const appTouchHandlers: ViewProps = {
  onTouchStart({ nativeEvent: { touches, changedTouches } }) {
    if (touches.length > 1) inFront?.land(changedTouches);
  },
  onTouchEnd: lift,
  onTouchCancel: lift,
};

export function createKeypadInput(editor: LineEditor, layout: Layout): KeypadInput {
  const fingers = createFingers(editor, (view, opacity) => view.setNativeProps({ opacity }));
  let pad: View | null = null;

  function land(touches: NativeTouchEvent[]): void {
    pad?.measure((_x, _y, width, height, left, top) => {
      for (const { identifier, pageX, pageY } of touches) {
        const key = keyAt(layout, (pageX - left) / width, (pageY - top) / height);
        if (key) fingers.down(identifier, key);
      }
    });
  }

  return {
    listen() {
      inFront = { fingers, land };
      return () => {
        fingers.liftAll();
        if (inFront?.fingers === fingers) inFront = undefined;
      };
    },
    pad: { collapsable: false, ref: (view) => void (pad = view) },
    key: (key) => ({
      ref: (view) => fingers.attach(key, view),
      // Half the widest gap between keys, so that no touch falls between two.
      hitSlop: 4,
      onTouchStart({ nativeEvent: { touches, identifier } }) {
        if (touches.length > 1) return;
        fingers.liftAll();
        fingers.down(identifier, key);
      },
      // VoiceOver activates through this, and TalkBack and keyboards through a click.
      onAccessibilityTap: () => fingers.activate(key),
      onClick({ nativeEvent }: { nativeEvent: object }) {
        if (!('pointerType' in nativeEvent)) fingers.activate(key);
      },
    }),
  };
}
