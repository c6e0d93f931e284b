import DecimalJs from 'decimal.js';
import { MAX_EXPONENT, PRECISION, SHOWN_DIGITS } from '@/constants/limits';
import { memoizeLast } from '@/lib/memoize';
import { evaluate, type Arithmetic, type Outcome } from './evaluate';
import { isNumber, pieceValue, tokenize, withoutPendingTail, type Tokens } from './tokens';

export const Decimal = DecimalJs.clone({ precision: PRECISION, rounding: DecimalJs.ROUND_HALF_UP });

/** Wide enough that a product or quotient of two numbers shows whether it fits the precision. */
const Wide = DecimalJs.clone({ precision: 2 * PRECISION + 2, rounding: DecimalJs.ROUND_DOWN });

/** A sum this far below its larger operand is what rounding left behind. */
const DUST_EXPONENT = -31;

interface Amount {
  value: DecimalJs;
  /** Whether rounding took digits from this value or from one that it came from. */
  rounded: boolean;
}

function fit(value: DecimalJs, rounded = false): Amount {
  const fits = value.precision() <= PRECISION;
  return { value: fits ? value : new Decimal(value).toSignificantDigits(), rounded: rounded || !fits };
}

function operate(operation: 'add' | 'mul' | 'div', left: Amount, right: Amount): Amount {
  return left.rounded || right.rounded
    ? { value: Decimal[operation](left.value, right.value), rounded: true }
    : fit(Wide[operation](left.value, right.value));
}

function add(left: Amount, right: Amount): Amount {
  const sum = operate('add', left, right);
  if (left.value.isZero() || right.value.isZero()) return sum;
  const exponent = Math.max(left.value.e, right.value.e);

  // An operand too small to reach even the wide digits was lost as well.
  if (Math.abs(left.value.e - right.value.e) > PRECISION) return { value: sum.value, rounded: true };

  const isDust =
    (left.rounded || right.rounded) &&
    sum.value.e <= exponent + DUST_EXPONENT &&
    sum.value.abs().lt(Decimal.max(left.value.abs(), right.value.abs()).times(`1e${DUST_EXPONENT}`));
  return isDust ? { value: new Decimal(0), rounded: false } : sum;
}

const negate = ({ value, rounded }: Amount): Amount => ({ value: value.negated(), rounded });

function read(operand: string): Amount {
  if (isNumber(operand)) return fit(new Decimal(operand));
  const text = pieceValue(operand);
  return fit(new Decimal(text), text.replace(/e.*|\D/g, '').replace(/^0+/, '').length >= PRECISION);
}

const DECIMALS: Arithmetic<Amount> = {
  read,
  negate,
  isZero: ({ value }) => value.isZero(),
  '+': add,
  '−': (left, right) => add(left, negate(right)),
  '×': (left, right) => operate('mul', left, right),
  '÷': (left, right) => operate('div', left, right),
};

/**
 * A value as a decimal string, or the fault of being out of range. A long rounded value is written
 * with all its digits, even if the last are zeros, so that it still counts as rounded when reused.
 */
export function toResult(value: DecimalJs, rounded = false): Outcome<string> {
  if (value.isZero()) return { value: '0' };
  if (value.e > MAX_EXPONENT) return { fault: 'tooLarge' };
  if (value.e < -MAX_EXPONENT) return { fault: 'tooSmall' };
  return {
    value: rounded && value.precision() > SHOWN_DIGITS ? value.toPrecision(PRECISION) : value.toString(),
  };
}

/** The value of a decimal expression. An empty one is 0. */
export function calculate(tokens: Tokens): Outcome<string> {
  if (tokens.length === 0) return { value: '0' };
  const { value: amount, fault } = evaluate(tokens, DECIMALS);
  return fault ? { fault } : toResult(amount.value, amount.rounded);
}

/** The value of a line's input. The preview, `=` and the readout share one evaluation. */
export const outcomeOf = memoizeLast((input: string): Outcome<string> => calculate(tokenize(input)));

/** The value of as much as is typed in full, so that a converter does not flicker. */
export const amountOf = memoizeLast((input: string): Outcome<string> =>
  calculate(withoutPendingTail(tokenize(input))),
);

/** `amount × times ÷ over`, rounded once. */
export const scale = (amount: string, times: string, over: string): Outcome<string> =>
  toResult(Decimal.div(Wide.mul(amount, times), over));
