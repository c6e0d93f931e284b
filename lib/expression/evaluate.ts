import { parse } from './parse';
import type { Operator, Tokens } from './tokens';

export type Fault = 'malformed' | 'divideByZero' | 'tooLarge' | 'tooSmall';
export type Outcome<T> = { value: T; fault?: undefined } | { value?: undefined; fault: Fault };

/** The number system that an expression is worked out in. */
export interface Arithmetic<T> extends Record<Operator, (left: T, right: T) => T> {
  /** Reads a typed number or a piece. */
  read(operand: string): T;
  negate(value: T): T;
  isZero(value: T): boolean;
}

export function evaluate<T>(tokens: Tokens, arithmetic: Arithmetic<T>): Outcome<T> {
  const steps = parse(tokens);
  if (!steps) return { fault: 'malformed' };

  const stack: T[] = [];
  const pop = (): T => stack.pop() as T;
  for (const step of steps) {
    if (typeof step === 'object') stack.push(arithmetic.read(step.operand));
    else if (step === 'negate') stack.push(arithmetic.negate(pop()));
    else if (step === 'percent') stack.push(arithmetic['÷'](pop(), arithmetic.read('100')));
    else {
      const right = pop();
      if (step === '÷' && arithmetic.isZero(right)) return { fault: 'divideByZero' };
      stack.push(arithmetic[step](pop(), right));
    }
  }
  return { value: pop() };
}
