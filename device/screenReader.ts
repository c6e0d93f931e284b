import { AccessibilityInfo, type View } from 'react-native';
import { logFailure } from './log';

/** A sheet that closes takes the focus with it for this long. */
const SHEET_CLOSING_MS = 500;
const FOCUSING_MS = 200;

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

let sheets = 0;
let held: string | undefined;

function tell(text: string | undefined): void {
  held = sheets > 0 ? text : undefined;
  if (text && !held) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: false });
}

/** Says any words through the screen reader, if one runs, in place of what it was saying. */
export function announce(words: () => string, _language: string): void {
  if (running) tell(words());
}

/** A sheet's closing would cut an announcement off, so the newest waits until the focus has settled. Returns how to end the hold. */
export function holdAnnouncements(): () => void {
  if (!running) return () => {};
  sheets++;
  return () =>
    void setTimeout(() => {
      sheets--;
      tell(held);
    }, SHEET_CLOSING_MS + FOCUSING_MS);
}

/** Moves the screen reader to a view. Returns how to call that off. */
export function moveFocus(view: View): () => void {
  const timer = setTimeout(
    () => running && AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    SHEET_CLOSING_MS,
  );
  return () => clearTimeout(timer);
}
