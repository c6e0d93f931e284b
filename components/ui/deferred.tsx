import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

/** The loaders that `preloadDeferred` has yet to run. */
const waiting: (() => unknown)[] = [];

/**
 * A component whose code stays out of start-up. Unlike `React.lazy`, it draws at once when
 * preloaded, and tries a failed download again when it is next mounted. `prefetch` takes the
 * place of preloading, for code too heavy to run before it is wanted.
 */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  prefetch?: () => void,
): ComponentType<Props> {
  const loaded = createStore<{ Part?: ComponentType<Props> }>(() => ({}));
  const fetchPart = async (): Promise<void> => loaded.setState({ Part: await load() });
  waiting.push(prefetch ?? fetchPart);

  return function Deferred(props: Props): ReactNode {
    const Part = useStore(loaded, (state) => state.Part);
    const [error, setError] = useState<unknown>();
    useEffect(() => {
      if (!Part) fetchPart().catch(setError);
    }, [Part]);
    if (error) throw error;
    return Part ? <Part {...props} /> : null;
  };
}

/** Loads all deferred code, and what that code defers in turn. A failure is left for its mount to meet. */
export async function preloadDeferred(): Promise<void> {
  while (waiting.length > 0) await Promise.allSettled(waiting.splice(0).map((fetchPart) => fetchPart()));
}
