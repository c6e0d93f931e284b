import { hideToast, showToast, type ToastOptions } from '@/device/toast';

const LEAST_MS = 2000;
const MS_A_CHARACTER = 70;
/** Time to notice a slip, and to reach the button. */
const UNDO_MS = 8000;
/** A passing message shows this long, even if the very next key works. */
const GLANCE_MS = 1000;

interface Options extends ToastOptions {
  /** Whether the user's next change outdates it, as it does a refusal or an error. */
  isPassing?: boolean;
}

/** The last message, if it must not outlive its cause, and the time until which it stays regardless. */
let passing: { keptUntil: number; timer?: ReturnType<typeof setTimeout> } | undefined;

export function showMessage(text: string, { isPassing, ...options }: Options = {}): void {
  clearTimeout(passing?.timer);
  passing = isPassing ? { keptUntil: performance.now() + GLANCE_MS } : options.onUndo && { keptUntil: 0 };
  showToast(text, options.onUndo ? UNDO_MS : LEAST_MS + text.length * MS_A_CHARACTER, options);
}

/** Takes a passing message, or an offer to undo, away at once. */
export function dropMessage(): void {
  if (!passing) return;
  clearTimeout(passing.timer);
  passing = undefined;
  hideToast();
}

/** The user has changed something, which outdates a passing message or an offer to undo. */
export function outdateMessage(): void {
  if (!passing) return;
  const left = passing.keptUntil - performance.now();
  if (left > 0) passing.timer ??= setTimeout(dropMessage, left);
  else dropMessage();
}
