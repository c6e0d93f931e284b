import type { Span } from './operands';
import { isNumber, isOperator, isPiece, toItems, type Operator, type Tokens } from './tokens';

/*
 * expression = term    { ("+" | "−") term }
 * term       = factor  { ("×" | "÷") factor | primary { "%" } }
 * factor     = { "−" } primary { "%" }
 * primary    = number | piece | "(" expression ")"
 *
 * Brackets still open at the end count as closed. The parser keeps its own stack, since Base
 * allows thousands of nested brackets, more than a call stack is sure to hold.
 */

/** An operator, `negate`, `%`, or a typed number or piece. */
export type Step = string;

type Waiting = Operator | 'negate' | '(';

const BINDING: Record<Waiting, number> = { '(': 0, '+': 1, '−': 1, '×': 2, '÷': 2, negate: 3 };
const WELL_FORMED_NUMBER = /^(?!\.$)[^.]*(\.[^.]*)?$/;

type Parsed =
  /** The steps in postfix order, and where the divisor of each `÷` among them stands. */
  | { steps: Step[]; divisors: Span[]; flaw?: undefined }
  /** The first part that makes the expression malformed. */
  | { flaw: Span };

export function parse(tokens: Tokens): Parsed {
  const steps: Step[] = [];
  const divisors: Span[] = [];
  const divisorStarts: number[] = [];
  const waiting: Waiting[] = [];
  let wantsOperand = true;
  let start = 0;
  let end = 0;

  const release = (binding: number): void => {
    for (let top = waiting.at(-1); top && top !== '(' && BINDING[top] >= binding; top = waiting.at(-1)) {
      if (top === '÷') divisors.push([divisorStarts.pop() ?? 0, start]);
      steps.push(top);
      waiting.pop();
    }
  };

  const operate = (operator: Operator): void => {
    release(BINDING[operator]);
    if (operator === '÷') divisorStarts.push(end);
    waiting.push(operator);
    wantsOperand = true;
  };

  const flawBefore = (): Parsed => ({ flaw: [start - 1, start] });
  const flawHere = (): Parsed => ({ flaw: [start, end] });

  for (const item of toItems(tokens)) {
    const isTyped = isNumber(item);
    end += isTyped ? item.length : 1;
    if (!wantsOperand && (item === '(' || isTyped || isPiece(item))) operate('×');
    if (!wantsOperand) {
      if (isOperator(item)) operate(item);
      else if (item === '%') steps.push(item);
      else {
        release(0);
        if (item !== ')' || !waiting.pop()) return flawHere();
      }
    } else if (item === '(') waiting.push('(');
    else if (item === '−') waiting.push('negate');
    else if (isTyped ? WELL_FORMED_NUMBER.test(item) : isPiece(item)) {
      steps.push(item);
      wantsOperand = false;
    } else {
      const followsGap = !isTyped && (isOperator(tokens[start - 1]) || (item === ')' && start > 0));
      return followsGap ? flawBefore() : flawHere();
    }
    start = end;
  }
  if (wantsOperand) return flawBefore();

  do release(0);
  while (waiting.pop());
  return { steps, divisors };
}
