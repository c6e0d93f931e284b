import { CURRENCY_CODES } from '@/constants/currencies';
import { UNIT_IDS } from '@/constants/units';
import { readAmount } from '@/lib/expression/amount';
import { toFigure } from '@/lib/expression/figure';
import { DECIMAL } from '@/lib/expression/notation';
import { toMoney } from '@/lib/money';
import { typed } from '@/test/support/editing';
import { integerWords, measureWords, moneyWords } from './conversions';
import { eventWords } from './events';
import { readBack } from './readBack';
import { digitPosition, spokenDigit } from './highlight';
import { LANGUAGES } from './languages';
import { splitAtPauses } from './split';
import { findVoice } from './voices';

const both = (script, mode = 'fluent') =>
  [LANGUAGES.en, LANGUAGES.zh].map((language) => script({ language, mode }));

test.each([
  ['2', 'two', '二'],
  ['2 +', 'plus', '加'],
  ['2 −', 'minus', '減'],
  ['2 ×', 'times', '乘以'],
  ['2 ÷', 'divided by', '除以'],
  ['2 =', 'equals', '等於'],
  ['.', 'point', '點'],
  ['(', 'open parenthesis', '左括號'],
  ['( 2 )', 'close parenthesis', '右括號'],
  ['2 %', 'percent', '百分比'],
  ['2 × −', 'negative', '負'],
  ['2 ±', 'negative', '負'],
  ['2 ± ±', 'positive', '正'],
  ['AC', 'all clear', '歸零'],
  ['5 ⌫', 'delete five', '刪除五'],
  ['6 × 6 = + ⌫ ⌫', 'delete thirty-six', '刪除三十六'],
  ['5 = ⌫', 'edit', '編輯'],
  ['5 ←', 'five', '五'],
  [')', 'not allowed, needs a number first', '無效，前面要有數字'],
])('the last key of %s', (script, ...expected) => {
  expect(both((style) => eventWords(style, typed(script), DECIMAL))).toEqual(expected);
});

const line = (input) => (style) =>
  readBack(input)
    .map(({ words }) => words(style))
    .join('');

test.each([
  ['', 'zero', '零'],
  ['200×5%', 'two hundred times five percent equals ten', '兩百乘以百分之五等於十'],
  [
    '3−−1.50',
    'three, minus negative one point five zero equals four point five',
    '三，減負一點五零等於四點五',
  ],
  [
    '(5)%',
    'open parenthesis five close parenthesis percent equals zero point zero five',
    '左括號五右括號百分比等於零點零五',
  ],
  ['1÷0', 'one divided by zero, cannot divide by zero', '一除以零，不能除以零'],
  ['12+', 'twelve, plus, so far twelve', '十二，加，目前十二'],
  ['1.23.4', 'one point two three point four, incomplete expression', '一 點 二 三 點 四，算式不完整'],
  [
    '10000000000000000×',
    'one zero, zero zero zero, zero zero zero, zero zero zero, zero zero zero, zero zero zero times, so far one times ten to the power of sixteen',
    '一 零，零 零 零，零 零 零，零 零 零，零 零 零，零 零 零乘以，目前一乘以十的十六次方',
  ],
])('the line %j', (input, ...expected) => {
  expect(both(line(input))).toEqual(expected);
});

test('a line by character', () => {
  expect(both(line('120+[3]'), 'char')).toEqual([
    'one two zero, plus three equals one two three',
    '一 二 零，加 三 等於 一 二 三',
  ]);
});

test.each([
  ['TWD', '1152', 'one thousand one hundred fifty-two New Taiwan dollars', '新台幣一千一百五十二元'],
  ['USD', '1', 'one US dollar', '一美元'],
  ['USD', '2', 'two US dollars', '兩美元'],
  ['JPY', '2.5', 'two point five Japanese yen', '二點五日圓'],
  ['NZD', '0.001', 'less than zero point zero one New Zealand dollars', '小於紐幣零點零一元'],
])('%s %s', (code, value, ...expected) => {
  expect(both((style) => moneyWords(style, code, { value: toMoney(readAmount(value), 2) }))).toEqual(
    expected,
  );
});

