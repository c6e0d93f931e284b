import { MAX_EXPONENT } from '@/constants/limits';
import { memoizeLast } from '@/lib/memoize';
import { add, divide, multiply, negate, readAmount, type Amount } from './amount';
import { evaluate, type Arithmetic, type Outcome, type Workings } from './evaluate';
import { numberSpans } from './operands';
import { pieceAmount } from './pieces';
import {
  isBetweenTerms,
  isPiece,
  tokenize,
  waitsForOperand,
  withoutPendingTail,
  type Tokens,
} from './tokens';

const DECIMALS: Arithmetic<Amount> = {
  read: (operand) => (isPiece(operand) ? pieceAmount(operand) : readAmount(operand)),
  negate,
  isZero: ({ value }) => value.isZero(),
  '+': add,
  '−': (left, right) => add(left, negate(right)),
  '×': multiply,
  '÷': divide,
};

const workings: Workings<Amount> = [];

/** An amount, or the fault of being out of range. */
export function inRange(amount: Amount): Outcome<Amount> {
  if (amount.value.e > MAX_EXPONENT) return { fault: 'tooLarge' };
  return amount.value.e < -MAX_EXPONENT ? { fault: 'tooSmall' } : { value: amount };
}

/** The value of a decimal expression. An empty one is 0. */
export function calculate(tokens: Tokens): Outcome<Amount> {
  const outcome = evaluate(tokens.length > 0 ? tokens : ['0'], DECIMALS, workings);
  return outcome.fault ? outcome : inRange(outcome.value);
}

/** The value of a line's input. The preview, `=` and the readout share one evaluation. */
export const outcomeOf = memoizeLast((input: string): Outcome<Amount> => calculate(tokenize(input)));

/** The value of as much as is typed in full, so that a converter does not flicker. */
export const subtotalOf = memoizeLast((input: string): Outcome<Amount> =>
  calculate(withoutPendingTail(tokenize(input))),
);

/** The total so far, if two or more numbers are followed by a `+` or `−` that waits for the next. */
export function runningTotal(input: string): Amount | undefined {
  const tokens = tokenize(input);
  if (!waitsForOperand(tokens)) return undefined;
  const isAdding = isBetweenTerms(tokens, withoutPendingTail(tokens).length);
  return isAdding && numberSpans(tokens).length > 1 ? subtotalOf(input).value : undefined;
}
