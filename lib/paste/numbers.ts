import type DecimalJs from 'decimal.js';
import { Decimal } from '@/lib/expression/amount';
import { pieceAmount } from '@/lib/expression/pieces';
import { isRefusal, type Refusal } from '@/lib/expression/refusals';
import { isPiece, type Tokens } from '@/lib/expression/tokens';
import { allOrRefusal } from './cannotPaste';
import { conventionOf, type Numeral } from './conventions';
import { readDecimal } from './decimalNumbers';
import { readWholeNumber } from './integerNumbers';
import { marksOf, type Lexemes } from './lexemes';
import { commonMark, ownMark, type Mark } from './marks';
import type { Target } from './pasted';

/** The number at an index, with the marks that belong to it. */
export function numeralAt(lexemes: Lexemes, index: number, marks: readonly Mark[]): Numeral | Refusal {
  const own = ownMark(marks);
  const { text = '', gap } = lexemes[index] ?? {};
  return isRefusal(own) ? own : { text, mark: own.mark, touches: gap ? undefined : lexemes[index - 1] };
}

/** Reads the numbers of one text together: they count the same thing, and each may show how the others are written. */
export function readNumbers(
  numerals: readonly Numeral[],
  target: Target,
): { numbers: Tokens[]; mark?: Mark } | Refusal {
  const { integer } = target.notation;
  const common = commonMark(integer ? [] : marksOf(numerals));
  if (isRefusal(common)) return common;
  const loneMarksOf = conventionOf(numerals, target);
  const numbers = allOrRefusal(numerals, (numeral) =>
    integer ? readWholeNumber(numeral.text, target) : readDecimal(numeral, loneMarksOf(numeral)),
  );
  return isRefusal(numbers) ? numbers : { numbers, mark: common.mark };
}

/** The value of a decimal number that has been read. */
export const valueOf = (number: Tokens): DecimalJs =>
  isPiece(number[0]) ? pieceAmount(number[0]).value : new Decimal(number.join(''));
