import { readAmount } from '@/lib/expression/amount';
import { valuePlain, valueText } from '@/lib/expression/figure';
import { toLine } from '@/lib/expression/line';
import { DECIMAL, INTEGER } from '@/lib/expression/notation';
import { ENGLISH } from '@/constants/words/en';
import { isLine } from '@/lib/expression/schema';
import { readCases } from '@/test/support/cases';
import { digits, fc, shownResult } from '@/test/support/editing';
import { readPasted } from './read';

/** The result that a text gives on an empty line, where a leading plus is a sign, or the reason why it gives none. */
function outcome(text, surroundings) {
  const { tokens, reason } = readPasted(text, DECIMAL, surroundings);
  return reason ?? shownResult({ input: tokens.join('').replace(/^\+/, '') });
}

test.each(readCases('paste'))('%s gives %s', (escaped, shown) => {
  const text = JSON.parse(`"${escaped}"`);
  expect('reason' in readPasted(text, DECIMAL) ? 'refused' : outcome(text)).toBe(shown);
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
  ['100\n- 20\n+ 5', '85'],
  ['$100 x 1.125', '112.5'],
  ['1.234萬元', '12,340'],
  ['120\u00A0350\u00A0800', '120,350,800'],
  ['120 350 800 €', '120,350,800'],
  ['120 350,5', '120,350.5'],
  ['120 050', '120,050'],
  ['Rp 15,000,-', '15,000'],
  ['1200/3元', '400'],
  ['$5/kg', '5'],
  ['-Fr 12.50', '−12.5'],
  ['T-shirt $5', '5'],
  ['$5/sq yd', '5'],
  ['餘額：-500', '−500'],
  ['£1,200 per month', '1,200'],
  ['19,99 € inkl. MwSt., zzgl. Versand', '19.99'],
  ['45,00 € - Versand gratis', '45'],
  ['à partir de 1 299 €', '1,299'],
  ['家賃 8.5万円〜', '85,000'],
  ['58.6萬/坪', '586,000'],
  ['千層蛋糕 $120', '120'],
  ['紅茶，120元', '120'],
  ['(約NT$3,000)', '3,000'],
  ['$25\nIn stock', '25'],
  ['Dr Pepper $2', '2'],
  ['Refund -$45.67', '−45.67'],
  ['Balance: ($1,234.56)', '−1,234.56'],
  [`${'a'.repeat(79)}: 5`, '5'],
])('%j is %s', (text, shown) => {
  expect(outcome(text)).toBe(shown);
});

test.each([
  ['+$250.00', '+250.00'],
  ['Credit: +$250', '250'],
  ['*3', '×3'],
  ['/ 4', '÷4'],
  ['$5 +', '5+'],
  ['(3+4', '(3+4'],
])('%j has the tokens %s', (text, tokens) => {
  expect(readPasted(text, DECIMAL).tokens).toEqual([...tokens]);
});

