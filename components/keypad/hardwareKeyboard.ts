import type { Entry } from '@/state/entry';

/** Types into an entry from a hardware keyboard, on the web alone. Returns how to stop. */
export function listenToKeyboard(_entry: Entry): () => void {
  return () => {};
}
