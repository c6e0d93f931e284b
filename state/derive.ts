import { memoizeLast } from '@/lib/memoize';
import type { Readable } from './record';

/** A store that follows another. Its state is worked out once for each of that one's, however many read it. */
export function derive<State, Derived>(
  store: Readable<State>,
  compute: (state: State) => Derived,
): Readable<Derived> {
  const computeOnce = memoizeLast(compute);
  return {
    getState: () => computeOnce(store.getState()),
    getInitialState: () => computeOnce(store.getInitialState()),
    subscribe(listener) {
      let previous = computeOnce(store.getState());
      return store.subscribe((state) => {
        const before = previous;
        previous = computeOnce(state);
        if (previous !== before) listener(previous, before);
      });
    },
  };
}
