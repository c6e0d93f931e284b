import type { Fault } from './evaluate';
import { toPiece, type Operator, type Token, type Tokens } from './tokens';

/** An expression being edited. */
export interface Line {
  input: string;
  /** The number of tokens before the cursor. */
  cursor: number;
  /** Whether the last action was a successful `=`. */
  evaluated: boolean;
}

export const EMPTY_LINE: Line = { input: '', cursor: 0, evaluated: false };

export const toLine = (tokens: Tokens, cursor: number = tokens.length): Line => ({
  input: tokens.join(''),
  cursor,
  evaluated: false,
});

/** A line that stands as if `=` had just given this value. */
export const resultLine = (value: string): Line => ({ ...toLine([toPiece(value)]), evaluated: true });

type Digit = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | 'A' | 'B' | 'C' | 'D' | 'E' | 'F';
export type PadKey = Digit | Operator | '.' | '(' | ')' | '%' | '±' | '=' | 'clear' | 'backspace';
export type Key = PadKey | 'left' | 'right';

/** Why an edit was not made. Without a `message`, the key simply cannot apply there. */
export interface Refusal {
  type: 'refused';
  message?: string;
}

/** What an edit did. Haptics, speech, toasts and history all follow from this. */
export type EditEvent =
  | { type: 'entered'; token: Token; isSign: boolean }
  | { type: 'removed'; token: Token; isSign: boolean }
  | { type: 'inserted'; tokens: Tokens }
  | { type: 'signed'; negative: boolean }
  | { type: 'moved'; key?: 'left' | 'right' }
  | { type: 'reopened' }
  | { type: 'cleared' }
  | { type: 'nothingToEvaluate' }
  | { type: 'result'; value: string; repeated: boolean }
  | { type: 'error'; fault: Fault }
  | Refusal;

export interface Edit {
  line: Line;
  event: EditEvent;
}
