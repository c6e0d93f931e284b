import type { Reason } from '@/lib/expression/refusals';
import type { Tokens } from '@/lib/expression/tokens';
import { hasMoney, isDash, isNumeral, shapeOf, type Lexemes } from './lexemes';
import { valueOf } from './numbers';

const rises = ([low, high]: readonly Tokens[]): boolean => !!low && !!high && valueOf(low).lt(valueOf(high));

/** Whether a price has a percentage beside it that nothing adds or multiplies: `$84.99 -15%`, `20% off $40`. */
export function hasDiscountBadge(lexemes: Lexemes): boolean {
  const shape = shapeOf(lexemes).replace(/[?()]/g, '');
  if (hasMoney(lexemes)) return /^n−?n%$|^−?n%n$/.test(shape);
  const [, minus, percentage] = lexemes;
  return shape === 'n−n%' && minus?.gap !== undefined && !percentage?.gap;
}

/** Whether a difference is really a range: it rises, and has a dash, a mark or a scale, or is `10-20%`. */
function isRange(lexemes: Lexemes, shape: string, numbers: readonly Tokens[]): boolean {
  const isTight = lexemes.slice(1).every(({ gap }) => !gap);
  const isShaped = /^n−n$|^n%−n%$/.test(shape) || (shape === 'n−n%' && isTight);
  if (!isShaped || !lexemes.some(isDash)) return false;
  return lexemes.some(({ text }) => /[^\s\d.,-]/.test(text)) && rises(numbers);
}

/** What else a sum could mean, where accounts or shops write its symbols for something else. */
export function otherMeaning(lexemes: Lexemes, numbers: readonly Tokens[]): Reason | undefined {
  const shape = shapeOf(lexemes);
  if (isRange(lexemes, shape, numbers)) return 'range';
  if (shape.includes('(n)')) return 'asideOrNegative';
  // 3/$5 and 3/100元, but not 1200/3元.
  const isCount =
    isNumeral(lexemes[0]) && lexemes[1]?.text === '/' && (isNumeral(lexemes.at(-1)) || rises(numbers));
  return shape === 'n÷n' && isCount && hasMoney(lexemes) ? 'priceForSeveral' : undefined;
}
