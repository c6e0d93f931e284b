import type { Cell } from './cells';
import { isNumeral } from './lexemes';

/** A list's cells, sorted by what they are. */
export interface Table {
  /** The cells with a number. */
  figures: readonly Cell[];
  /** The words above the first item. */
  heading: readonly Cell[];
  /** The words from there on. */
  names: readonly Cell[];
  isRow: boolean;
  isColumn: boolean;
}

export function tableOf(cells: readonly Cell[]): Table {
  const figures = cells.filter(({ lexemes }) => lexemes.some(isNumeral));
  const words = cells.filter(({ lexemes }) => !lexemes.some(isNumeral));
  const [first] = figures;
  const wordRows = new Set(words.map(({ row }) => row));
  // When each amount has its name on the line above, the first one's name is no heading.
  const areNamedAbove = figures.every(
    ({ row, column }) => column === 0 && wordRows.has(row - 1) && !wordRows.has(row),
  );
  const top = (first?.row ?? 0) - (areNamedAbove ? 1 : 0);
  return {
    figures,
    heading: words.filter(({ row }) => row < top),
    names: words.filter(({ row }) => row >= top),
    isRow: figures.every(({ row }) => row === first?.row),
    isColumn: figures.every(({ column }) => column === first?.column),
  };
}
