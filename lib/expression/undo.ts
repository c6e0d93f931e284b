import type { EditEvent, Line } from './line';
import { isNumberPart } from './tokens';

const STEPS = 50;

/** The states that undo goes back to. A state that it has not seen, as one read from storage, has no past. */
export interface Trail<T> {
  /** Tells whether there was a change to undo. */
  note(before: T, after: T, event: EditEvent, isHeld: boolean): boolean;
  back(from: T): T | undefined;
}

/** Whether more than the cursor or the selection differs, so that there is something to undo. */
function isChanged<T extends Line>(before: T, after: T): boolean {
  for (const field in after) {
    if (field !== 'cursor' && field !== 'phase' && after[field] !== before[field]) return true;
  }
  return (before.phase === 'evaluated') !== (after.phase === 'evaluated');
}

/** The kinds of edit of which several in a row can be one step. */
function runOf(event: EditEvent): 'number' | 'backspace' | undefined {
  if (event.type === 'entered' && isNumberPart(event.token)) return 'number';
  return event.type === 'removed' || event.type === 'reopened' ? 'backspace' : undefined;
}

/** Whoever undoes the loss of a selected line meant to go on with it, so it comes back open. */
function toReturnTo<T extends Line>(before: T, after: T, event: EditEvent): T {
  const isLost = before.phase === 'selected' && ('clears' in event || after.input === '');
  return isLost ? { ...before, phase: 'editing' } : before;
}

export function createTrail<T extends Line>(): Trail<T> {
  let states: T[] = [];
  let latest: T | undefined;
  let openRun: ReturnType<typeof runOf>;

  return {
    note(before, after, event, isHeld) {
      if (before !== latest) [states, openRun] = [[], undefined];
      latest = after;
      if (!isChanged(before, after)) {
        if (event.type !== 'refused') openRun = undefined;
        return false;
      }
      const run = runOf(event);
      const continues =
        run === openRun && (run === 'number' ? !('over' in event) : run === 'backspace' && isHeld);
      if (!continues && event.type !== 'undone')
        states = [...states.slice(1 - STEPS), toReturnTo(before, after, event)];
      openRun = run;
      return true;
    },
    back: (from) => (from === latest ? states.pop() : undefined),
  };
}
