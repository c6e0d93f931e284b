import type { View, ViewProps } from 'react-native';
import type { Ref } from 'react';
import type { PadKey } from '@/lib/expression/line';
import type { Entry } from '@/state/entry';
import { createFingers } from './fingers';
import { keyAt, type Layout } from './layouts';

type Bindings = ViewProps & { ref?: Ref<View> };

/** The props that connect a screen, its keypad and each key to the platform's events. */
export interface KeypadInput {
  screen: ViewProps;
  pad: Bindings;
  key(key: PadKey): Bindings;
  liftAll(): void;
}

export function createKeypadInput(entry: Entry, layout: Layout): KeypadInput {
  const fingers = createFingers(entry, (view, opacity) => view.setNativeProps({ opacity }));
  let pad: View | null = null;

  const lift: ViewProps['onTouchEnd'] = ({ nativeEvent }) => {
    for (const { identifier } of nativeEvent.changedTouches) fingers.up(identifier);
  };

  return {
    liftAll: fingers.liftAll,
    pad: { collapsable: false, ref: (view) => void (pad = view) },
    screen: {
      // Android sends a second finger to whichever view the first one landed on, key or not.
      // So the screen finds such a finger's key by where it is.
      onTouchStart({ nativeEvent: { touches, changedTouches } }) {
        if (touches.length < 2) return;
        pad?.measure((_x, _y, width, height, left, top) => {
          for (const { identifier, pageX, pageY } of changedTouches) {
            const key = keyAt(layout, (pageX - left) / width, (pageY - top) / height);
            if (key) fingers.down(identifier, key);
          }
        });
      },
      onTouchEnd: lift,
      onTouchCancel: lift,
    },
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
