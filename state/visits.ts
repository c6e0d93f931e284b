import { watchAbsence } from '@/device/appState';

/** On the Calculator and Base, people leave for up to this long to fetch a long number in parts. */
export const ERRAND_MS = 60_000;

/**
 * Makes an effect to run while a tab is in front. It calls `onReturn` when the user comes back, from
 * another tab or another app, after at least `leastMs`.
 */
export function followVisits(leastMs: number, onReturn: () => void): () => () => void {
  /** By the wall clock, which runs while the phone sleeps. */
  let leftAt: number | undefined;

  const leave = (): void => void (leftAt ??= Date.now());
  function arrive(): void {
    if (leftAt !== undefined && Math.abs(Date.now() - leftAt) >= leastMs) onReturn();
    leftAt = undefined;
  }

  return () => {
    arrive();
    const stop = watchAbsence(leave, arrive);
    return () => {
      stop();
      leave();
    };
  };
}
