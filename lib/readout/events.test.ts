import { moveTo } from '@/lib/expression/cursor';
import { insert, press } from '@/lib/expression/editor';
import { EMPTY_LINE } from '@/lib/expression/line';
import { DECIMAL } from '@/lib/expression/notation';
import { paste } from '@/lib/paste/paste';
import { fc, shownLine, typed } from '@/test/support/editing';
import { eventWords } from './events';
import { LANGUAGES } from './languages';
import { MODES } from './style';

const english = (edit) => eventWords({ language: LANGUAGES.en, mode: 'fluent' }, edit, DECIMAL);

test.each([
  ['( 3 ) ← ← ← 5', 'five times'],
  ['( 3 ) ← ← ← 50', 'zero'],
  ['2 + ( ← ⌫', 'delete plus, times'],
  ['− 15 +', 'plus, after negative fifteen'],
  ['680 − 15 % + 1 ↑', 'minus fifteen percent'],
  ['2 × ( 3 + 4 ↑', 'times open parenthesis three'],
  ['6 × 6 = + 5 ← ⌫ ↓', 'times five'],
  ['1.2 .', 'not allowed, second decimal point'],
])('%s says %s', (script, words) => {
  expect(english(typed(script))).toBe(words);
});

test('a tap says where the cursor is, and any operator between it and the number', () => {
  const { line } = typed('1250 + 89 +');
  expect([0, 2, 6, 8].map((position) => english(moveTo(line, position)))).toEqual([
    'start',
    'one thousand two hundred fifty',
    'plus eighty-nine',
    'plus eighty-nine, plus',
  ]);
});

const KEYS = [
  ...'019.+−×÷()%±=',
  'backspace',
  'backspace',
  'left',
  'left',
  'right',
  'previousNumber',
  'nextNumber',
];
const action = fc.oneof(
  { weight: 12, arbitrary: fc.constantFrom(...KEYS).map((key) => (line) => press(line, key, DECIMAL)) },
  fc.constantFrom('[36]', '[-2.5]').map((piece) => (line) => insert(line, [piece], DECIMAL)),
  fc.constantFrom('3+4', '*2', '2(5)', '-7').map((text) => (line) => paste(line, text, DECIMAL)),
  fc.nat(20).map((position) => (line) => moveTo(line, position)),
);

describe.each(Object.values(LANGUAGES))('in $tag', (language) => {
  const { symbols, words } = language;
  const count = (line, operator) => shownLine(line).split(operator).length;

  test.each(MODES)('%s, no edit is silent, and each operator that it adds is named', (mode) => {
    fc.assert(
      fc.property(fc.array(action, { maxLength: 40, size: 'max' }), (actions) => {
        let line = EMPTY_LINE;
        for (const act of actions) {
          const edit = act(line);
          const said = eventWords({ language, mode }, edit, DECIMAL);
          expect(said).toMatch(/^[^\d#]+$/);
          expect(said).not.toContain('undefined');
          // After `=`, a minus may come with the result, which has just been said.
          const added = [...(line.phase === 'evaluated' ? '+×÷' : '+−×÷')].filter(
            (operator) => count(edit.line, operator) > count(line, operator),
          );
          for (const operator of added)
            expect(said).toMatch(
              new RegExp(operator === '−' ? `${symbols['−']}|${words.negative}` : symbols[operator]),
            );
          line = edit.line;
        }
      }),
      { numRuns: 200 },
    );
  });
});
