import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

type Deferred<Props> = ComponentType<Props> & { preload(): Promise<void> };

/**
 * A component whose code stays out of start-up. Unlike `React.lazy`, it draws at once when
 * preloaded, and tries a failed download again when it is next mounted.
 */
export function deferred<Props extends object>(load: () => Promise<ComponentType<Props>>): Deferred<Props> {
  const loaded = createStore<{ Part?: ComponentType<Props> }>(() => ({}));
  const preload = async (): Promise<void> => loaded.setState({ Part: await load() });

  function Loader(props: Props): ReactNode {
    const Part = useStore(loaded, (state) => state.Part);
    const [error, setError] = useState<unknown>();
    useEffect(() => {
      if (!Part) preload().catch(setError);
    }, [Part]);
    if (error) throw error;
    return Part ? <Part {...props} /> : null;
  }
  return Object.assign(Loader, { preload });
}
