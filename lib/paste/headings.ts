import { isRefusal, type Refusal } from '@/lib/expression/refusals';
import { marksOf } from './lexemes';
import { ownMark, type Mark } from './marks';
import type { Table } from './table';
import { changeIn, isQualifier, labelMarks, marksNamed, scaleWithin, unknownBracket } from './words';

/**
 * The marks that a list's words give to the amount in each row. Its heading is searched, and
 * below that only a cell that names no item, as in a column of currency codes.
 */
export function inheritedMarks({ figures, heading, names }: Table): ((row: number) => Mark[]) | Refusal {
  const ofRow = new Map(figures.map(({ row }): [number, Mark[]] => [row, []]));
  const ofAll: Mark[] = [];
  // The cell that heads the amounts' own column is their label.
  const label = heading.filter(({ column }) => column === figures[0]?.column).at(-1);

  for (const cell of [...heading, ...names.filter(({ lexemes }) => isQualifier(lexemes))]) {
    const { lexemes, row } = cell;
    const changed =
      changeIn(lexemes) ?? scaleWithin(lexemes) ?? (cell === label ? unknownBracket(lexemes) : undefined);
    if (changed) return changed;
    (ofRow.get(row) ?? ofAll).push(...(cell === label ? labelMarks(lexemes) : marksNamed(lexemes)));
  }
  const shared = ownMark(ofAll);
  return isRefusal(shared) ? shared : (row) => [...marksOf([shared]), ...(ofRow.get(row) ?? [])];
}
