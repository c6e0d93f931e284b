import { digitsOf } from './bigDigits';
import { evaluate, type Outcome } from './expression/evaluate';
import { groupDigits } from './expression/figure';
import { toLine, type Line } from './expression/line';
import type { Radix } from './expression/notation';
import { numberSpan } from './expression/operands';
import {
  isDigit,
  isFinished,
  isNumber,
  toItems,
  tokenize,
  withoutPendingTail,
  type Tokens,
} from './expression/tokens';

export const RADIX_PREFIX: Record<Radix, string> = { 2: '0b', 8: '0o', 10: '', 16: '0x' };

export interface IntegerResult {
  integer: bigint;
  /** Whether a division dropped a remainder. */
  truncated: boolean;
}

const readInteger = (digits: string, radix: Radix): bigint => BigInt(RADIX_PREFIX[radix] + digits);

/** Upper case and ungrouped, with the display's minus sign. */
export const writeInteger = (integer: bigint, radix: Radix): string =>
  (integer < 0n ? `−${digitsOf(-integer, radix)}` : digitsOf(integer, radix)).toUpperCase();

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

export const convertDigits = (digits: string, from: Radix, to: Radix): string =>
  writeInteger(readInteger(digits, from), to);

/** The line's value in another base. An unfinished line keeps its shape, with each number converted. */
export function convertLine(line: Line, from: Radix, to: Radix): Line {
  const tokens = tokenize(line.input);
  const value = isFinished(tokens) && calculateInteger(tokens, from).value;
  if (value) return toLine([...writeInteger(value.integer, to)]);

  const convert = (part: Tokens): string =>
    toItems(part)
      .map((item) => (isNumber(item) ? convertDigits(item, from, to) : item))
      .join('');
  const cursor = isDigit(tokens[line.cursor - 1]) ? numberSpan(tokens, line.cursor)[1] : line.cursor;
  const before = convert(tokens.slice(0, cursor));
  return toLine([...(before + convert(tokens.slice(cursor)))], before.length);
}

const MOST_UNGROUPED = 12;

/** A written value as its row shows it: a long one in fours, or in threes for OCT and DEC. */
export function groupInteger(written: string, radix: Radix): string {
  const sign = written.startsWith('−') ? '−' : '';
  const digits = written.slice(sign.length);
  return digits.length > MOST_UNGROUPED
    ? sign + groupDigits(digits, radix === 2 || radix === 16 ? 4 : 3).join(' ')
    : written;
}
