import { evaluate, type Outcome } from './expression/evaluate';
import { toLine, type Line } from './expression/line';
import type { Radix } from './expression/notation';
import { isNumber, toItems, tokenize, withoutPendingTail, type Tokens } from './expression/tokens';

export const RADIX_PREFIX: Record<Radix, string> = { 2: '0b', 8: '0o', 10: '', 16: '0x' };

export interface IntegerResult {
  integer: bigint;
  /** Whether a division dropped a remainder. */
  truncated: boolean;
}

const readInteger = (digits: string, radix: Radix): bigint => BigInt(RADIX_PREFIX[radix] + digits);

/** Upper case and ungrouped, with the display's minus sign. */
export const writeInteger = (integer: bigint, radix: Radix): string =>
  integer.toString(radix).toUpperCase().replace('-', '−');

/** The value of as much as is typed in full. An empty expression is 0. */
export function calculateInteger(tokens: Tokens, radix: Radix): Outcome<IntegerResult> {
  const typed = withoutPendingTail(tokens);
  let truncated = false;
  const { value, fault } = evaluate<bigint>(typed.length > 0 ? typed : ['0'], {
    read: (digits) => readInteger(digits, radix),
    negate: (integer) => -integer,
    isZero: (integer) => integer === 0n,
    '+': (left, right) => left + right,
    '−': (left, right) => left - right,
    '×': (left, right) => left * right,
    '÷': (left, right) => {
      truncated ||= left % right !== 0n;
      return left / right;
    },
  });
  return fault ? { fault } : { value: { integer: value, truncated } };
}

/** The line's value in another base. A line with no value keeps its shape, with each number converted. */
export function convertLine(line: Line, from: Radix, to: Radix): Line {
  const tokens = tokenize(line.input);
  const { value } = calculateInteger(tokens, from);
  if (value && tokens.some(isNumber)) return toLine([...writeInteger(value.integer, to)]);
  const items = toItems(tokens).map((item) =>
    isNumber(item) ? writeInteger(readInteger(item, from), to) : item,
  );
  return toLine([...items.join('')]);
}
