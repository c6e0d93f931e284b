const STEPS = 50;

/** The states that undo goes back to. */
export interface Trail<T> {
  /** Notes the state before a change. Changes of one `kind` in a row are one step, unless it `begins` anew. */
  note(before: T, kind?: string, begins?: boolean): void;
  /** Ends the current step, so that the next change is one of its own. */
  endStep(): void;
  back(): T | undefined;
  clear(): void;
}

export function createTrail<T>(): Trail<T> {
  let states: T[] = [];
  let open: string | undefined;
  return {
    note(before, kind, begins) {
      if (begins || kind === undefined || kind !== open) states = [...states.slice(1 - STEPS), before];
      open = kind;
    },
    endStep() {
      open = undefined;
    },
    back() {
      open = undefined;
      return states.pop();
    },
    clear() {
      open = undefined;
      states = [];
    },
  };
}
