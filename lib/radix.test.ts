import { fc, typed } from '@/test/support/editing';
import { toLine } from './expression/line';
import { INTEGER, RADIXES } from './expression/notation';
import { calculateInteger, convertLine, writeInteger } from './radix';

const valueOf = (input, radix) => calculateInteger([...input], radix).value;

test.each([
  [16, 'DEADBEEFCAFEBABE', 10, '16045690984503098046'],
  [2, '1'.repeat(64), 16, 'FFFFFFFFFFFFFFFF'],
  [10, '0−255', 2, '−11111111'],
  [10, '−7÷2', 10, '−3'],
  [16, 'FF+(', 10, '255'],
  [8, '', 2, '0'],
])('base %d %s in base %d is %s', (radix, script, to, shown) => {
  expect(writeInteger(valueOf(typed(script, INTEGER[radix]).line.input, radix).integer, to)).toBe(shown);
});

test('only a dropped remainder counts as integer division', () => {
  expect(['7÷2', '8÷2', '7÷2×0'].map((input) => valueOf(input, 10).truncated)).toEqual([true, false, true]);
});

test('4,095 nested brackets have a value', () => {
  expect(valueOf(`${'('.repeat(4095)}7`, 10).integer).toBe(7n);
});

test.each([
  ['FF+1', '256'],
  ['FF÷0', '255÷0'],
  ['A(B)', '110'],
  ['FF+', '255+'],
  ['2×(A+B', '2×(10+11'],
  ['', ''],
])('changing HEX %j to DEC gives %j', (input, converted) => {
  expect(convertLine(toLine([...input]), 16, 10).input).toBe(converted);
});

test('a change of base is never refused for length', () => {
  expect(convertLine(toLine([...'F'.repeat(4096)]), 16, 2).input).toBe('1'.repeat(16384));
});

const radix = fc.constantFrom(...RADIXES);
const integer = fc.bigInt({ min: -(2n ** 200n), max: 2n ** 200n });

test('arithmetic agrees with BigInt', () => {
  fc.assert(
    fc.property(radix, integer, integer, integer, integer, (base, a, b, c, d) => {
      fc.pre(d !== 0n);
      const [A, B, C, D] = [a, b, c, d].map((n) => n.toString(base).toUpperCase().replace('-', '−'));
      return valueOf(`${A}−${B}×(${C}+${A})÷${D}`, base).integer === a - (b * (c + a)) / d;
    }),
  );
});

test('a value survives any chain of base changes', () => {
  fc.assert(
    fc.property(integer, fc.array(radix), (value, chain) => {
      let [line, from] = [toLine([...String(value).replace('-', '−')]), 10];
      for (const to of chain) [line, from] = [convertLine(line, from, to), to];
      return valueOf(line.input, from).integer === value;
    }),
  );
});

test('with a change of base after any operator, each number counts in the base that it was typed in', () => {
  const term = fc.tuple(fc.constantFrom(...'+−×÷'), radix, fc.bigInt(1n, 2n ** 70n));
  fc.assert(
    fc.property(fc.array(term), (terms) => {
      let [line, from] = [toLine(['9']), 10];
      for (const [operator, to, value] of terms) {
        line = convertLine(typed(operator, INTEGER[from], line).line, from, to);
        // Spaced, or the script would take A and C for AC.
        [line, from] = [typed([...value.toString(to).toUpperCase()].join(' '), INTEGER[to], line).line, to];
      }
      return (
        valueOf(line.input, from).integer ===
        valueOf(`9${terms.map(([operator, , value]) => operator + value).join('')}`, 10).integer
      );
    }),
    { numRuns: 200 },
  );
});

test('a long value is written as BigInt writes it, runs of zeros too', () => {
  fc.assert(
    fc.property(radix, integer, fc.bigInt(0n, 1100n), integer, (base, high, shift, low) => {
      const value = high * BigInt(base) ** shift + low;
      return writeInteger(value, base) === value.toString(base).toUpperCase().replace('-', '−');
    }),
  );
});
