import type { Fault, Outcome } from './evaluate';
import type { Refusal } from './line';
import type { Notation } from './notation';

export const FAULT_TEXT: Record<Fault, string> = {
  malformed: 'Incomplete expression',
  divideByZero: 'Cannot divide by 0',
  tooLarge: 'Number too large',
  tooSmall: 'Number too small',
};

/** An outcome's value, written by `write`, or its fault's message. */
export const outcomeText = <T>({ value, fault }: Outcome<T>, write: (value: T) => string): string =>
  fault ? FAULT_TEXT[fault] : write(value);

export const refusal = (message?: string): Refusal => ({ type: 'refused', message });

export const tooLong = ({ maxLength }: Notation): Refusal =>
  refusal(`An expression holds at most ${maxLength.toLocaleString('en-US')} characters`);

export const tooManyDigits = ({ maxDigits }: Notation): Refusal =>
  refusal(`A number holds at most ${maxDigits} digits`);
