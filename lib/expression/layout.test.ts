import { emWidth } from '@/lib/theme/textWidth';
import { fc, shownLine } from '@/test/support/editing';
import { cursorIn, layOut, positionAt } from './layout';
import { toLine } from './line';
import { DECIMAL } from './notation';

const laidOut = (tokens, width, wraps = true) =>
  layOut(toLine([...tokens]), DECIMAL, { width, size: 26, leastSize: 18, wraps });

test('a sum wraps between terms, into rows that fit and lose nothing', () => {
  const term = fc.tuple(
    fc.constantFrom('+', '−', '×−', '÷('),
    fc.nat(999_999),
    fc.constantFrom('', '.85', '%'),
  );
  fc.assert(
    fc.property(
      fc.array(term, { maxLength: 40, size: 'max' }),
      fc.integer({ min: 200, max: 600 }),
      (terms, width) => {
        const input = `1${terms.flat().join('')}`;
        const { runs, size } = laidOut(input, width);
        expect(runs.map(({ text }) => text).join('')).toBe(shownLine(toLine([...input])));
        for (const { text } of runs) expect(emWidth(text) * size).toBeLessThanOrEqual(width);
        for (const { text } of runs.slice(1)) expect(text).toMatch(/^[+−×÷].*[\d%]$/);
      },
    ),
    { numRuns: 200 },
  );
});

test('only a number that no row holds is split', () => {
  const rows = (input) => laidOut(input, 160).runs.map(({ text }) => text);
  expect(rows('1+((((((12345678901))')).toEqual(['1', '+((((((', '12,345,678,901))']);
  expect(rows('1234567890123456')).toEqual(['1,234,567,890,12', '3,456']);
});

test('a tap finds the nearest gap between tokens, from up to 24 points away', () => {
  const layout = laidOut([...'1234+', '[36]'], 300, false);
  const at = (x, y = 15) => positionAt(layout, { width: 100, height: 30 }, x, y);
  expect([-24, 15, 56, 72, 80, 95].map((x) => at(x))).toEqual([0, 1, 4, 5, 5, 6]);
  expect([at(-25), at(50, -25), at(-20, -20)]).toEqual([undefined, undefined, undefined]);
});

test('a tap beside a row leaves the cursor on that row', () => {
  const layout = laidOut('11111+22222+33333', 100);
  const rowOf = (cursor) =>
    layout.runs.findIndex((run) => cursorIn({ ...layout, cursor }, run) !== undefined);
  const rows = [2, 80].flatMap((x) =>
    [12, 36, 60].map((y) => rowOf(positionAt(layout, { width: 72, height: 72 }, x, y))),
  );
  expect(rows).toEqual([0, 1, 2, 0, 1, 2]);
});

test('the cursor is placed along its own row, whatever the width of the others', () => {
  const layout = { ...laidOut('111111+222', 100), cursor: 8 };
  expect(layout.runs.map((run) => cursorIn(layout, run))).toEqual([undefined, expect.closeTo(0.5)]);
});
