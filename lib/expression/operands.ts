import { isBetweenTerms, isNumberPart, isPiece, type Tokens } from './tokens';

export type Span = readonly [start: number, end: number];

/** Where the typed number around a cursor position starts and ends. */
export function numberSpan(tokens: Tokens, position: number): Span {
  let start = position;
  let end = position;
  while (isNumberPart(tokens[start - 1])) start--;
  while (isNumberPart(tokens[end])) end++;
  return [start, end];
}

/** Where each number is, typed or reused. */
export function numberSpans(tokens: Tokens): Span[] {
  const spans: Span[] = [];
  for (let start = 0; start < tokens.length;) {
    const end = isPiece(tokens[start])
      ? start + 1
      : isNumberPart(tokens[start])
        ? numberSpan(tokens, start)[1]
        : start;
    if (end > start) spans.push([start, end]);
    start = Math.max(end, start + 1);
  }
  return spans;
}

/** The position after any `%` signs that stand at this one. */
export function pastPercents(tokens: Tokens, position: number): number {
  let end = position;
  while (tokens[end] === '%') end++;
  return end;
}

/** Where the operand starts that a position is in or just after; failing that, the one to come. */
export function operandStart(tokens: Tokens, position: number): number {
  let start = position;
  while (tokens[start - 1] === '%') start--;
  if (isPiece(tokens[start - 1])) return start - 1;
  if (isNumberPart(tokens[start - 1])) return numberSpan(tokens, start)[0];
  if (tokens[start - 1] !== ')') return start;

  let depth = 0;
  do {
    start--;
    if (tokens[start] === ')') depth++;
    if (tokens[start] === '(') depth--;
  } while (depth > 0 && start > 0);
  return start;
}

/** Whether these are one number or one bracket, with any sign and percent. */
export const isOneOperand = (tokens: Tokens): boolean =>
  operandStart(tokens, tokens.length) === (tokens[0] === '−' ? 1 : 0);

/** Whether these are one number, typed or reused, with any sign. */
export function isOneNumber(tokens: Tokens): boolean {
  const unsigned = tokens[0] === '−' ? tokens.slice(1) : tokens;
  return unsigned.length > 1
    ? unsigned.every(isNumberPart)
    : isNumberPart(unsigned[0]) || isPiece(unsigned[0]);
}

/** How many terms a sum has. What stands in a bracket is one. */
export function countTerms(tokens: Tokens): number {
  let depth = 0;
  let terms = 1;
  tokens.forEach((token, index) => {
    if (token === '(') depth++;
    if (token === ')') depth--;
    if (depth === 0 && isBetweenTerms(tokens, index)) terms++;
  });
  return terms;
}
