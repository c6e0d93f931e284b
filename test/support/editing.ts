import * as fc from 'fast-check';
import { ENGLISH } from '@/constants/words/en';
import { calculate } from '@/lib/expression/decimal';
import { press } from '@/lib/expression/editor';
import { valueText } from '@/lib/expression/figure';
import { layOut } from '@/lib/expression/layout';
import { EMPTY_LINE } from '@/lib/expression/line';
import { DECIMAL } from '@/lib/expression/notation';
import { tokenize } from '@/lib/expression/tokens';
import { keysOf } from './cases';

fc.configureGlobal({ seed: 20270106, numRuns: 500 });

export { fc };

/** The last edit of a script of keys. */
export const typed = (script, notation = DECIMAL, line = EMPTY_LINE) =>
  keysOf(script).reduce((edit, key) => press(edit.line, key, notation), { line });

export const shownLine = (line, notation = DECIMAL) =>
  layOut(line, notation, { width: 300, size: 26, leastSize: 18, wraps: true })
    .runs.map((run) => run.text)
    .join('');

export function shownResult(line) {
  const { value, fault } = calculate(tokenize(line.input));
  return fault ? ENGLISH.reasons[fault] : valueText(value);
}

/** Digits with many zeros, which is where spelling and rounding go wrong. */
export const digits = (minLength, maxLength) =>
  fc.string({ unit: fc.constantFrom(...'000000122359'), minLength, maxLength, size: 'max' });
