import { readAmount } from '@/lib/expression/amount';
import { refusalText } from '@/lib/expression/refusals';
import { valuePlain, valueText } from '@/lib/expression/figure';
import { EMPTY_LINE } from '@/lib/expression/line';
import { DECIMAL, INTEGER } from '@/lib/expression/notation';
import { isLine } from '@/lib/expression/schema';
import { readCases } from '@/test/support/cases';
import { digits, fc, shownLine, shownResult, typed } from '@/test/support/editing';
import { paste } from './paste';

const pasted = (text, notation = DECIMAL) => paste(EMPTY_LINE, text, notation);

test.each(readCases('paste'))('%s gives %s', (text, shown) => {
  const { line, event } = pasted(text);
  expect(event.type === 'refused' ? 'refused' : shownResult(line)).toBe(shown);
});

test.each([
  ['\uFEFF 1\u202F234,5\u00A0€\r\n', '1,234.5'],
  ['\u200E−12\u200B', '−12'],
  ["CHF 1'234.50", '1,234.5'],
  ['ＮＴ＄１，２００．５', '1,200.5'],
  ['新台幣1,200元整', '1,200'],
  ['25.000 ₫', '25,000'],
  ['Rp. 15.000,-', '15,000'],
  ['Rp 15,000', '15,000'],
  ['Rs.500/-', '500'],
  ['500/- + 200', '700'],
  ['500/-2', '−250'],
  ['5.-3', '2'],
  ['1.299,–', '1,299'],
  ['€ 1.299,-', '1,299'],
  ['299,- kr', '299'],
  ['1.299:-', '1,299'],
  ['R 1 299,99', '1,299.99'],
  ['1.234.567', '1,234,567'],
  ['1 234,567', '1,234.567'],
  ['1234,567', '1,234.567'],
  ['1.234', '1.234'],
  ['$1.234', '1.234'],
  ['€0.125', '0.125'],
  ['€12,50', '12.5'],
  ['$.50', '0.5'],
  ['-$5', '−5'],
  ['1,200.', '1,200'],
  ['3xUSD 4', '12'],
  ['=2*(3+4)', '14'],
  ['+886', '886'],
  ['2(3+1)4', '32'],
  ['NT.1200', '1,200'],
  ['售價(含稅)：350', '350'],
  ['1200 / 3 / 4', '100'],
  ['3 萬', '30,000'],
  ['5千萬', '50,000,000'],
  ['1億2千萬', '120,000,000'],
  ['3萬500', '30,500'],
  ['5千克', '5'],
  ['$(45.00)', '−45'],
  ['45,00 €-', '−45'],
  ['NT$1,200起', '1,200'],
  ['“$19.99 each”', '19.99'],
  ['100/4/5', '5'],
  ['100-10-5-20', '65'],
  ['10-20', '−10'],
  ['1+10-5-20', '−14'],
  ['5 - -3', '8'],
  ['1 +\n2', '3'],
  ['1,5e3', '1,500'],
  ['1e−5', '0.00001'],
  ['200 × 5％ ＝', '10'],
])('%j is %s', (text, shown) => {
  expect(shownResult(pasted(text).line)).toBe(shown);
});

