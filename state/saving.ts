import { logFailure } from '@/device/log';
import { showMessage } from './messages';
import { currentWords } from './words';

export interface Saver {
  /** Writes in a task of its own, so that the display does not wait for it. */
  schedule(): void;
  /** Starts a scheduled write at once. */
  flush(): Promise<void>;
  cancel(): void;
}

/** Those whose last write failed. One toast serves until they all save again. */
const failing = new Set<Saver>();

/** Runs `write` one call at a time, and once more after any change, so that fast typing builds no queue. */
export function createSaver(name: string, write: () => Promise<void>): Saver {
  let due = false;
  let writing = false;

  const saver: Saver = {
    schedule() {
      due = true;
      setTimeout(saver.flush);
    },
    async flush() {
      if (writing) return;
      writing = true;
      due ||= failing.has(saver);
      while (due) {
        due = false;
        try {
          await write();
          failing.delete(saver);
          // Storage works again, so the others need not wait for their own next change.
          for (const other of failing) other.schedule();
        } catch (error) {
          logFailure(`save ${name}`, error);
          if (failing.size === 0) showMessage(currentWords().frame.notSaved);
          failing.add(saver);
        }
      }
      writing = false;
    },
    cancel() {
      due = false;
      failing.delete(saver);
    },
  };
  return saver;
}
