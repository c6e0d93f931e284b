import { fc, shownLine, shownResult, typed } from '@/test/support/editing';
import { moveTo } from './cursor';
import { percentNote } from './percentNote';

const number = fc.oneof(
  fc.nat(99_999).map(String),
  fc.tuple(fc.nat(120), fc.nat(999)).map((parts) => parts.join('.')),
);
const operator = fc.constantFrom(...'+−×÷');
/** The keys of a term. */
const { term } = fc.letrec((tie) => ({
  term: fc
    .tuple(
      fc.constantFrom('', '', '±'),
      fc.oneof(
        { maxDepth: 2 },
        { weight: 3, arbitrary: number },
        fc.tuple(tie('term'), operator, tie('term')).map((sum) => `(${sum.join('')})`),
      ),
      fc.constantFrom('', '', '%'),
    )
    .map((parts) => parts.join('')),
}));

test('a term and its operator, cut out and typed back at the cursor, give the original line', () => {
  fc.assert(
    fc.property(
      term,
      fc.array(fc.tuple(operator, term), { minLength: 1, maxLength: 5 }),
      fc.nat(),
      (first, rest, choice) => {
        const parts = [first, ...rest.flat()];
        // An even start cuts a term and the operator after it; an odd one, an operator and its term.
        const start = choice % (parts.length - 1);
        const lineOf = (end) => typed(parts.slice(0, end).join('')).line;
        const original = lineOf(parts.length);
        const [from, to] = [lineOf(start).cursor, lineOf(start + 2).cursor];
        const { line } = moveTo({ input: original.input.slice(0, from) + original.input.slice(to) }, from);
        expect(typed(parts[start] + parts[start + 1], undefined, line).line.input).toBe(original.input);
      },
    ),
  );
});

test.each([
  ['2 + 3 × 4 ← ← ) ↑ ↑ ↑ (', '((2+3)×4', '20'],
  ['2 ( 3 ) ±', '2×−(3)', '−6'],
  ['( 2 ) 3 ±', '(2)×−3', '−6'],
  ['2 ( 3 ) ← ← ← −', '2−(3)', '−1'],
  ['3 − 4 ↑ + ± 5', '3+−5−4', '−6'],
  ['12 + 34 × 56 ↑ ↑ ↑ ↓ ↓ 0', '12+340×56', '19,052'],
  ['12 + 34 ← ↑ 0', '120+34', '154'],
])('%s is %s', (script, expression, result) => {
  const { line } = typed(script);
  expect([shownLine(line), shownResult(line)]).toEqual([expression, result]);
});

test.each([
  ['680−15%', '15% 0.15 680×85%'],
  ['(12+30)+8.5%', '8.5% 0.085 (12+30)×108.5%'],
  ['12+30−10%', '10% 0.1 (…)×90%'],
  ['100+8%+5', '8% 0.08 100×108%'],
  ['3×40−5%+1×2%', '5% 0.05 3×40×95%'],
  ['7+2×(100−5%)', '5% 0.05 100×95%'],
  ['100+8%×5', undefined],
  ['680×−15%', undefined],
  ['680×15%', undefined],
  ['−15%', undefined],
])('the note on %s', (input, expected) => {
  const note = percentNote(input);
  expect(note && `${note.percentage} ${note.share} ${note.form}`).toBe(expected);
});
