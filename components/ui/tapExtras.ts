import type { PressableProps } from 'react-native';

export interface LongPressAction {
  /** What a screen reader calls it. */
  label: string;
  run(): void;
}

/** The ways to a control's actions besides touch. On a phone, that is the screen reader's menu. */
export function tapExtras(_role: PressableProps['role'], longPress?: LongPressAction): PressableProps {
  if (!longPress) return {};
  return {
    accessibilityActions: [{ name: 'longpress', label: longPress.label }],
    onAccessibilityAction: longPress.run,
  };
}
