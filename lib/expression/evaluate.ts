import type { Span } from './operands';
import { parse, type Step } from './parse';
import { isOperator, type Operator, type Tokens } from './tokens';

export type Fault = 'malformed' | 'divideByZero' | 'tooLarge' | 'tooSmall';
/** A value, or a fault and the tokens that it lies `at`, if it has a place. */
export type Outcome<T> =
  { value: T; fault?: undefined; at?: undefined } | { value?: undefined; fault: Fault; at?: Span };

/** The number system that an expression is worked out in. */
export interface Arithmetic<T> extends Record<Operator, (left: T, right: T) => T> {
  /** Reads a typed number or a piece. */
  read(operand: string): T;
  negate(value: T): T;
  isZero(value: T): boolean;
}

/** Each step of an evaluation, with the value that it gave. */
export type Workings<T> = { step: Step; value: T }[];

/**
 * A key changes little of a long sum, so the steps that still open the `workings` of the last one are
 * not done again. On Hermes, all the steps of a full line would take most of a frame.
 */
export function evaluate<T>(
  tokens: Tokens,
  arithmetic: Arithmetic<T>,
  workings: Workings<T> = [],
): Outcome<T> {
  const parsed = parse(tokens);
  if (parsed.flaw) return { fault: 'malformed', at: parsed.flaw };
  const { steps, divisors } = parsed;

  const stack: T[] = [];
  const pop = (): T => stack.pop() as T;
  let index = 0;
  for (const step of steps) {
    const at = step === '÷' ? divisors.shift() : undefined;
    let done = workings[index];
    if (done?.step === step) {
      stack.length -= isOperator(step) ? 2 : step === 'negate' || step === '%' ? 1 : 0;
    } else {
      workings.length = index;
      let value: T;
      if (step === 'negate') value = arithmetic.negate(pop());
      else if (step === '%') value = arithmetic['÷'](pop(), arithmetic.read('100'));
      else if (isOperator(step)) {
        const right = pop();
        if (at && arithmetic.isZero(right)) return { fault: 'divideByZero', at };
        value = arithmetic[step](pop(), right);
      } else value = arithmetic.read(step);
      done = workings[index] = { step, value };
    }
    stack.push(done.value);
    index++;
  }
  return { value: pop() };
}
