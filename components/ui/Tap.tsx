import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY } from '@/constants/tokens';
import { giveHaptic } from '@/state/settings';
import { tapExtras, type LongPressAction } from './tapExtras';
import { noteTap, shieldLastTap } from './TapShield';

export interface TapProps extends Omit<PressableProps, 'onPress' | 'onLongPress' | 'style'> {
  onPress(event: GestureResponderEvent): void;
  /** What a long press does. */
  longPress?: LongPressAction;
  /** For a control that edits the expression, as the edit gives its own haptic. */
  edits?: boolean;
  /** For a control that a double tap should work only once. */
  single?: boolean;
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

const PRESSED = { opacity: PRESSED_OPACITY };

/** Every control but a key: it has a role, shows that it is pressed, and gives a haptic. */
export function Tap({
  onPress,
  longPress,
  edits,
  single,
  role = 'button',
  style,
  ...rest
}: TapProps): ReactNode {
  const felt = longPress && {
    label: longPress.label,
    run() {
      giveHaptic('touch');
      longPress.run();
    },
  };
  return (
    <Pressable
      {...rest}
      {...tapExtras(role, felt)}
      role={role}
      style={({ pressed }) => [style, pressed && PRESSED]}
      onLongPress={felt?.run}
      onPress={(event) => {
        noteTap(event);
        onPress(event);
        if (single) shieldLastTap();
        if (!edits) giveHaptic('touch');
      }}
    />
  );
}
