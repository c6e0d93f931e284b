import { AccessibilityInfo } from 'react-native';
import { logFailure } from './log';

let running = false;

/** Starts following whether VoiceOver or TalkBack runs. Returns how to stop. */
export function watchScreenReader(): () => void {
  const report = (isRunning: boolean): void => {
    running = isRunning;
  };
  AccessibilityInfo.isScreenReaderEnabled().then(report, (error) =>
    logFailure('check for a screen reader', error),
  );
  const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', report);
  return () => subscription.remove();
}

export const isScreenReaderRunning = (): boolean => running;

/** Says a text through the screen reader, if one runs, after the name of the key just pressed. */
export function announce(text: string, _language: string): void {
  if (running) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