/** Each reason's texts. One in a pair comes with what the refusal quotes. */
const REFUSED = {
  thousandsOrFraction: [
    ['€1.234', '1.234'],
    ['Rp 15.000 × 1.125', '1.125'],
    ['1,5 + 1,234', '1,234'],
    ['1.234.567 + 1.500', '1.500'],
    ['299,- + 1.500', '1.500'],
    '1.234 kr',
    '1.125 x Rp 15000',
    '€ 1,659',
    '$1.234',
    '₩15.000',
    '15.000 JPY',
    '1.200 $',
    'NT$1.200',
    'USD: 1.200',
    '₺1,234',
  ],
  wholeOrFraction: ['NTD.500', 'Tea.....5元', 'Tea,120元'],
  unclearScale: ['1萬25', '1.2萬5', '1億5千'],
  asideOrNegative: ['($5) + ($3)', 'Tea ($5)', '(25坪)'],
  roundOrNegative: ['¥1,200-'],
  dashOrMinus: ['Tea - $5', '紅茶-30元', 'Price:- Rs 500', '-\n120'],
  priceForSeveral: ['3/$5', '3/100元'],
  dateOrPhone: [
    '12 / 25 / 2024',
    '555-123-4567',
    '555.123.4567',
    '+886 2 2345 6789',
    '0912345678',
    '116/1/7',
    '2024-01',
    '2024-01-15',
    '25.12.24',
    '12:30',
    'Due 12/25/2024.',
  ],
  range: ['1,200 – 1,500', '10-20%', '10–20', '1-2萬', '10%-20%', '$10 to $20', '100~200元'],
  discount: ['$84.99 -15%', '84.99 -15%', '-20% $39.99', '$84.99 (15% off)'],
  mixedMarks: [['$5 + €3', '$', '€'], 'US$5 + 30元', '$5 kg', '€5 (USD)'],
  unitInSum: ['10 x 20 cm'],
  severalNumbers: [
    '(555)123-4567',
    '49.99(2.50)',
    '12 34',
    '12  500',
    '120 350 800',
    '$5 $6',
    '1 1/2',
    '19€99',
    'Was $49 Now $29',
    '紅茶 2 120元',
  ],
  scaleWord: [
    ['£1.2m', 'm'],
    ['5M', 'M'],
    ['5k', 'k'],
    ['Revenue ($m): 25', 'm'],
    ['單位(萬元): 120', '萬'],
    '單位萬元: 120',
    '以萬計: 5',
    '$1,200 (in thousands)',
    '5 € Mio',
    '12 k€',
    '5 M$',
    'TEUR: 25',
    '5 (k)',
  ],
  changingWord: [['minus $5', 'minus'], ['2²', '²'], '負 $5', '▲1,200円', '45.00 USD DR', '3塊半', '19€⁹⁹'],
  wordsBefore: [['sqrt 9', 'sqrt'], 'AED 100', 'You won 500', 'US$ elfu 1.2', 'Tea\t120'],
  wordsAfter: [['12 apples', 'apples'], ['25 m long', 'long'], '269 Kč', '25分鐘', '$5 off', '2(a+b)'],
  partOfUnit: [['25 m/min', 'm'], ['Sq. Yd: 200', 'Yd'], '200 (cu ft)', 'Speed (ft/s): 20', '時速100公里'],
  unknownBracket: [['Weight (st): 12', '(st)']],
  tooManyWords: [`${'a'.repeat(80)}: 5`, `5 € ${'word '.repeat(17)}`],
  notANumber: [['5!', '!'], ['½', '½'], ['2+2=4', '='], ['2^8', '^'], '[36]', 'Change: -about $5'],
  otherBase: ['0x10', '0b101'],
  separators: ['1,2,3', '1,23.4'],
  needsNumber: [['2**8', '×']],
  nothingToClose: ['2)', '5€)'],
  noNumber: ['', '  ', '$'],
  tooLarge: ['1e1000'],
  tooSmall: ['1e-99999999999999999999'],
  tooManyDigits: ['1'.repeat(35)],
  tooLong: [['1+'.repeat(501), '1,000'], '1'.repeat(1_000_000)],
};

describe.each(Object.entries(REFUSED))('%s', (reason, texts) => {
  const cases = texts
    .map((text) => [text].flat())
    .map(([text, ...details]) => [text.slice(0, 20), text, details]);
  test.each(cases)('refuses %j', (_start, text, details) => {
    expect(readPasted(text, DECIMAL)).toMatchObject(details.length > 0 ? { reason, details } : { reason });
  });
});

test.each([
  ['Sq Ft: 1,200', 'ft2'],
  ['1,200 sq. ft.', 'ft2'],
  ['坪數：32.5', 'ping'],
  ['800平方呎', 'ft2'],
  ['800呎', 'ft'],
  ['80㎡', 'm2'],
  ['Height (in): 70', 'in'],
  ['Weight in kg: 70', 'kg'],
  ['25 (lb)', 'lb'],
  ['2 gal', 'gal-us gal-uk'],
  ['5 pounds', 'GBP lb'],
  ['3公顷', 'ha'],
  ['$25 (CAD)', 'CAD'],
  ['C $25', 'CAD'],
  ['25 $ CA', 'CAD'],
  ['Price in euros: 5', 'EUR'],
  ['Price per kg: €5', 'EUR'],
  ['巧克力 NT$45', 'TWD'],
  ['日幣500元', 'JPY'],
  ['¥1,980', 'CNY JPY'],
  ['台币100', 'TWD'],
  ['100韩元', 'KRW'],
  ['Paid in full: 70', undefined],
  ['部分: 70', undefined],
  ['TOTAL DUE: 70', undefined],
])('%j counts %s', (text, meanings) => {
  const { tokens, mark } = readPasted(text, DECIMAL);
  expect(tokens).toBeDefined();
  expect(mark && [...mark.currencies, ...mark.units].join(' ')).toBe(meanings);
});

test('a letter that ends a name is no country', () => {
  expect(readPasted('Vitamin C $5', DECIMAL).mark.text).toBe('$');
});

