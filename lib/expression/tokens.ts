import { memoizeLast } from '@/lib/memoize';
import { AMOUNT_PATTERN } from './amount';

/**
 * One cursor step of an expression: a digit, `.`, an operator, a bracket, `%`, or a piece.
 * A piece is a reused result, written in square brackets with all its digits: `[36]`.
 */
export type Token = string;
export type Tokens = readonly Token[];
export type Operator = '+' | '−' | '×' | '÷';

export const DIGITS = '0123456789ABCDEF';

const TOKEN = new RegExp(String.raw`\[${AMOUNT_PATTERN}(?:@\d)?\]|[^]`, 'g');
const ITEM = new RegExp(`[${DIGITS}.]+|${TOKEN.source}`, 'g');

export const tokenize = memoizeLast((input: string): Tokens =>
  input.includes('[') ? (input.match(TOKEN) ?? []) : input.split(''),
);

export const isPiece = (token?: Token): token is `[${string}]` => token?.[0] === '[' && token.length > 1;
export const isDigit = (token: Token = ''): boolean =>
  (token >= '0' && token <= '9') || (token >= 'A' && token <= 'F');
export const isNumberPart = (token?: Token): boolean => token === '.' || isDigit(token);
export const isOperator = (token?: Token): token is Operator =>
  token === '+' || token === '−' || token === '×' || token === '÷';

export const startsOperand = (token?: Token): boolean =>
  isNumberPart(token) || isPiece(token) || token === '(';
export const endsOperand = (token?: Token): boolean =>
  isNumberPart(token) || isPiece(token) || token === ')' || token === '%';

/** Whether two operands touch, and so multiply, with an automatic `×`. Digits that meet are one number. */
export const touches = (left?: Token, right?: Token): boolean =>
  endsOperand(left) && startsOperand(right) && !(isNumberPart(left) && isNumberPart(right));

/** Whether the token at `index` is a minus that negates instead of subtracting. */
export const isSign = (tokens: Tokens, index: number): boolean =>
  tokens[index] === '−' && !endsOperand(tokens[index - 1]);

/** Whether the token at `index` adds or subtracts. */
export const isBetweenTerms = (tokens: Tokens, index: number): boolean =>
  (tokens[index] === '+' || tokens[index] === '−') && endsOperand(tokens[index - 1]);

/** Counts the brackets left open, and the closing ones that had nothing to close. */
export function countBrackets(tokens: Tokens): { open: number; stray: number } {
  let open = 0;
  let stray = 0;
  for (const token of tokens) {
    if (token === '(') open++;
    else if (token === ')' && open > 0) open--;
    else if (token === ')') stray++;
  }
  return { open, stray };
}

/** Whether no operator waits for its operand, and no bracket is open. */
export const isFinished = (tokens: Tokens): boolean =>
  endsOperand(tokens.at(-1)) && countBrackets(tokens).open === 0;

export const withBracketsClosed = (tokens: Tokens): Tokens => [
  ...tokens,
  ...')'.repeat(countBrackets(tokens).open),
];

/** Joins each typed number's characters into one item, and leaves the other tokens as they are. */
export const toItems = (tokens: Tokens): string[] => tokens.join('').match(ITEM) ?? [];

/** Whether an item from `toItems` is a typed number. */
export const isNumber = (item: string): boolean => isNumberPart(item[0]);

/** Whether a line ends in an operator or an open bracket. */
export const waitsForOperand = (tokens: Tokens): boolean => tokens.length > 0 && !endsOperand(tokens.at(-1));

/** Drops the operators and open brackets that still wait for an operand. */
export function withoutPendingTail(tokens: Tokens): Tokens {
  let end = tokens.length;
  while (isOperator(tokens[end - 1]) || tokens[end - 1] === '(') end--;
  return tokens.slice(0, end);
}
