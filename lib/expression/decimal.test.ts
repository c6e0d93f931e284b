import { digits, fc, shownResult, typed } from '@/test/support/editing';
import { readAmount } from './amount';
import { calculate } from './decimal';
import { valuePlain, valueText } from './figure';
import { tokenize } from './tokens';

const result = (input) => shownResult({ input });

test.each([
  ['1÷7×7−1', '0'],
  ['1−1÷3×3', '0'],
  ['[0.3333333333333333333333333333333333~-34]×3−1', '0'],
  ['1.000000000000000000000000000000001−1', '1e-33'],
  ['1÷4+[1e-33]−0.25', '1e-33'],
  ['1÷3+[1e-30]−1÷3', '1e-30'],
  ['[9e+999]×10', 'Number too large'],
  ['[9e+999]×10÷100', '9e+998'],
  ['[1e-999]÷10', 'Number too small'],
  ['[1e-999]', '1e-999'],
  ['(1÷3×3−1)×[1e+40]+5', '5'],
  ['[0~-33]×[1e+40]+5', '5'],
  ['0÷0', 'Cannot divide by 0'],
  ['5.+.5', '5.5'],
  ['.', 'Incomplete expression'],
  ['2(3)', '6'],
  ['8÷2(2+2)', '16'],
  ['([1e+20]÷3−33333333333333333333)×3', '1'],
  ['2)', 'Incomplete expression'],
  ['−50%%', '−0.005'],
])('%s is %s', (input, shown) => {
  expect(result(input)).toBe(shown);
});

test('a rounded result that ends in 0 still counts as rounded when reused', () => {
  expect(shownResult(typed('1 ÷ 11 × 1 = × 11 − 1 =').line)).toBe('0');
  expect(shownResult(typed('10 ÷ 99 = × 99 − 10 =').line)).toBe('0');
});

test.each([
  ['9999999999999999.5', '1e+16', '1e+16'],
  ['-1234.5', '−1,234.5', '-1234.5'],
  ['-3.33333333333333333e-8', '−3.333333333333333e-8', '-3.333333333333333e-8'],
  ['0.00000123456789012345678', '0.0000012345678901', '0.0000012345678901'],
  ['0.04444444444444444499', '0.0444444444444444', '0.0444444444444444'],
  ['1e-16', '0.0000000000000001', '0.0000000000000001'],
  ['-0', '0', '0'],
])('%s shows as %s and copies as %s', (value, text, plain) => {
  expect([valueText(readAmount(value)), valuePlain(readAmount(value))]).toEqual([text, plain]);
});

describe('against fractions, rounded to 34 digits at each step', () => {
  const abs = (n) => (n < 0n ? -n : n);
  const parse = (text) => {
    const [, whole, fraction = '', exponent = '0'] = /^(-?\d+)(?:\.(\d*))?(?:e(.+))?$/.exec(text);
    const power = Number(exponent) - fraction.length;
    const n = BigInt(whole + fraction);
    return power < 0 ? { n, d: 10n ** BigInt(-power) } : { n: n * 10n ** BigInt(power), d: 1n };
  };

  function round(n, d, rounded) {
    if (n === 0n) return { n, d: 1n, rounded };
    let [top, bottom, up, down] = [abs(n), abs(d), 1n, 1n];
    while (top * up < bottom * 10n ** 33n) up *= 10n;
    while (top * up >= bottom * down * 10n ** 34n) down *= 10n;
    const kept = (2n * top * up + bottom * down) / (2n * bottom * down);
    const lost = (top * up) % (bottom * down) !== 0n;
    return { n: (n < 0n === d < 0n ? kept : -kept) * down, d: up, rounded: rounded || lost };
  }

  function oracle(node) {
    if (typeof node === 'string') return parse(node);
    const [operator, ...operands] = node;
    const [a, b] = operands.map(oracle);
    if (!a || b === null) return null;
    if (operator === '±') return { ...a, n: -a.n };
    if (operator === '%') return round(a.n, a.d * 100n, a.rounded);
    const rounded = a.rounded || b.rounded;
    if (operator === '×') return round(a.n * b.n, a.d * b.d, rounded);
    if (operator === '÷') return b.n === 0n ? null : round(a.n * b.d, a.d * b.n, rounded);
    const sum = round(a.n * b.d + (operator === '+' ? b.n : -b.n) * a.d, a.d * b.d, rounded);
    // Sums that may be dust have tests of their own.
    fc.pre(
      !rounded || sum.n === 0n || [a, b].every(({ n, d }) => abs(sum.n) * d * 10n ** 15n >= abs(n) * sum.d),
    );
    return sum;
  }

  /** Writes only the brackets that precedence needs. */
  const RANK = { '+': 1, '−': 1, '×': 2, '÷': 2, '±': 3, '%': 4 };
  function write(node, least = 0) {
    if (typeof node === 'string') return node;
    const [operator, left, right] = node;
    const rank = RANK[operator];
    const text =
      operator === '±'
        ? `−${write(left, 4)}`
        : write(left, rank) + operator + (right ? write(right, rank + 1) : '');
    return rank < least ? `(${text})` : text;
  }

  const number = fc.oneof(
    fc.constantFrom('1', '3', '7', '0'),
    fc.tuple(digits(1, 20), digits(0, 14)).map(([whole, fraction]) => `${BigInt(whole)}.${fraction}`),
  );
  const { tree } = fc.letrec((tie) => ({
    tree: fc.oneof(
      { maxDepth: 5, depthSize: 'xlarge' },
      number,
      fc.tuple(fc.constantFrom(...'±%'), tie('tree')),
      { weight: 4, arbitrary: fc.tuple(fc.constantFrom(...'+−×÷'), tie('tree'), tie('tree')) },
    ),
  }));

  test('every digit agrees', () => {
    fc.assert(
      fc.property(tree, (node) => {
        const expected = oracle(node);
        const { value, fault } = calculate(tokenize(write(node)));
        if (!expected) return fault === 'divideByZero';
        const actual = parse(value.value.toString());
        return actual.n * expected.d === expected.n * actual.d;
      }),
      { numRuns: 1500 },
    );
  });
});
