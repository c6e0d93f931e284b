import type { EditEvent, Line } from './line';
import { isNumberPart } from './tokens';

const STEPS = 50;

/** The states that undo goes back to. A state that it has not seen, as one read from storage, has no past. */
export interface Trail<T> {
  note(before: T, after: T, event: EditEvent, isHeld: boolean): void;
  back(from: T): T | undefined;
}

/** Whether more than the cursor differs, so that there is something to undo. */
function isChanged<T extends Line>(before: T, after: T): boolean {
  for (const field in after) {
    if (field !== 'cursor' && field !== 'carried' && after[field] !== before[field]) return true;
  }
  return false;
}

/** The kinds of edit of which several in a row can be one step. */
function runOf(event: EditEvent): 'number' | 'backspace' | undefined {
  if (event.type === 'entered' && isNumberPart(event.token)) return 'number';
  return event.type === 'removed' || event.type === 'reopened' ? 'backspace' : undefined;
}

export function createTrail<T extends Line>(): Trail<T> {
  let states: T[] = [];
  let latest: T | undefined;
  let openRun: ReturnType<typeof runOf>;

  return {
    note(before, after, event, isHeld) {
      if (before !== latest) [states, openRun] = [[], undefined];
      latest = after;
      if (isChanged(before, after)) {
        const run = runOf(event);
        const continues = run === openRun && (run === 'number' || (run === 'backspace' && isHeld));
        if (!continues && event.type !== 'undone') states = [...states.slice(1 - STEPS), before];
        openRun = run;
      } else if (event.type === 'passed' || event.type === 'placed') openRun = undefined;
    },
    back: (from) => (from === latest ? states.pop() : undefined),
  };
}
