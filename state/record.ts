import { createStore, type StoreApi } from 'zustand';
import { logFailure } from '@/device/log';
import { readStored, setAside, writeStored, type RecordName } from '@/device/storage';
import { decodeRecord, encodeRecord, type Decoded, type RecordFormat } from '@/lib/recordFormat';
import { finishesWithin } from '@/lib/wait';
import { createSaver } from './saving';

/** Nothing waits longer for a read, so that the splash is gone within 3 s. A later answer still counts. */
const READ_WAIT_MS = 2500;

export type Readable<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

/** A store that is saved at each change. Read it in a component with zustand's `useStore`. */
export interface StoredRecord<T> extends Readable<T> {
  set(next: T): void;
  update(fields: Partial<T>): void;
  /** Reads it from storage. Writes nothing, and never rejects. */
  load(): Promise<void>;
  /** Starts a pending write at once. */
  flush(): void;
}

interface Options<T> extends RecordFormat<T> {
  /**
   * Joins a record that was read late to what the user has done meanwhile. Without it, the fields
   * that they changed replace the stored ones.
   */
  merge?(stored: T, current: T, changed: Partial<T>): T;
}

export function createRecord<T>(name: RecordName, options: Options<T>): StoredRecord<T> {
  const { defaults, merge = (stored, _current, changed) => ({ ...stored, ...changed }) } = options;
  const { setState, ...store } = createStore<T>(() => defaults);
  /** Present until storage has answered, with the fields that the user has changed since. */
  let unread: { changed?: Partial<T> } | undefined;
  /** Stored text that could not be read whole. */
  let unreadable: string | null = null;

  async function read(): Promise<void> {
    const awaited = unread;
    const text = await readStored(name);
    if (!unread || unread !== awaited) return;
    const { data, damage }: Decoded<T> = text === null ? { data: defaults } : decodeRecord(text, options);
    if (damage) logFailure(`understand the stored ${name}`, damage);
    unreadable = damage ? text : null;
    const { changed } = unread;
    unread = undefined;
    setState(changed ? merge(data, store.getState(), changed) : data, true);
    if (changed) saver.schedule();
  }

  async function readInTime(): Promise<void> {
    if (!(await finishesWithin(READ_WAIT_MS, read()))) throw new Error('Storage does not answer');
  }

  const saver = createSaver(name, async () => {
    while (unread) await readInTime();
    if (unreadable !== null) await setAside(name, unreadable);
    unreadable = null;
    await writeStored(name, encodeRecord(store.getState(), options));
  });

  function set(next: T): void {
    const before = store.getState();
    if (next === before) return;
    if (unread) {
      const changed: Partial<T> = { ...unread.changed };
      for (const field in next) if (next[field] !== before?.[field]) changed[field] = next[field];
      if (Object.keys(changed).length > 0) unread.changed = changed;
    }
    setState(next, true);
    saver.schedule();
  }

  return {
    ...store,
    set,
    update: (fields) => set({ ...store.getState(), ...fields }),
    flush: saver.flush,
    load() {
      saver.cancel();
      unread = {};
      return readInTime().catch((error) => logFailure(`read ${name}`, error));
    },
  };
}
