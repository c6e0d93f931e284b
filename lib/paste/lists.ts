import { isRefusal, refusal, type Refusal } from '@/lib/expression/refusals';
import { isOperator } from '@/lib/expression/tokens';
import { findAmount, type FoundAmount } from './amounts';
import { allOrRefusal, cannotPaste } from './cannotPaste';
import { areBulleted, type Cell } from './cells';
import { dateOrPhone, paddedTerm } from './dates';
import { inheritedMarks } from './headings';
import { isDash, shapeOf, textOf, type Lexemes } from './lexemes';
import type { Mark } from './marks';
import { readNumbers, valueOf } from './numbers';
import type { Pasted, Target } from './pasted';
import { tableOf, type Table } from './table';
import { endsInTotal, namedTotal } from './totals';
import { isQualifier, marksNamed, tooManyWords } from './words';

/** Among the amounts, an operator makes a sum of them, and `#N/A` or `###` hides one. */
const cannotBeSkipped = (lexemes: Lexemes): boolean =>
  lexemes[0]?.text === '#' || (isOperator(shapeOf(lexemes)) && !lexemes.some(isDash));

/** Refuses what the cells without a number show to be no list. */
function strayWords({ figures, heading, names, isRow }: Table): Refusal | undefined {
  const [first] = figures;
  if (isRow && names.some(({ row }) => row === first?.row)) return refusal('rowWithWords');
  const stray = names.find(({ lexemes, column }) => column === first?.column && cannotBeSkipped(lexemes));
  if (stray) return cannotPaste(textOf(stray.lexemes), 'notAnAmount');
  return [...heading, ...names].map(({ lexemes }) => tooManyWords(lexemes)).find(Boolean);
}

function readCell({ lexemes }: Cell, inherited: readonly Mark[], target: Target): FoundAmount | Refusal {
  const { radix } = target.notation;
  const amount = dateOrPhone(lexemes, radix) ?? findAmount(lexemes, target, inherited);
  // Words before a bare number are a title or a name with a digit in it.
  if (!amount || (isRefusal(amount) ? amount.reason === 'wordsBefore' : amount.isPercent))
    return cannotPaste(textOf(lexemes), 'notAnAmount');
  return isRefusal(amount) ? amount : (paddedTerm(lexemes, radix) ?? amount);
}

/** Two amounts are often an old and a new price. Bare numbers are not, nor are those after a name and a tab. */
function isPlainPair({ figures, heading, names }: Table, amounts: readonly FoundAmount[]): boolean {
  if (heading.length + names.length === 0)
    return amounts.every(({ before, after, numeral }) => !numeral.mark && before.length + after.length === 0);
  const items = names.filter(({ lexemes }) => !isQualifier(lexemes) || marksNamed(lexemes).length === 0);
  return figures.every(({ row, column }) => items.some((item) => item.row === row && item.column < column));
}

/** Refuses amounts that have the look of a list, but are often something else. */
function notAList(table: Table, amounts: readonly FoundAmount[]): Refusal | undefined {
  const { figures, isRow, isColumn } = table;
  if (!isRow && !isColumn) return refusal('severalColumns');
  if (isRow && amounts.some(({ before }) => before.length > 0)) return refusal('rowWithWords');
  const total = namedTotal(table);
  if (total) return cannotPaste(textOf(total.lexemes), 'ownTotal');
  if (amounts.length === 2 && !isPlainPair(table, amounts)) return refusal('twoAmounts');

  const [first] = amounts;
  if (first && isDash(first.core[0]) && areBulleted(figures))
    return cannotPaste(textOf(first.core), 'dashOrMinus');
  const bare = amounts.find(({ numeral }) => !numeral.mark);
  const isPartlyMarked = bare && amounts.some(({ numeral }) => numeral.mark);
  return isPartlyMarked ? cannotPaste(bare.numeral.text, 'partlyMarked') : undefined;
}

/** Reads one column or one row of amounts as their sum. */
export function readList(cells: readonly Cell[], target: Target): Pasted | Refusal {
  const table = tableOf(cells);
  const marksOfRow = strayWords(table) ?? inheritedMarks(table);
  if (isRefusal(marksOfRow)) return marksOfRow;
  const amounts = allOrRefusal(table.figures, (cell) => readCell(cell, marksOfRow(cell.row), target));
  if (isRefusal(amounts)) return amounts;
  const numerals = amounts.map(({ numeral }) => numeral);
  const read = notAList(table, amounts) ?? readNumbers(numerals, target);
  if (isRefusal(read)) return read;

  const terms = read.numbers.map((number, index) => ({ number, sign: amounts[index]?.sign[0] ?? '+' }));
  if (endsInTotal(terms.map(({ sign, number }) => valueOf(number).times(sign === '−' ? -1 : 1))))
    return cannotPaste(numerals.at(-1)?.text ?? '', 'ownTotal');
  const tokens = terms.flatMap(({ sign, number }) => [sign, ...number]);
  return { tokens: tokens[0] === '+' ? tokens.slice(1) : tokens, mark: read.mark, count: terms.length };
}
