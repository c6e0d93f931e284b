import { readAmount } from '@/lib/expression/amount';
import { valuePlain } from '@/lib/expression/figure';
import { readCases } from '@/test/support/cases';
import { digits, fc } from '@/test/support/editing';
import { valueWords } from './expressions';
import { LANGUAGES } from './languages';

const words = (value, code, mode = 'fluent') =>
  valueWords({ language: LANGUAGES[code], mode }, readAmount(value));

test.each(readCases('readout'))('%s', (shown, ...expected) => {
  const value = shown.replaceAll(',', '').replace('−', '-');
  expect([
    words(value, 'en'),
    words(value, 'zh'),
    words(value, 'en', 'char'),
    words(value, 'zh', 'char'),
  ]).toEqual(expected);
});

test.each([
  ['20002', 'twenty thousand two', '兩萬零二'],
  ['100020000', 'one hundred million twenty thousand', '一億零兩萬'],
  ['100001000', 'one hundred million one thousand', '一億零一千'],
  ['1100000', 'one million one hundred thousand', '一百一十萬'],
  ['0.033333333333333333333', 'about zero point zero three three three three', '約零點零三三三三'],
  ['0.99999999999999912345', 'about one', '約一'],
  ['0.99999999999999999999', 'one', '一'],
  ['9.99999999999912345678e20', 'about one times ten to the power of twenty-one', '約一乘以十的二十一次方'],
  [
    '33333333.33333333333',
    'thirty-three million three hundred thirty-three thousand three hundred thirty-three point three three three three three three three three',
    '三千三百三十三萬三千三百三十三點三三三三三三三三',
  ],
])('%s is read fluently', (value, english, chinese) => {
  expect([words(value, 'en'), words(value, 'zh')]).toEqual([english, chinese]);
});

const ONES =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const POWERS = { thousand: 3n, million: 6n, billion: 9n, trillion: 12n, quadrillion: 15n };

function hearEnglish(text) {
  let [total, group] = [0n, 0n];
  for (const word of text.split(/[ -]/)) {
    if (word in POWERS) [total, group] = [total + group * 10n ** POWERS[word], 0n];
    else if (word === 'hundred') group *= 100n;
    else if (TENS.includes(word)) group += BigInt(20 + 10 * TENS.indexOf(word));
    else if (ONES.includes(word)) group += BigInt(ONES.indexOf(word));
    else throw new Error(`Unknown word "${word}"`);
  }
  return total + group;
}

const HAN = '零一二三四五六七八九';

/** Hears as a native does: a last digit with no 零 before it takes the next place down, so 一百一 is 110. */
function hearChinese(text) {
  expect(text).not.toMatch(/零零|.零$|^零.|^一十|二[百千]|兩十|兩$|零[十百千萬億兆]/);
  const places = { 十: 10n, 百: 100n, 千: 1000n };
  const scales = { 萬: 10n ** 4n, 億: 10n ** 8n, 兆: 10n ** 12n };
  let [total, group, digit, nextPlace] = [0n, 0n, 0n, 1n];
  for (const character of text.replace(/^十/, '一十').replaceAll('兩', '二')) {
    if (character in places) {
      [group, digit, nextPlace] = [group + digit * places[character], 0n, places[character] / 10n];
    } else if (character in scales) {
      [total, group, digit, nextPlace] = [
        total + (group + digit * nextPlace) * scales[character],
        0n,
        0n,
        1000n,
      ];
    } else if (character === '零') nextPlace = 1n;
    else digit = BigInt(HAN.indexOf(character));
  }
  return total + group + digit * nextPlace;
}

const number = fc
  .tuple(fc.boolean(), digits(1, 16), fc.nat(16))
  .map(([negative, all, split]) =>
    valuePlain(readAmount(`${negative ? '-' : ''}${all.slice(0, split + 1)}.${all.slice(split + 1)}0`)),
  );

test.each([
  ['en', 'negative ', ' point ', hearEnglish, (text) => text.split(' ').map((word) => ONES.indexOf(word))],
  ['zh', '負', '點', hearChinese, (text) => [...text].map((character) => HAN.indexOf(character))],
])('fluent %s parses back to the same number', (code, minus, point, hearWhole, hearDigits) => {
  fc.assert(
    fc.property(number, (value) => {
      const said = words(value, code);
      const [whole, fraction] = said.replace(minus, '').split(point);
      const heard = `${said.startsWith(minus) ? '-' : ''}${hearWhole(whole)}${fraction ? `.${hearDigits(fraction).join('')}` : ''}`;
      expect(heard).toBe(value);
    }),
    { numRuns: 3000 },
  );
});

test.each([
  ['en', [...ONES.slice(0, 10), 'point', 'negative']],
  ['zh', [...HAN, '點', '負']],
])('character mode in %s says exactly the shown digits', (code, names) => {
  fc.assert(
    fc.property(number, (value) => {
      const said = words(value, code, 'char').split(/, |[ ，]/);
      expect(said.map((word) => '0123456789.-'[names.indexOf(word)] ?? '?').join('')).toBe(value);
    }),
  );
});
