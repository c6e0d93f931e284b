import type { CurrencyCode } from '@/constants/currencies';
import type { Category, UnitId } from '@/constants/units';
import type { Amount } from './amount';
import type { Fault } from './evaluate';
import type { Radix } from './notation';
import type { Span } from './operands';
import type { Refusal } from './refusals';
import type { Operator, Token, Tokens } from './tokens';

/**
 * A line is `evaluated` after a successful `=`, and `selected` when the user comes back to it. In
 * either phase it is old work, which a new number replaces.
 */
export const PHASES = ['editing', 'evaluated', 'selected'] as const;

/** A tab's expression. */
export interface Line {
  input: string;
  /** The number of tokens before the cursor. Unless the line is being edited, that is all of them. */
  cursor: number;
  phase: (typeof PHASES)[number];
}

export const toLine = (tokens: Tokens, cursor: number = tokens.length): Line => ({
  input: tokens.join(''),
  cursor,
  phase: 'editing',
});

export const EMPTY_LINE = toLine([]);

/** The line open for editing, with the cursor at a position. */
export const openedAt = (line: Line, cursor: number): Line =>
  line.phase === 'editing' && cursor === line.cursor ? line : { input: line.input, cursor, phase: 'editing' };

type Digit = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | 'A' | 'B' | 'C' | 'D' | 'E' | 'F';
export type PadKey =
  Digit | Operator | '.' | '(' | ')' | '%' | '±' | '=' | 'clear' | 'backspace' | 'left' | 'right';
export type Key = PadKey | 'previousNumber' | 'nextNumber';

/** What came with something that went in. */
export interface SideEffects {
  /** An automatic `×`, on either side. */
  timesBefore?: boolean;
  timesAfter?: boolean;
  /** Whether it took the place of a line that the user may have meant to keep. */
  clears?: boolean;
}

/** What a converter's line counts. */
export interface Counted {
  currency?: CurrencyCode;
  unit?: UnitId;
  radix?: Radix;
}

/** What the user has chosen on a converter. */
export interface Choice extends Counted {
  category?: Category;
}

/** What an edit did. Haptics, speech, toasts, undo and history all follow from this. */
export type EditEvent =
  /** `over` is the number that it was typed over. */
  | ({ type: 'entered'; token: Token; isSign?: boolean; opensAtStart?: boolean; over?: Tokens } & SideEffects)
  | { type: 'removed'; tokens: Tokens; timesAfter?: boolean }
  /** A pasted list has a `count` of amounts. */
  | ({ type: 'inserted'; tokens: Tokens; count?: number } & Counted & SideEffects)
  | { type: 'signed'; negative: boolean }
  /** The cursor passed the token at `index`. */
  | { type: 'passed'; index: number }
  /** The cursor was placed by a tap, or stepped to a number. */
  | { type: 'placed' | 'stepped' }
  | { type: 'stuck'; at: 'start' | 'end' }
  | { type: 'reopened' }
  | { type: 'cleared' }
  | ({ type: 'undone' } & Counted)
  | ({ type: 'converted' } & Choice)
  | { type: 'nothingToEvaluate' }
  | { type: 'result'; value: Amount; repeated: boolean }
  | { type: 'error'; fault: Fault; at?: Span }
  | Refusal;

export interface Edit {
  line: Line;
  event: EditEvent;
  /** The line that it was made on, if the cursor had to go there first. Undo comes back to that. */
  from?: Line;
}
