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

interface Announcement {
  text: string;
  isUrgent: boolean;
}

let sheets = 0;
let held: Announcement | undefined;

function tell(announcement: Announcement | undefined): void {
  held = sheets > 0 ? announcement : undefined;
  if (!announcement?.text || held) return;
  const { text, isUrgent } = announcement;
  AccessibilityInfo.announceForAccessibilityWithOptions(text, {
    queue: false,
    ...(isUrgent && { priority: 'high' }),
  });
}

/** Says any words through the screen reader, if one runs, in place of what it was saying. On iOS, nothing cuts urgent ones off. */
export function announce(words: () => string, _language: string, isUrgent = false): void {
  if (running) tell({ text: words(), isUrgent });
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
