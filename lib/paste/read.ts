import type { CurrencyCode } from '@/constants/currencies';
import type { Notation } from '@/lib/expression/notation';
import { isRefusal, refusal, tooLong, type Refusal } from '@/lib/expression/refusals';
import type { Tokens } from '@/lib/expression/tokens';
import { cannotPaste } from './cannotPaste';
import { decimalReader } from './decimalNumbers';
import { readWholeNumber } from './integerNumbers';
import { lex, type Lexed, type NumberReader } from './lexemes';
import { hasDateOrPhone, hasPaddedNumber, isRange, otherMeaning } from './lookalikes';
import { agreed, type Mark } from './marks';
import { readSum } from './sums';
import { tidy } from './tidy';
import { trim } from './trimmings';

export interface Pasted {
  tokens: Tokens;
  mark?: Mark;
}

/** No token is written with more characters than this, so a longer text is refused unread. */
const MOST_CHARACTERS_A_TOKEN = 50;
/** A line or cell that ends in an operand, then one that starts with an operand or a sign. */
const SEVERAL_CELLS = /[^-−–+*/x×÷(\n]\n(?![*/x×÷)]|[-−–+] )/i;

const ONE_AMOUNT = /^[+−]?n%?$/;

/** Accounts put brackets around a negative amount, or a minus after its cents. */
const isAccountNegative = ({ shape, lexemes: [first] }: Lexed): boolean =>
  /^\(n%?\)$/.test(shape) || (shape === 'n−' && /[.,]\d\d$/.test(first?.text ?? ''));

function toPasted(lexed: Lexed, notation: Notation, currency?: CurrencyCode): Pasted | Refusal {
  const mark = agreed(lexed.marks);
  if (!mark && lexed.marks.length > 0) return cannotPaste(lexed.text, 'mixedMarks');
  const readNumber: NumberReader = notation.integer
    ? ({ text }) => readWholeNumber(text, notation.radix)
    : decimalReader(lexed.text, mark, currency);
  const tokens = readSum(lexed, readNumber);
  return isRefusal(tokens) ? tokens : { tokens, mark };
}

/** Undefined if the text is not one amount. */
function readOneAmount(
  text: string,
  notation: Notation,
  currency?: CurrencyCode,
): Pasted | Refusal | undefined {
  const { bare, labelMarks } = trim(text);
  const lexed = lex(bare, notation, '(n%)'.length);
  if (isRefusal(lexed)) return undefined;
  const marks = [...lexed.marks, ...labelMarks];
  if (ONE_AMOUNT.test(lexed.shape)) return toPasted({ ...lexed, marks }, notation, currency);
  if (notation.radix !== 10 || !isAccountNegative(lexed)) return undefined;
  const unsigned = lexed.lexemes.filter(({ kind }) => kind === 'n' || kind === '%');
  return toPasted({ ...lexed, marks, lexemes: [{ kind: '−', text: '−' }, ...unsigned] }, notation, currency);
}

function readPlainSum(text: string, notation: Notation, currency?: CurrencyCode): Pasted | Refusal {
  // Base takes the full stop of a sentence after a sum too.
  const lexed = lex(notation.integer ? text.replace(/[.。,;]$/, '') : text, notation, notation.maxLength);
  if (isRefusal(lexed)) return lexed;
  if (!lexed.shape.includes('n')) return refusal('noNumber');
  if (notation.radix === 10 && hasPaddedNumber(lexed)) return cannotPaste(text, 'dateOrPhone');
  if (SEVERAL_CELLS.test(text)) return refusal('severalLines');

  const pasted = toPasted(lexed, notation, currency);
  if (isRefusal(pasted)) return pasted;
  if (!notation.integer && isRange(lexed, pasted.tokens)) return cannotPaste(text, 'range');
  const other = !notation.integer && otherMeaning(lexed);
  if (other) return cannotPaste(text, 'ambiguous', other);
  // 5 m × 3 m is not in metres.
  return pasted.mark?.units.length ? cannotPaste(text, 'unitInSum') : pasted;
}

/**
 * Reads text, as people copy it, as one amount or a plain sum. Anything else is refused by name.
 * `currency` is the one that a bare number will be taken in.
 */
export function readPasted(copied: string, notation: Notation, currency?: CurrencyCode): Pasted | Refusal {
  if (copied.length > notation.maxLength * MOST_CHARACTERS_A_TOKEN) return tooLong(notation);
  const text = tidy(copied);
  if (hasDateOrPhone(text.replace(/[.,]$/, ''), notation.radix)) return cannotPaste(text, 'dateOrPhone');
  return readOneAmount(text, notation, currency) ?? readPlainSum(text, notation, currency);
}
