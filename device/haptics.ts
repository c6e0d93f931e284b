import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { logFailure } from './log';

/** Android's vibrator is a buzz. Of its crisp effects, these are among the five that every version has. */
const ANDROID_EFFECTS = {
  touch: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Keyboard_Tap),
  refusal: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press),
};

const EFFECTS = {
  touch: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  refusal: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  ...(Platform.OS === 'android' && ANDROID_EFFECTS),
};

export type Haptic = keyof typeof EFFECTS;

export function playHaptic(haptic: Haptic): void {
  EFFECTS[haptic]().catch((error) => logFailure('vibrate', error));
}
