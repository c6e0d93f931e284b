import { outcomeOf } from '@/lib/expression/decimal';
import { readCases } from '@/test/support/cases';
import { fc } from '@/test/support/editing';
import { play, restartStores, shown, startStores } from '@/test/support/stores';
import { calculator, calculatorEditor, reuseExpression, reuseResult } from './calculator';
import { history } from './history';

jest.useFakeTimers();

beforeEach(() => startStores());

test.each(readCases('calculator'))('%s', (script, expression, result, entries) => {
  play(script);
  expect([...shown(), history.getState().length]).toEqual([expression, result, Number(entries)]);
});

test.each(['1234567890123456789012345678901234', '9'.repeat(34)])(
  '%s + 1, less itself, is 1',
  async (number) => {
    play(`${number} + 1 = AC`);
    await restartStores();
    play(`H1 − ${number}`);
    expect(shown()[1]).toBe('1');
  },
);

test('an automatic × and a reused number do not make a sum another', () => {
  play('6 × 6 = 36 × ( 2 ) = AC H2 ( 2 =');
  expect(history.getState().map(({ result }) => result)).toEqual(['72', '36']);
});

test('a 0 that rounding made is still in history after any number of products and a restart', async () => {
  play('1 ÷ 3 × 3 − 1 = ×');
  calculatorEditor.paste('1e999');
  play(`= ${'× H1 = '.repeat(15)}`);
  const saved = history.getState();
  await restartStores();
  expect(history.getState()).toEqual(saved);
});

describe('undo', () => {
  const typing = (script) => () => play(script);
  const edits = [
    ...'+ − × ÷ ( ) % ± = AC ⌫'.split(' ').map(typing),
    // The arrow ends the number, so that the next is a step of its own.
    ...['7', '12.5', '.25'].map(
      (number) => () => (play(number), calculatorEditor.moveTo(calculator.getState().cursor)),
    ),
    () => calculatorEditor.paste('3+4'),
    () => reuseExpression({ expression: '9÷3' }),
    () => reuseResult({ id: 'a', result: '-36' }),
    () => (play('⌫'), calculatorEditor.repeat('backspace'), calculatorEditor.repeat('backspace')),
  ];

  test.each(['← →', '→'])('an arrow ends a step: %s', (arrows) => {
    play(`12 ${arrows} 34 U`);
    expect(shown()[0]).toBe('12');
  });

  test('never goes back past a line that was read from storage', async () => {
    play('1 + 2');
    await startStores({ calculator: { input: '7', cursor: 1 } });
    play('+ U U');
    expect(shown()[0]).toBe('7');
  });

  test('retraces the earlier lines, with their cursors, after any edits', async () => {
    const step = fc.tuple(fc.constantFrom(...edits), fc.constantFrom('', '', '←', '↑', '→'));
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
        await startStores();
        const earlier = [];
        for (const [edit, arrow] of steps) {
          if (calculator.getState().phase === 'editing') play(arrow);
          const before = calculator.getState();
          edit();
          const after = calculator.getState();
          if (after.input !== before.input || after.phase !== before.phase) earlier.unshift(before);
        }
        for (const line of earlier) {
          calculatorEditor.undo();
          expect(calculator.getState()).toEqual(line);
        }
      }),
      { numRuns: 150 },
    );
  });
});

describe('rounding dust', () => {
  const fraction = (text) => [BigInt(text.replace('.', '')), 10n ** BigInt(text.split('.')[1]?.length ?? 0)];
  const EXACTLY = {
    '+': ([a, b], [c, d]) => [a * d + c * b, b * d],
    '−': ([a, b], [c, d]) => [a * d - c * b, b * d],
    '×': ([a, b], [c, d]) => [a * c, b * d],
    '÷': ([a, b], [c, d]) => [a * d, b * c],
  };
  const INVERSE = { '+': '−', '−': '+', '×': '÷', '÷': '×' };
  const number = fc.oneof(
    fc.constantFrom('3', '7', '333', '0.003'),
    fc.integer({ min: 1, max: 9_999_999 }).map((cents) => (cents / 100).toFixed(2)),
  );
  const route = fc.constantFrom('continue', 'history', 'restart');

  async function follow(first, steps) {
    await startStores();
    play(`${first} =`);
    for (const [operator, operand, how] of steps) {
      if (how === 'restart') await restartStores();
      play(`${how === 'continue' ? '' : 'AC H1'} ${operator} ${operand} =`);
    }
  }

  test('a chain that is 0 in exact fractions shows 0, through any reuse and restarts', async () => {
    const steps = fc.array(fc.tuple(fc.constantFrom(...'+−×÷÷'), number, route), {
      maxLength: 6,
      size: 'max',
    });
    await fc.assert(
      fc.asyncProperty(number, steps, async (first, out) => {
        const back = out.map(([operator, ...rest]) => [INVERSE[operator], ...rest]).reverse();
        await follow(first, [...out, ...back, ['−', first, 'restart']]);
        expect(shown()[1]).toBe('0');
      }),
      { numRuns: 150 },
    );
  });

  test('a chain that never rounded is exact', async () => {
    const step = fc.oneof(
      fc.tuple(fc.constantFrom(...'+−'), fc.bigInt(0n, 10n ** 27n).map(String), route),
      fc.tuple(fc.constantFrom(...'×÷'), fc.constantFrom('2', '5'), route),
    );
    await fc.assert(
      fc.asyncProperty(number, fc.array(step, { maxLength: 4 }), async (first, steps) => {
        await follow(first, steps);
        const [top, bottom] = steps.reduce(
          (sum, [operator, operand]) => EXACTLY[operator](sum, fraction(operand)),
          fraction(first),
        );
        const { value, drift } = outcomeOf(calculator.getState().input).value;
        const [actualTop, actualBottom] = fraction(value.toFixed());
        expect([String(actualTop * bottom), drift]).toEqual([String(top * actualBottom), -Infinity]);
      }),
      { numRuns: 100 },
    );
  });

  const THIRD = '333.3333333333333333333333333333333';

  test.each([
    ['1000÷3', THIRD, '− 333 = × 3 = − 1'],
    [`[${THIRD}]−333`, '0.3333333333333333333333333333333000', '× 3 − 1'],
    ['[0.3333333333333333333333333333333000]×3', '0.9999999999999999999999999999999000', '− 1'],
    ['10÷99', '0.1010101010101010101010101010101010', '× 99 − 10'],
  ])('the result of %s, stored in format 1, leaves none', async (expression, result, script) => {
    await startStores({
      history: [{ id: 'a', expression, result, createdAt: '2027-01-06T09:00:00.000Z' }],
      calculator: { input: `[${result}]`, cursor: 1, evaluated: false },
    });
    const [entry] = history.getState();
    play(script);
    expect(shown()[1]).toBe('0');
    play('AC');
    reuseResult(entry);
    play(script);
    expect(shown()[1]).toBe('0');
  });
});