test.each([
  ['₺100', '₺'],
  ['Price in ₺: 100', '₺'],
  ['AED: 100', 'AED'],
  ['Price in AED: 100', 'AED'],
  ['100 (AED)', 'AED'],
  ['AR$ 100', 'AR$'],
  ['ARS $100', 'ARS $'],
])('%j is in %s, which the app lacks', (copied, text) => {
  expect(readPasted(copied, DECIMAL)).toEqual({
    tokens: [...'100'],
    mark: { text, currencies: [], units: [] },
  });
});

test('on Area, 呎 is square feet', () => {
  expect(readPasted('800呎', DECIMAL, { unit: 'ping' }).mark.units).toEqual(['ft2']);
  expect(readPasted('800呎', DECIMAL, { unit: 'm' }).mark.units).toEqual(['ft']);
});

test.each([
  ['15.000', 'thousandsOrFraction'],
  ['2,375', 'thousandsOrFraction'],
  ['2,375 kg', 'thousandsOrFraction'],
  ['€1,659', 'thousandsOrFraction'],
  ['$2,375', '2,375'],
  ['Rp 15.000', '15,000'],
  ['0,375', '0.375'],
  ['1.234,5', '1,234.5'],
  ['1.234e+20', '1.234e+20'],
])('on a phone whose decimal mark is the comma, %j gives %s', (text, expected) => {
  expect(outcome(text, { decimalComma: true })).toBe(expected);
});

test('a bare 150.000 is not taken for 150 dong', () => {
  expect(outcome('150.000', { currency: 'VND' })).toBe('thousandsOrFraction');
  expect(outcome('150.000', { currency: 'USD' })).toBe('150');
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
  [16, 'Address: 0xff;', 'FF'],
  [16, 'axb', 'A×B'],
])('in base %d, %s is %s', (radix, text, input) => {
  expect(readPasted(text, INTEGER[radix])).toEqual({ tokens: [...input] });
});

test.each([
  [16, '0b1010', 'binOrHex'],
  [10, '10 20 30', 'severalNumbers'],
  [16, 'ff 1 abc', 'severalNumbers'],
  [16, '0x1 0x2', 'severalNumbers'],
  [10, '12/25/2024', 'dateOrPhone'],
  [16, '2027/1/7', 'dateOrPhone'],
  [16, '202-555-0123', 'dateOrPhone'],
  [8, '2027-01-07', 'dateOrPhone'],
  [10, '1.5', 'notWhole'],
  [10, '1,5', 'notWhole'],
  [10, '5%', 'notWhole'],
  [10, '12 apples', 'notWhole'],
  [16, 'aa:bb', 'notWhole'],
  [16, 'ff\naa', 'listOnBase'],
  [2, '1'.repeat(4097), 'tooLong'],
  [10, `0x${'f'.repeat(40_000)}`, 'tooLong'],
  [16, `a${'('.repeat(200_000)}: 5`, 'tooLong'],
  [16, `a${'('.repeat(40_000)}: 5`, 'tooManyWords'],
])('in base %d, a paste is refused by name (%#)', (radix, text, reason) => {
  expect(readPasted(text, INTEGER[radix]).reason).toBe(reason);
});

test('a digit that the base lacks is named', () => {
  expect(readPasted('19', INTEGER[8])).toMatchObject({ reason: 'notADigit', details: ['9', 'OCT'] });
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
      expect(outcome(valuePlain(exact))).toBe(valueText(exact));
      expect(outcome(valueText(exact))).toBe(valueText(exact));
    }),
  );
});

test('any text is read whole or refused with a cause', () => {
  const unit = fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...'01237') },
    { weight: 9, arbitrary: fc.constantFrom(...',. +-*/x()%e$€\n\t"[]_=:–萬千元茶', 'Rp', 'kg', 'Tea') },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 1 }) },
  );
  const significant = (text) => text.replace(/[^1-9]/g, '');
  fc.assert(
    fc.property(fc.string({ unit }), fc.constantFrom(DECIMAL, INTEGER[16]), (text, notation) => {
      const read = readPasted(text, notation);
      if (read.reason)
        return read.details.filter(Boolean).length >= ENGLISH.reasons[read.reason].split('#').length - 1;
      expect(read.tokens).not.toEqual([]);
      expect(isLine(toLine(read.tokens), notation)).toBe(true);
      // No digit is dropped, unless an exponent has made a piece of its number.
      if (!text.includes('e')) expect(significant(read.tokens.join(''))).toBe(significant(text));
    }),
    { numRuns: 3000 },
  );
});
