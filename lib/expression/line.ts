import type { CurrencyCode } from '@/constants/currencies';
import type { UnitId } from '@/constants/units';
import type { Amount } from './amount';
import type { Fault } from './evaluate';
import type { Radix } from './notation';
import type { Refusal } from './refusals';
import type { Operator, Token, Tokens } from './tokens';

/** An expression being edited. */
export interface Line {
  input: string;
  /** The number of tokens before the cursor. */
  cursor: number;
  /** Whether the last action was a successful `=`. */
  evaluated: boolean;
  /** Whether it came over from another currency or category, so that a new number replaces it. */
  carried: boolean;
}

export const toLine = (tokens: Tokens, cursor: number = tokens.length): Line => ({
  input: tokens.join(''),
  cursor,
  evaluated: false,
  carried: false,
});

export const EMPTY_LINE = toLine([]);

export const carriedLine = (tokens: Tokens): Line => ({ ...toLine(tokens), carried: true });

/** The line of a record that was read late: the stored one, unless the user has typed another. */
export function keptLine(stored: Line, current: Line): Line {
  const { input, cursor, evaluated, carried } = current.input ? current : stored;
  return { input, cursor, evaluated, carried };
}

type Digit = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | 'A' | 'B' | 'C' | 'D' | 'E' | 'F';
export type PadKey =
  Digit | Operator | '.' | '(' | ')' | '%' | '±' | '=' | 'clear' | 'backspace' | 'left' | 'right';
export type Key = PadKey | 'previousNumber' | 'nextNumber';

/** Whether what went in brought an automatic `×` on each side. */
export interface Seams {
  timesBefore: boolean;
  timesAfter: boolean;
}

/** What a converter's line counts. In an event, only what has changed. */
export interface Counted {
  currency?: CurrencyCode;
  unit?: UnitId;
  radix?: Radix;
}

/** What an edit did. Haptics, speech, toasts, undo and history all follow from this. */
export type EditEvent =
  | ({ type: 'entered'; token: Token; isSign?: boolean; opensAtStart?: boolean } & Partial<Seams>)
  | { type: 'removed'; token: Token; isSign: boolean; timesAfter: boolean }
  | ({ type: 'inserted'; tokens: Tokens } & Counted & Partial<Seams>)
  | { type: 'signed'; negative: boolean }
  /** The cursor passed the token at `index`. */
  | { type: 'passed'; index: number }
  | { type: 'placed' }
  | { type: 'stuck'; at: 'start' | 'end' }
  | { type: 'reopened' }
  | { type: 'cleared' }
  | ({ type: 'undone' } & Counted)
  /** The base, a currency or a unit changed. */
  | { type: 'converted' }
  | { type: 'nothingToEvaluate' }
  | { type: 'result'; value: Amount; repeated: boolean }
  | { type: 'error'; fault: Fault }
  | Refusal;

export interface Edit {
  line: Line;
  event: EditEvent;
}
