import { DECIMAL } from '@/lib/expression/notation';
import { RECEIPT } from '@/test/support/cases';
import { readPasted } from './read';

const read = (text) => readPasted(text, DECIMAL);

describe.each(['\n', '\r\n', '\r', '\u2028'])('a column whose lines end in %j', (ending) => {
  test.each([
    ['bare numbers', '120\n1,290.50\n-85'],
    ['empty rows', '\n120\n\n\n1,290.50\n \n-85\n\n'],
    ['a heading and names', 'Item\tPrice\nTea\t120\nCake\t1,290.50\nRefund\t-85\n'],
    ['a title above the heading', 'Lunch (Friday)\t\n\t\nItem\tTotal\nTea\t120\nCake\t1,290.50\nRefund\t-85'],
    ['trailing tabs', '120\t\t\n1,290.50\t\t\n\t\t\n-85\t\t\n'],
    ['a missing name, and a note', '\t120\tpaid\nCake\t1,290.50\t\nRefund\t-85'],
    ['quoted cells', '"Price"\n"120"\n"1,290.50"\n""\n"-85"'],
    [
      'breaks, commas and quotes within cells',
      '"Unit\nprice"\n"120"\t"Tea,\nlarge"\n1,290.50\t"The ""big""\tone"\n-85',
    ],
    ['an account’s brackets and zero', ' 120 \n - \n 1,290.50 \n (85)'],
    ['full-width digits', '\uFEFF１２０\n１，２９０．５０\n－８５'],
    ['names on the lines above', '千層蛋糕\n120\nEuro trip\n1,290.50\nRefund\n-85'],
    ['labels', '• Tea (large): 120\n• 千層蛋糕：1,290.50\n• Refund: -85'],
  ])('is a sum, with %s', (_form, text) => {
    expect(read(text.replaceAll('\n', ending))).toEqual({ tokens: [...'120+1290.50−85'], count: 3 });
  });
});

test('a column of 100 amounts is the sum that typing them gives', () => {
  const amounts = [...RECEIPT, ...RECEIPT, ...RECEIPT, ...RECEIPT];
  expect(read(amounts.join('\r\n'))).toEqual({ tokens: [...amounts.join('+')], count: 100 });
});

test.each([
  ['100\t200', '100+200'],
  ['100\n-200', '100−200'],
  ['+$250\n-$40\n+$10', '250−40+10'],
  ['45.00-\n12.00\n30.00-', '−45.00+12.00−30.00'],
  ['19,99 €*\n5,99 €*\n2,50 €*', '19.99+5.99+2.50'],
  ['Rp 15.000\nRp 20.000\nRp 500', '15000+20000+500'],
  ['Jan\tFeb\tMar\n120\t85\t30', '120+85+30'],
  ['Dim sum\t120\n米\t85', '120+85'],
  ['一\t120\n二\t85\n大千\t5', '120+85+5'],
  ['50\n20\n0\n20', '50+20+0+20'],
])('%j is %s', (text, sum) => {
  expect(read(text).tokens).toEqual([...sum]);
});

test.each([
  ['Price (EUR)\n1\n2\n7', 'EUR'],
  ['Costs in yen\nItem\tPrice\nTea\t1\nCake\t2', 'JPY'],
  ['NT$1\n$2\n7元', 'TWD'],
  ['1\tGBP\n2\tGBP\n7\tGBP', 'GBP'],
  ['坪數\n1\n2\n7', 'ping'],
  ['1 kg\n2 kg\n7公斤', 'kg'],
  ['AED\n1\n2\n7', ''],
  ['Euro trip\t1\nRice per kg\t2', undefined],
])('%j counts %s', (text, meanings) => {
  const { count, mark } = read(text);
  expect([count > 1, mark?.currencies.concat(mark.units).join()]).toEqual([true, meanings]);
});

test.each([
  ['$124.95\n$99.00', 'twoAmounts', []],
  ['原價\n1,290\n特價\n990', 'twoAmounts', []],
  ['$\n19\n99', 'twoAmounts', []],
  ['Tea\t2\t120', 'rowWithWords', []],
  ['2\t120\n3\t85', 'severalColumns', []],
  ['120\t\n\t85\n30\t', 'severalColumns', []],
  ['Tea\t120\nCake\t85\nGrand total\t215', 'ownTotal', ['Grand total']],
  ['茶\t120\n蛋糕\t85\n合計\t215', 'ownTotal', ['合計']],
  ['Net\tTax\tTotal\n100\t5\t106', 'ownTotal', ['Total']],
  ['120\n-20\n100', 'ownTotal', ['100']],
  ['120\n85\n205\n10\n215', 'ownTotal', ['215']],
  ['$1\n€2\n$7', 'mixedMarks', ['$', '€']],
  ['1\tUSD\n2\tEUR\n7\tUSD', 'mixedMarks', ['USD', 'EUR']],
  ['$1\n2\n$7', 'partlyMarked', ['2']],
  ['單位：萬元\n1\n2\n7', 'scaleWord', ['萬']],
  ['1\n2\n7\n(in thousands)', 'scaleWord', ['thousands']],
  ['1.00\tCR\n2.00\tDR\n7.00\tCR', 'changingWord', ['DR']],
  ['500円\n▲200円\n700円', 'changingWord', ['▲']],
  ['Weight (st)\n1\n2\n7', 'unknownBracket', ['(st)']],
  ['Costs 2026\n1\n2\n7', 'notAnAmount', ['Costs 2026']],
  ['120\n85\n10%', 'notAnAmount', ['10%']],
  ['120\n×\n3\n5', 'notAnAmount', ['×']],
  ['1\n#N/A\n2\n7', 'notAnAmount', ['#N/A']],
  ['1\n2+3\n7', 'notAnAmount', ['2+3']],
  ['2027/1/7\n2027/1/8', 'dateOrPhone', ['2027/1/7']],
  ['- 120\n- 85\n- 30', 'dashOrMinus', ['- 120']],
  ['120\n-\n85', 'dashOrMinus', ['120 - 85']],
  ['12,50\n1.200\n3,00', 'thousandsOrFraction', ['1.200']],
])('%j is refused: %s', (text, reason, details) => {
  expect(read(text)).toMatchObject({ reason, details });
});

test('a column that outgrows an expression is refused', () => {
  expect(read('1234\n'.repeat(201)).reason).toBe('tooLong');
});

test.each(['Amount due', '應付金額', '總共'])('a receipt is not added to its row named %s', (name) => {
  expect(readPasted(`Rice\t120\nTea\t45\n${name}\t165\nCash\t200\nChange\t35`, DECIMAL).reason).toBe(
    'ownTotal',
  );
});
