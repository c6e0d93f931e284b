import { CATEGORIES, UNITS } from '@/constants/units';
import { fc } from '@/test/support/editing';
import { inProportion, readAmount, writeAmount } from './expression/amount';
import { figurePlain, figureText, valueText } from './expression/figure';
import { convertUnit, unitsOf } from './units';

const amountOf = (text) => ({ value: readAmount(text) });
const shown = (value, from, to) => figureText(convertUnit(amountOf(value), from, to).value);

test.each([
  ['10', 'ping', 'm2', '33.05785'],
  ['1', 'mi', 'ft', '5,280'],
  ['1', 'yd', 'in', '36'],
  ['12', 'm', 'cm', '1,200'],
  ['1', 'm', 'ft', '3.28083989501'],
  ['1', 'jia', 'ping', '2,934'],
  ['100', 'jia', 'ping', '293,400'],
  ['1234', 'jia', 'ping', '3,620,555'],
  ['2934', 'ping', 'jia', '1'],
  ['1', 'jia', 'fen', '10'],
  ['1', 'jin', 'liang', '16'],
  ['1', 'lb', 'oz', '16'],
  ['1', 'knot', 'kmh', '1.852'],
  ['36', 'kmh', 'mps', '10'],
  ['1', 'mph', 'kmh', '1.609344'],
  ['1', 'gal-us', 'floz-us', '128'],
  ['1', 'gal-us', 'cup-us', '16'],
  ['1', 'gal-uk', 'l', '4.54609'],
  ['1', 'acre', 'ft2', '43,560'],
  ['1', 'km2', 'ha', '100'],
  ['1234567890123.456', 'm', 'mm', '1,234,567,890,123,456'],
  ['1234567890123456', 'km', 'm', '1.23456789012e+18'],
])('%s %s in %s is %s', (value, from, to, expected) => {
  expect(shown(value, from, to)).toBe(expected);
});

test('a value past the range is an error', () => {
  expect(convertUnit(amountOf('9e+999'), 'km', 'mm')).toEqual({ fault: 'tooLarge' });
});

const pairs = CATEGORIES.flatMap((category) =>
  unitsOf(category).flatMap((from, _at, all) => all.map((to) => [from, to])),
);

test('every pair converts there and back to the shown digits', () => {
  const amount = fc.tuple(fc.integer({ min: -999_999, max: 999_999 }), fc.integer({ min: -9, max: 6 }));
  fc.assert(
    fc.property(amount, ([mantissa, exponent]) => {
      const value = `${mantissa}e${exponent}`;
      for (const [from, to] of pairs) {
        expect(
          shown(
            writeAmount(inProportion(...[value, UNITS[from].toBase, UNITS[to].toBase].map(readAmount))),
            to,
            from,
          ),
        ).toBe(valueText(readAmount(value)));
        // Typing the shown figure back in is right to within its last digit.
        const typedBack = convertUnit(
          amountOf(figurePlain(convertUnit(amountOf(value), from, to).value)),
          to,
          from,
        );
        expect(Math.abs(figurePlain(typedBack.value) - value)).toBeLessThanOrEqual(Math.abs(value) * 2e-5);
      }
    }),
    { numRuns: 25 },
  );
});
