import DecimalJs from 'decimal.js';
import { MAX_EXPONENT, PRECISION } from '@/constants/limits';

export const Decimal = DecimalJs.clone({ precision: PRECISION, rounding: DecimalJs.ROUND_HALF_UP });

/** Wide enough that a product or quotient of two numbers shows whether it fits the precision. */
const Wide = DecimalJs.clone({ precision: 2 * PRECISION + 2, rounding: DecimalJs.ROUND_DOWN });

/** A decimal number that knows how far rounding may have moved it. */
export interface Amount {
  value: DecimalJs;
  /** That distance, as a power of ten. The distance itself could be too small for a float. */
  drift: number;
}

export const EXACT = -Infinity;

/** Half a unit, and a little more for the floats that drifts are worked out in. */
const HALF = Math.log10(0.51);

/** The power of ten that a value's size is. decimal.js keeps its digits in sevens. */
const magnitude = ({ d: [first = 0, second = 0], e }: DecimalJs): number =>
  7 * Math.floor(e / 7) + Math.log10(first + second / 1e7);

/** The sum of distances that are given as powers of ten. */
function total(...drifts: number[]): number {
  const largest = Math.max(...drifts);
  if (largest === EXACT) return EXACT;
  return largest + Math.log10(drifts.reduce((sum, drift) => sum + 10 ** (drift - largest), 0));
}

/** A 0 is exact, however it came about, or a large factor would let it swallow a later term. */
export const withDrift = (value: DecimalJs, drift: number): Amount => ({
  value,
  drift: value.isZero() ? EXACT : drift,
});

/** A value that has just been rounded to the precision, from operands that had drifted this far. */
const rounded = (value: DecimalJs, drift = EXACT): Amount =>
  withDrift(value, total(drift, value.e - PRECISION + 1 + HALF));

export const toAmount = (value: DecimalJs): Amount =>
  value.precision() <= PRECISION
    ? { value: new Decimal(value), drift: EXACT }
    : rounded(new Decimal(value).toSignificantDigits());

const operate = (operation: 'add' | 'mul' | 'div', left: Amount, right: Amount, drift: number): Amount =>
  drift === EXACT
    ? toAmount(Wide[operation](left.value, right.value))
    : rounded(Decimal[operation](left.value, right.value), drift);

export const negate = ({ value, drift }: Amount): Amount => ({ value: value.negated(), drift });

/** A sum that rounding alone could have made is 0. */
export function add(left: Amount, right: Amount): Amount {
  const drift = total(left.drift, right.drift);
  // An operand too small to reach even the wide digits would be lost unnoticed.
  const isLopsided =
    Math.abs(left.value.e - right.value.e) > PRECISION + 1 && !left.value.isZero() && !right.value.isZero();
  const sum = isLopsided ? rounded(left.value.plus(right.value), drift) : operate('add', left, right, drift);
  return magnitude(sum.value) <= sum.drift ? toAmount(new Decimal(0)) : sum;
}

const areExact = (left: Amount, right: Amount): boolean => left.drift === EXACT && right.drift === EXACT;

const productDrift = (left: Amount, right: Amount): number =>
  areExact(left, right)
    ? EXACT
    : total(
        magnitude(left.value) + right.drift,
        magnitude(right.value) + left.drift,
        left.drift + right.drift,
      );

export const multiply = (left: Amount, right: Amount): Amount =>
  operate('mul', left, right, productDrift(left, right));

export function divide(left: Amount, right: Amount): Amount {
  if (areExact(left, right)) return operate('div', left, right, EXACT);
  const divisor = magnitude(right.value);
  const doubt = right.drift - divisor;
  const leastDivisor = divisor + Math.log10(Math.max(1 - 10 ** doubt, Number.EPSILON));
  return operate('div', left, right, total(left.drift, magnitude(left.value) + doubt) - leastDivisor);
}

/** `amount × times ÷ over`, rounded once. */
export const inProportion = (amount: Amount, times: Amount, over: Amount): Amount =>
  divide({ value: Wide.mul(amount.value, times.value), drift: productDrift(amount, times) }, over);

/** The value to show: the round number that it has drifted from, such as a half cent, if there is one. */
export function settled({ value, drift }: Amount): DecimalJs {
  const digits = value.e - Math.ceil(drift);
  if (digits < 1 || digits >= value.precision()) return value;
  const round = value.toSignificantDigits(digits);
  return magnitude(round.minus(value)) <= drift ? round : value;
}

/** A finite decimal string. */
export const DECIMAL_PATTERN = String.raw`-?\d+(?:\.\d+)?(?:e[+-]\d{1,4})?`;
/** An amount as text: its value, then `~` and its drift if it has one. */
export const AMOUNT_PATTERN = String.raw`${DECIMAL_PATTERN}(?:~-?\d{1,7}(?:\.\d+)?)?`;

/** An amount's drift, short enough to store. An exact one has none. */
export const storedDrift = ({ drift }: Amount): number | undefined =>
  drift === EXACT ? undefined : Math.ceil(Math.min(drift, MAX_EXPONENT + 1) * 1e4 - 1e-6) / 1e4;

export const writeAmount = (amount: Amount): string =>
  amount.value.toString() + (amount.drift === EXACT ? '' : `~${storedDrift(amount)}`);

export function readAmount(text: string): Amount {
  const [digits = '', drift] = text.split('~');
  const amount = toAmount(new Decimal(digits));
  return drift === undefined ? amount : withDrift(amount.value, total(amount.drift, Number(drift)));
}

/**
 * Reads a decimal that is written with all 34 digits, zeros too, only if it is rounded. How far it
 * drifted is not known, so its last three digits, before any closing zeros, are not trusted.
 */
export function readUnmarked(text: string): Amount {
  const amount = readAmount(text);
  if (text.replace(/e.*|\D/g, '').replace(/^0+/, '').length < PRECISION) return amount;
  return { value: amount.value, drift: amount.value.e - Math.max(amount.value.precision(), 20) + 4 };
}
