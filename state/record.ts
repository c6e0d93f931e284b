import type { GenericSchema } from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import { readRecord, writeRecord, type RecordName } from '@/device/storage';
import { showToast } from '@/device/toast';

export type Readable<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;

/** A store that is saved at each change. Read it in a component with zustand's `useStore`. */
export interface StoredRecord<T> extends StoreApi<T> {
  /** Reads it from storage, falling back to its defaults. Writes nothing. */
  load(): Promise<void>;
  /** Returns to the defaults, in storage too, whatever is there. */
  reset(): void;
}

/** How to save each record whose last write failed. One toast serves until they all save again. */
const unsaved = new Map<RecordName, () => void>();

/**
 * `merge` is for a record too valuable to overwrite unread. If loading it threw, it is read again
 * before the next write and merged with what the user has done since.
 */
export function createRecord<T>(
  name: RecordName,
  schema: GenericSchema<unknown, T>,
  defaults: T,
  merge?: (current: T, stored: T) => T,
): StoredRecord<T> {
  const store = createStore<T>(() => defaults);
  let unread = false;
  let changed = false;
  let saving = false;

  async function write(): Promise<void> {
    if (unread && merge) {
      const stored = await readRecord(name, schema);
      if (unread && stored !== undefined) store.setState(merge(store.getState(), stored), true);
      unread = false;
    }
    await writeRecord(name, store.getState());
  }

  /** One write at a time, always of the newest state, so that fast typing builds no queue. */
  async function flush(): Promise<void> {
    if (saving) return;
    saving = true;
    while (changed) {
      changed = false;
      try {
        await write();
        unsaved.delete(name);
        // Storage works again, so the others need not wait for their own next change.
        for (const retry of unsaved.values()) retry();
      } catch {
        if (unsaved.size === 0)
          showToast('Could not save on this device. Changes last until you close the app.');
        unsaved.set(name, save);
      }
    }
    saving = false;
  }

  /** The write is a task of its own, so that the display does not wait for it. */
  function save(): void {
    changed = true;
    setTimeout(flush);
  }

  return {
    ...store,
    setState(...update: Parameters<StoreApi<T>['setState']>) {
      const before = store.getState();
      store.setState(...update);
      if (store.getState() !== before) save();
    },
    async load() {
      unread = changed = false;
      unsaved.delete(name);
      const stored = await readRecord(name, schema).catch(() => {
        unread = true;
      });
      store.setState(stored ?? defaults, true);
    },
    reset() {
      unread = false;
      store.setState(defaults, true);
      save();
    },
  } as StoredRecord<T>;
}
