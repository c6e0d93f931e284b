import { isOperator } from '@/lib/expression/tokens';
import { isDash, isNumeral, shapeOf, type Lexeme, type Lexemes } from './lexemes';

/** What stands between tabs and line breaks. It is never empty. */
export interface Cell {
  lexemes: Lexemes;
  row: number;
  column: number;
}

const QUOTES = /^["“「]["”」]$/;

/** Where a cell ends. A spreadsheet quotes one that holds a break, and doubles the quotes within it. */
function cellEnd(lexemes: Lexemes, start: number): number {
  const isQuote = (index: number): boolean => lexemes[index]?.text === '"';
  const isEnd = (index: number): boolean => index >= lexemes.length || lexemes[index]?.kind === 'break';
  if (isQuote(start)) {
    let close = start + 1;
    while (close < lexemes.length && (!isQuote(close) || isQuote(close + 1))) close += isQuote(close) ? 2 : 1;
    if (isQuote(close) && isEnd(close + 1)) return close + 1;
  }
  let end = start;
  while (!isEnd(end)) end++;
  return end;
}

function unquoted(lexemes: Lexemes): Lexemes {
  const isQuoted = lexemes.length > 1 && QUOTES.test(`${lexemes[0]?.text}${lexemes.at(-1)?.text}`);
  if (!isQuoted) return lexemes;
  const held = lexemes.slice(1, -1).filter(({ kind }) => kind !== 'break');
  return held.map((lexeme, index) => (index === 0 ? { ...lexeme, gap: lexemes[0]?.gap } : lexeme));
}

/** The cells of a text, without their quotes. */
export function cellsOf(lexemes: Lexemes): Cell[] {
  const cells: Cell[] = [];
  let [row, column] = [0, 0];
  for (let start = 0; start < lexemes.length;) {
    const end = cellEnd(lexemes, start);
    const held = unquoted(lexemes.slice(start, end));
    if (held.length > 0) cells.push({ lexemes: held, row, column });
    [row, column] = lexemes[end]?.text === '\t' ? [row, column + 1] : [row + 1, 0];
    start = end + 1;
  }
  return cells;
}

/** Whether every cell starts with the same dash or star and a space, as the points of a list do. */
export const areBulleted = (cells: readonly Cell[]): boolean =>
  cells.every(
    ({ lexemes: [first, second] }) =>
      second?.gap && /^[-–*]$/.test(first?.text ?? '') && first?.text === cells[0]?.lexemes[0]?.text,
  );

/** A minus or a star that clings to a lone amount is an account's negative or a footnote. */
function waitsForOperand(lexemes: Lexemes): boolean {
  const { token, text = '', gap }: Partial<Lexeme> = lexemes.at(-1) ?? {};
  const endsAmount = /[-*]/.test(text) && !gap && lexemes.filter(isNumeral).length === 1;
  return (isOperator(token) || token === '(') && !endsAmount;
}

/** A plus or a minus that clings to its number is a sign. */
const goesOn = ([first, second]: Lexemes): boolean =>
  /[×÷)]/.test(first?.token ?? '') || (isOperator(first?.token) && (!second || second.gap !== undefined));

/** Whether cells are one sum that runs over several lines, with an operator at every break. */
export const areOneSum = (cells: readonly Cell[]): boolean =>
  !areBulleted(cells) &&
  cells
    .slice(1)
    .every(({ lexemes }, index) => goesOn(lexemes) || waitsForOperand(cells[index]?.lexemes ?? []));

/** Whether the only operators in cells of their own are dashes. Accounts write a zero so. */
export function areDashedApart(cells: readonly Cell[]): boolean {
  const operators = cells.filter(({ lexemes }) => isOperator(shapeOf(lexemes)));
  return cells.length > 1 && operators.length > 0 && operators.every(({ lexemes }) => lexemes.some(isDash));
}
