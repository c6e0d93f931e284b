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

/** The steps of an expression in postfix order, or null if it is malformed. */
export function parse(tokens: Tokens): Step[] | null {
  const steps: Step[] = [];
  const waiting: Waiting[] = [];
  let wantsOperand = true;

  const release = (binding: number): void => {
    for (let top = waiting.at(-1); top && top !== '(' && BINDING[top] >= binding; top = waiting.at(-1)) {
      steps.push(top);
      waiting.pop();
    }
  };

  const operate = (operator: Operator): void => {
    release(BINDING[operator]);
    waiting.push(operator);
    wantsOperand = true;
  };

  for (const item of toItems(tokens)) {
    if (!wantsOperand && (item === '(' || isNumber(item) || isPiece(item))) operate('×');
    if (wantsOperand) {
      if (item === '(') waiting.push('(');
      else if (item === '−') waiting.push('negate');
      else if (isNumber(item) ? WELL_FORMED_NUMBER.test(item) : isPiece(item)) {
        steps.push(item);
        wantsOperand = false;
      } else return null;
    } else if (isOperator(item)) operate(item);
    else if (item === '%') steps.push(item);
    else if (item === ')') {
      release(0);
      if (!waiting.pop()) return null;
    } else return null;
  }
  if (wantsOperand) return null;

  do release(0);
  while (waiting.pop());
  return steps;
}
