import { fc } from '@/test/support/editing';
import { fitDisplay, rowHeightAt } from './displayFit';
import { buildSizes } from './sizes';
import { emWidth, inEvenRows } from './textWidth';

test('a long sum takes its room from the history, then from the answer, and then scrolls in whole rows', () => {
  const fontScale = fc.constantFrom(1, 1.15, 2);
  fc.assert(
    fc.property(
      fc.integer({ min: 548, max: 1200 }),
      fontScale,
      fc.integer({ min: 1, max: 40 }),
      (height, scale, rows) => {
        const sizes = buildSizes(390, height, scale).displays.calculator;
        const row = rowHeightAt(sizes.leastFont);
        const fit = fitDisplay(sizes, rows, 0);
        const card = fit.spare + fit.line + fit.answerRow + 2 * sizes.padding;
        expect([fit.spare >= 0, card <= sizes.mostHeight]).toEqual([true, true]);
        expect([(card - sizes.height) % 44, fit.answer >= 28]).toEqual([0, true]);
        if (fit.answer < sizes.answer) expect(card).toBe(sizes.mostHeight);
        if (fit.line < rows * row)
          expect([fit.line % row, fit.line >= 2 * row, fit.answerRow < 32 + row]).toEqual([0, true, true]);
      },
    ),
  );
});

test.each([
  [8, 20, [4, 4]],
  [8, 30, [8]],
  [16, 20, [5, 5, 6]],
  [9, 20, [4, 5]],
])('%d groups in %d ems wrap as %j', (groups, ems, rows) => {
  const wrapped = inEvenRows(Array(groups).fill('1010').join(' '), ems);
  expect(wrapped.split('\n').map((row) => row.split(' ').length)).toEqual(rows);
});

test('a Chinese character is one em wide', () => {
  expect(emWidth('不能除以，')).toBe(5);
});
