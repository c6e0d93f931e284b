import type { Fault, Outcome } from './evaluate';

export const FAULT_TEXT: Record<Fault, string> = {
  malformed: 'Incomplete expression',
  divideByZero: 'Cannot divide by 0',
  tooLarge: 'Number too large',
  tooSmall: 'Number too small',
};

/** An outcome's value, written by `write`, or its fault's message. */
export const outcomeText = <T>({ value, fault }: Outcome<T>, write: (value: T) => string): string =>
  fault ? FAULT_TEXT[fault] : write(value);
