import type DecimalJs from 'decimal.js';
import { Decimal } from '@/lib/expression/amount';
import type { Cell } from './cells';
import { isWordOrMark, type Lexemes } from './lexemes';
import type { Table } from './table';
import { SUM, TOTAL } from './vocabulary';

const namesTotal = (lexemes: Lexemes): boolean =>
  lexemes.some(({ text }) => TOTAL.test(text)) || SUM.test(lexemes.find(isWordOrMark)?.text ?? '');

/** The cell that names one of the amounts as a total. Over a column, `Total` is only a heading. */
export function namedTotal({ figures, heading, names, isRow }: Table): Cell | undefined {
  const bottom = figures.at(-1)?.row ?? 0;
  return [...(isRow ? heading : []), ...names, ...figures].find(
    ({ row, lexemes }) => row <= bottom && namesTotal(lexemes),
  );
}

/** Whether the last value adds up all before it, or the last few, as after a subtotal and a tax. */
export function endsInTotal(values: readonly DecimalJs[]): boolean {
  const [last, ...earlier] = [...values].reverse();
  if (!last || earlier.length < 2) return false;
  let sum = new Decimal(0);
  let terms = 0;
  for (const value of earlier) {
    sum = sum.plus(value);
    if (!value.isZero() && ++terms >= 2 && sum.eq(last)) return true;
  }
  return terms > 0 && sum.eq(last);
}
