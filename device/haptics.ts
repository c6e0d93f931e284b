import * as Haptics from 'expo-haptics';

const EFFECTS = {
  touch: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  refusal: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type Haptic = keyof typeof EFFECTS;

/** A device that cannot vibrate stays still. */
export function playHaptic(haptic: Haptic): void {
  EFFECTS[haptic]().catch(() => {});
}
