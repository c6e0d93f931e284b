import { fc, shownLine, shownResult, typed } from '@/test/support/editing';
import { moveTo } from './cursor';
import { insert, press } from './editor';
import { EMPTY_LINE, toLine } from './line';
import { DECIMAL, INTEGER } from './notation';
import { isLine } from './schema';
import { tokenize } from './tokens';

test.each([
  ['5 % 2', '5%×2'],
  ['( 2 ) ( 3', '(2)×(3'],
  ['( 2 ) .', '(2)×0.'],
  ['( 3 ) ← ← ← 2 5', '25×(3)'],
  ['( 23 ← )', '(2)×3'],
  ['53 ← %', '5%×3'],
  ['0.5 ← ← 3', '3.5'],
  ['3 × − −', '3×−'],
  ['3 + −', '3−'],
  ['3 + 5 ± ← +', '3+5'],
  ['− −', '−'],
  ['± 5', '−5'],
  ['± ± 5', '5'],
  ['2 × ± 5', '2×−5'],
  ['3 − 5 ±', '3−−5'],
  ['123 ← ± 9', '−1,293'],
  ['1 + 5 % ±', '1+−5%'],
  ['2 × ( ( 1 ) + 3 ) ±', '2×−((1)+3)'],
  ['− 5 ← ±', '5'],
  ['1.2 ← ← .', '1..2'],
  ['( 2 + 3 ) ← ← ← )', '(2)+3)'],
  ['2 − 8 = ±', '6'],
  ['50 = %', '50%'],
  ['2 + 3 = .', '0.'],
  ['2 + 3 = (', '('],
  ['2 + 3 = ← 4', '2+34'],
  ['1234.56789', '1,234.56789'],
])('%s shows %s', (script, expression) => {
  expect(shownLine(typed(script).line)).toBe(expression);
});

test.each(['1.2 .', ')', '( )', '( 2 ) )', '%', '2 + %', '+', '( ×', '− ÷', '( − +', '2 = )', '⌫', 'A'])(
  'the last key of %s is refused and changes nothing',
  (script) => {
    const { line, event } = typed(script);
    expect(event.type).toBe('refused');
    expect(line).toEqual(typed(script.slice(0, -1)).line);
  },
);

test.each([
  ['7', { type: 'entered', token: '7', isSign: false }],
  ['2 × −', { type: 'entered', token: '−', isSign: true }],
  ['25 ⌫', { type: 'removed', tokens: ['5'] }],
  ['2 = ⌫', { type: 'reopened' }],
  ['2 ±', { type: 'signed', negative: true }],
  ['2 × 3 =', { type: 'result', repeated: false }],
  ['2 × 3 = =', { type: 'result', repeated: true }],
  ['1 ÷ 0 =', { type: 'error', fault: 'divideByZero' }],
  ['1 ÷ 0 + =', { type: 'error', fault: 'malformed' }],
  ['←', { type: 'stuck', at: 'start' }],
  ['2 →', { type: 'stuck', at: 'end' }],
  ['=', { type: 'nothingToEvaluate' }],
])('%s describes what happened', (script, event) => {
  expect(typed(script).event).toMatchObject(event);
});

test.each([
  '12+|',
  '10+20÷0|+40÷0',
  '8÷2÷(5−5)|×3',
  '1÷(2÷0|)+1',
  '[36]÷0%|−1',
  '1+1.23.4|+5',
  '12+|×5',
  '(5+|)×2',
  '2×(|)+1',
  '×|5',
  '(2)+3)|+1',
])('a failed = puts the cursor after the first fault: %s', (marked) => {
  const tokens = tokenize(marked.replace('|', ''));
  const { line } = typed('=', DECIMAL, toLine(tokens, 0));
  expect(line).toEqual(toLine(tokens, tokenize(marked).indexOf('|')));
});

test('a number takes 34 digits and no more', () => {
  const { line, event } = typed('1'.repeat(35));
  expect(line.input).toBe('1'.repeat(34));
  expect(event.reason).toBe('tooManyDigits');
});

test('an expression takes 1,000 characters, of which a reused result is one', () => {
  const line = toLine([...'1+'.repeat(499), '[0.3333333333333333333333333333333333]']);
  const full = typed('+', DECIMAL, line).line;
  expect(full.cursor).toBe(1000);
  expect(typed('1', DECIMAL, full)).toEqual({
    line: full,
    event: { type: 'refused', reason: 'tooLong', details: ['1,000'] },
  });
  expect(typed('×', DECIMAL, full).line.input.endsWith(']×')).toBe(true);
});

test('= closes its brackets even past the limit, and the line can then shrink', () => {
  const { line } = typed(`${'('.repeat(999)}7=`);
  expect(shownResult(line)).toBe('7');
  expect(typed('⌫ ⌫', DECIMAL, line).line.cursor).toBe(1998);
});

describe.each([
  ['decimal', DECIMAL, ['[36]', '[-2.5]', '[1e-20]', '[9e+999]']],
  ['octal', INTEGER[8], []],
])('any %s key sequence', (_name, notation, pieces) => {
  const keys = [
    ...'0019.+−×÷()%±A',
    'backspace',
    'left',
    'left',
    'right',
    ...(notation.integer ? [] : ['=']),
  ];
  const action = fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom(...keys, ...pieces) },
    { weight: 1, arbitrary: fc.nat(30) },
  );
  const apply = (line, step) =>
    typeof step === 'number'
      ? moveTo(line, step)
      : step[0] === '['
        ? insert(line, [step], notation)
        : press(line, step, notation);

  test('leaves a line that is the same when stored and read back', () => {
    fc.assert(
      fc.property(fc.array(action, { maxLength: 80, size: 'max' }), (steps) => {
        let line = EMPTY_LINE;
        for (const step of steps) {
          const edit = apply(line, step);
          if (edit.event.type === 'refused') expect(edit.line).toBe(line);
          if (edit.event.type === 'removed')
            expect(tokenize(edit.line.input).length).toBe(tokenize(line.input).length - 1);
          line = edit.line;
          const stored = JSON.parse(JSON.stringify(line));
          expect(isLine(stored, notation)).toBe(true);
          expect(toLine(tokenize(stored.input), stored.cursor)).toEqual({ ...line, phase: 'editing' });
        }
      }),
      { numRuns: 200 },
    );
  });
});
