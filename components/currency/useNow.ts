import { useSyncExternalStore } from 'react';

const MINUTE = 60_000;

function everyMinute(tick: () => void): () => void {
  const timer = setInterval(tick, MINUTE);
  return () => clearInterval(timer);
}

const endOfMinute = (): number => (Math.floor(Date.now() / MINUTE) + 1) * MINUTE - 1;

/** The last instant of the current minute, so that rates fetched just now never lie in the future. */
export const useNow = (): number => useSyncExternalStore(everyMinute, endOfMinute);
