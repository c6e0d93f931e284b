import { useStore } from 'zustand';
import type { Readable } from '@/state/record';

interface Props<State> {
  store: Readable<State>;
  select(state: State): string;
}

/** A bare string that follows a store. Inside a `Text`, a change redraws no view and resolves no style. */
export function LiveText<State>({ store, select }: Props<State>): string {
  return useStore(store, select);
}
