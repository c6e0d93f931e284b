import type { PressableProps } from 'react-native';

export interface SecondAction {
  /** What a screen reader calls it. */
  label: string;
  run(): void;
}

/** The ways to a control's actions besides touch. On a phone, that is the screen reader's menu. */
export function tapExtras(_role: PressableProps['role'], second?: SecondAction): PressableProps {
  if (!second) return {};
  return {
    accessibilityActions: [{ name: 'longpress', label: second.label }],
    onAccessibilityAction: second.run,
  };
}