test('by character, money keeps its trailing zeros', () => {
  expect(both((style) => moneyWords(style, 'TWD', { value: toMoney(readAmount('12'), 2) }), 'char')).toEqual([
    'one two point zero zero New Taiwan dollars',
    '新台幣 一 二 點 零 零 元',
  ]);
});

test.each([
  ['ping', '2', 'two ping', '兩坪'],
  ['ft', '1', 'one foot', '一英尺'],
  ['ft', '5280', 'five thousand two hundred eighty feet', '五千兩百八十英尺'],
  [
    'kmh',
    '3.33333333333333',
    'about three point three three three three kilometres per hour',
    '約每小時三點三三三三公里',
  ],
  ['gal-us', '12', 'twelve US gallons', '十二美制加侖'],
])('%s %s', (id, value, ...expected) => {
  expect(both((style) => measureWords(style, id, { value: toFigure(readAmount(value), 12) }))).toEqual(
    expected,
  );
});

test('every currency and unit has a phrase of its own with a place for the number', () => {
  for (const { currency, unit } of Object.values(LANGUAGES)) {
    const phrases = [
      ...CURRENCY_CODES.map((code) => currency(code, false)),
      ...UNIT_IDS.map((id) => unit(id, false)),
    ];
    expect(new Set(phrases).size).toBe(phrases.length);
    expect(phrases.filter((phrase) => !/^[^#\d]*#[^#\d]+$/.test(phrase))).toEqual([]);
  }
});

test.each([
  [2, 5n, 'binary, one zero one', '二進位，一 零 一'],
  [16, 0x12a3n, 'hexadecimal, one two, A, three', '十六進位，一 二，A，三'],
  [16, -0xa1n, 'hexadecimal, negative, A, one', '十六進位，負，A，一'],
  [10, -255n, 'negative two hundred fifty-five', '負兩百五十五'],
])('base %d', (radix, integer, ...expected) => {
  expect(both((style) => integerWords(style, radix, { value: { integer, truncated: false } }))).toEqual(
    expected,
  );
});

test.each([
  ['en', 'equals one, two three four point five', ['equals', 'one', 'two', 'point', 'five']],
  ['zh', '等於 一，二 三 四 點 五', ['等於', '一', '二', '點', '五']],
])('a word boundary in %s finds its digit on the display', (code, text, spoken) => {
  const found = spoken.map((word) => spokenDigit(text.slice(text.indexOf(word)), LANGUAGES[code]));
  expect(found.map((digit) => (digit === undefined ? null : digitPosition('1,234.5', digit)))).toEqual([
    null,
    0,
    2,
    null,
    6,
  ]);
});

test.each([
  ['zh', ['zh-CN', 'zh-TW'], 'zh-TW'],
  ['zh', ['zh-CN', 'zh_TW'], 'zh_TW'],
  ['zh', ['zh-CN', 'zh-Hant-TW'], 'zh-Hant-TW'],
  ['zh', ['zh-CN', 'cmn-TW'], 'cmn-TW'],
  ['zh', ['zh-CN', 'zho-TWN'], 'zho-TWN'],
  ['zh', ['zh-HK', 'zh-CN'], 'zh-CN'],
  ['zh', ['zh-HK', 'yue-HK', 'zh-Hant-HK', 'zho-HKG', 'zh-yue', 'en-US'], undefined],
  ['en', ['en-GB', 'en_us'], 'en_us'],
  ['en', ['en-GB', 'eng-US'], 'eng-US'],
  ['en', ['es-US', 'en-GB'], 'en-GB'],
])('the %s voice among %j', (code, tags, best) => {
  const voices = tags.map((language) => ({ language, identifier: language }));
  expect(findVoice(voices, LANGUAGES[code])?.language).toBe(best);
});

test('a long text splits at pauses, and loses nothing', () => {
  expect(splitAtPauses('one two, three four, five', 12)).toEqual(['one two,', ' three four,', ' five']);
  expect(splitAtPauses('一加一加一', 2)).toEqual(['一加', '一加', '一']);
});
