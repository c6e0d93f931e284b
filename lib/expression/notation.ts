import { MAX_BASE_LENGTH, MAX_LENGTH, PRECISION } from '@/constants/limits';
import { DIGITS, isDigit, isPiece, type Token } from './tokens';

export const RADIXES = [2, 8, 10, 16] as const;
export type Radix = (typeof RADIXES)[number];

export const RADIX_NAME: Record<Radix, string> = { 2: 'BIN', 8: 'OCT', 10: 'DEC', 16: 'HEX' };

/** What an expression may hold. */
export interface Notation {
  radix: Radix;
  /** Whole numbers of any size: no point, percent, pieces, grouping or `=`. */
  integer: boolean;
  maxLength: number;
  maxDigits: number;
}

export const DECIMAL: Notation = { radix: 10, integer: false, maxLength: MAX_LENGTH, maxDigits: PRECISION };

const integers = (radix: Radix): Notation => ({
  radix,
  integer: true,
  maxLength: MAX_BASE_LENGTH,
  maxDigits: Infinity,
});

export const INTEGER: Record<Radix, Notation> = {
  2: integers(2),
  8: integers(8),
  10: integers(10),
  16: integers(16),
};

export function allows(notation: Notation, token: Token): boolean {
  if (isDigit(token)) return DIGITS.indexOf(token) < notation.radix;
  if (token === '.' || token === '%' || isPiece(token)) return !notation.integer;
  return '+−×÷()'.includes(token);
}