test.each(
  [
    ['€1.234', '“1.234” is ambiguous'],
    ['1.234 kr', 'ambiguous'],
    ['Rp 15.000 × 1.125', '“1.125” is ambiguous'],
    ['1,5 + 1,234', '“1,234” is ambiguous'],
    ['($5) + ($3)', 'negative'],
    ['1.125 x Rp 15000', 'ambiguous'],
    ['€ 1,659', 'ambiguous'],
    ['1萬25', 'ambiguous'],
    ['1.2萬5', 'ambiguous'],
    ['NTD.500', 'ambiguous'],
    ['3/$5', 'ambiguous'],
    ['¥1,200-', 'ambiguous'],
    ['Revenue ($m): 25', '“Revenue”'],
    ['12 / 25 / 2024', 'date'],
    ['1,200 – 1,500', 'range'],
    ['10-20%', 'range'],
    ['單位(萬元): 120', 'not a number'],
    ['$5 + €3', 'mixes'],
    ['$5/kg', 'mixes'],
    ['10 x 20 cm', 'unit'],
    ['10–20', 'range'],
    ['1-2萬', 'range'],
    ['10%-20%', 'range'],
    ['555-123-4567', 'phone'],
    ['+886 2 2345 6789', 'phone'],
    ['116/1/7', 'date'],
    ['2024-01', 'date'],
    ['(555)123-4567', 'more than one'],
    ['49.99(2.50)', 'more than one'],
    ['5!', '“!”'],
    ['5M', '“M”'],
    ['1.234.567 + 1.500', '“1.500” is ambiguous'],
    ['299,- + 1.500', '“1.500” is ambiguous'],
    ['2024-01-15', 'date'],
    ['0x10', 'Base tab'],
    ['0b101', 'Base tab'],
    ['12 34', 'more than one number'],
    ['$5 $6', 'more than one number'],
    ['100\n200', 'several lines'],
    ['100\t200', 'cells'],
    ['100\n-200', 'several lines'],
    ['1 1/2', 'more than one number'],
    ['1,2,3', 'misplaced separators'],
    ['1,23.4', 'misplaced separators'],
    ['2²', '“²”'],
    ['½', '“½”'],
    ['5k', '“k”'],
    ['12 apples', '“apples”'],
    ['12:30', 'a time'],
    ['2+2=4', '“=”'],
    ['2**8', '“×” needs a number'],
    ['*3', 'needs a number before it'],
    ['2)', 'no open bracket'],
    ['[36]', '“[”'],
    ['  ', 'no number'],
    ['1e1000', 'too large'],
    ['1e-99999999999999999999', 'too small'],
    ['1'.repeat(35), '34 digits'],
    ['1+'.repeat(501), '1,000 characters'],
    ['1'.repeat(1_000_000), '1,000 characters'],
  ].map(([text, cause]) => [text.slice(0, 20), cause, text]),
)('%j is refused: %s', (_start, cause, text) => {
  const { line, event } = pasted(text);
  expect(line).toBe(EMPTY_LINE);
  expect(refusalText(event)).toContain(cause);
});

test.each([
  [16, '0xdead_beef + 0X1', 'DEADBEEF+1'],
  [16, '0b1f', '0B1F'],
  [10, '0x10 + 0b11.', '16+3'],
  [16, '0o17', 'F'],
  [10, '10 200 300', '10200300'],
  [16, 'ff ff', 'FFFF'],
  [16, '1e5x2', '1E5×2'],
  [2, '0b1111 0000', '11110000'],
  [8, '-0o17', '−17'],
  [10, '1,000', '1000'],
  [2, '1010-10-1', '1010−10−1'],
  [16, '0000000012', '0000000012'],
])('in base %d, %s is %s', (radix, text, input) => {
  expect(pasted(text, INTEGER[radix]).line.input).toBe(input);
});

test.each([
  [16, '0b1010', 'BIN or HEX'],
  [10, '10 20 30', 'more than one number'],
  [16, 'ff 1 abc', 'more than one number'],
  [10, '12/25/2024', 'date'],
  [16, '2027/1/7', 'date'],
  [16, '202-555-0123', 'phone'],
  [8, '2027-01-07', 'date'],
  [8, '19', '“9” is not a digit in OCT'],
  [10, '1.5', 'not a whole number'],
  [10, '1,5', 'not a whole number'],
  [16, '0x1 0x2', 'more than one number'],
  [2, '1'.repeat(4097), '4,096 characters'],
])('in base %d, a paste is refused by name (%#)', (radix, text, cause) => {
  expect(refusalText(pasted(text, INTEGER[radix]).event)).toContain(cause);
});

test('a copied result, or the shown one, pastes as the same shown result', () => {
  const value = fc
    .tuple(
      fc.constantFrom('', '-'),
      digits(1, 1),
      digits(1, 33),
      fc.oneof(fc.integer({ min: -20, max: 20 }), fc.integer({ min: -960, max: 998 })),
    )
    .map(([sign, whole, fraction, exponent]) => readAmount(`${sign}${whole}.${fraction}e${exponent}`));
  fc.assert(
    fc.property(value, (exact) => {
      expect(shownResult(pasted(valuePlain(exact)).line)).toBe(valueText(exact));
      expect(shownResult(pasted(valueText(exact)).line)).toBe(valueText(exact));
    }),
  );
});

test('any text is taken whole or refused with a cause', () => {
  const unit = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...'0123,. +-*/x()%e$€\n[]_', 'Rp', '萬', '千', ':', '–', 'kg') },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 1 }) },
  );
  fc.assert(
    fc.property(fc.string({ unit }), fc.constantFrom(DECIMAL, INTEGER[16]), (text, notation) => {
      const { line, event } = pasted(text, notation);
      if (event.type === 'refused') return line === EMPTY_LINE && refusalText(event).length > 0;
      return line.input !== '' && isLine(line, notation);
    }),
    { numRuns: 3000 },
  );
});
