import { CURRENCY_CODES } from '@/constants/currencies';
import { UNIT_IDS } from '@/constants/units';
import { ENGLISH } from '@/constants/words/en';
import { pickerOrder, withCurrency, withRecent } from './currencyRows';
import { readAmount } from './expression/amount';
import { calculate } from './expression/decimal';
import { figureText } from './expression/figure';
import { exchange, moneyPlain, moneyText, toMoney, unitRate } from './money';
import { fetchTime, needsRefresh, needsWarning } from './rates';
import { currencyOption, search, unitOption } from './search';

const snapshot = {
  base: 'USD',
  rates: { USD: '1', JPY: '150', INR: '83' },
  fetchedAt: new Date(2025, 0, 2, 9, 5).toISOString(),
};

test.each([
  ['1152', 2, '1,152.00', '1152.00'],
  ['1.005', 2, '1.01', '1.01'],
  ['-1234.56789', 4, '−1,234.5679', '-1234.5679'],
  ['0', 2, '0.00', '0.00'],
  ['0.004', 2, '< 0.01', '0.004'],
  ['0.00004', 4, '< 0.0001', '0.00004'],
  ['-0.004', 2, '> −0.01', '-0.004'],
  ['9999999999999999.999', 2, '1e+16', '1e+16'],
])('%s to %d places shows %s and copies %s', (value, decimals, text, plain) => {
  const money = toMoney(readAmount(value), decimals);
  expect([moneyText(money), moneyPlain(money)]).toEqual([text, plain]);
});

test('a cross rate goes through the dollar, and rounds once', () => {
  const exchanged = (input, from, to) =>
    exchange(calculate([...input]), from, to, snapshot).value?.value.toString();
  expect(exchanged('100', 'JPY', 'INR')).toBe('55.33333333333333333333333333333333');
  expect(exchanged('0.75', 'JPY', 'USD')).toBe('0.005');
  expect(exchanged('1', 'USD', 'EUR')).toBeUndefined();
});

test.each([
  ['1÷3×3−0.455', '0.55'],
  ['0.5449999999999999999999999999999999', '0.54'],
])('%s rounds as a half cent only if rounding moved it from one', (input, shown) => {
  expect(moneyText(toMoney(calculate([...input]).value, 2))).toBe(shown);
});

test.each([
  [0, false, false],
  [60, false, false],
  [61, true, false],
  [24 * 60, true, false],
  [24 * 60 + 1, true, true],
  [-1, true, true],
])('at %d minutes old, refresh is %s and warning is %s', (minutes, refresh, warning) => {
  const now = Date.parse(snapshot.fetchedAt) + minutes * 60_000;
  expect([needsRefresh(snapshot, now), needsWarning(snapshot, now)]).toEqual([refresh, warning]);
});

test('the footer gives the date unless it is today', () => {
  expect(fetchTime(snapshot, +new Date(2025, 0, 2, 23), 'en-US')).toMatch(/^9:05\sAM$/);
  expect(fetchTime(snapshot, +new Date(2025, 0, 3, 0), 'en-US')).toMatch(/^Jan 2, 2025, 9:05\sAM$/);
});

test.each([
  ['JPY', 'USD', '0.006667'],
  ['JPY', 'INR', '0.5533'],
  ['USD', 'VND', '25,413'],
])('the rate from %s to %s shows as %s', (from, to, text) => {
  expect(figureText(unitRate(from, to, { rates: { ...snapshot.rates, VND: '25412.7' } }))).toBe(text);
});

test('choosing a currency from another row swaps the rows', () => {
  const rows = { primary: 'USD', secondaries: ['TWD', 'JPY'] };
  expect(withCurrency(rows, 'TWD', 'EUR')).toEqual({ primary: 'USD', secondaries: ['EUR', 'JPY'] });
  expect(withCurrency(rows, 'JPY', 'USD')).toEqual({ primary: 'JPY', secondaries: ['TWD', 'USD'] });
});

test('the five most recent lead the picker, then the rest by code', () => {
  const order = pickerOrder(['EUR', 'ZAR', 'JPY', 'AUD', 'THB', 'KRW', 'JPY'].reduce(withRecent, []));
  expect(order.slice(0, 5)).toEqual(['JPY', 'KRW', 'THB', 'AUD', 'ZAR']);
  expect(order.slice(5)).toEqual([...order.slice(5)].sort());
  expect(order).toHaveLength(25);
});

test.each([
  [' ｔｗｄ ', 'TWD'],
  ['DOLLAR taiwan', 'TWD'],
  ['臺幣', 'TWD'],
  ['Thailand', 'THB'],
  ['China', 'CNY'],
  ['UK', 'GBP gal-uk'],
  ['RMB', 'CNY'],
  ['euros', 'EUR'],
  ['日幣', 'JPY'],
  ['美金', 'USD'],
  ['台币', 'TWD'],
  ['韩元', 'KRW'],
  ['英镑', 'GBP'],
  ['feet', 'ft ft2'],
  ['square meters', 'm2 cm2 km2'],
  ['m3', 'm3'],
  ['公斤', 'kg'],
])('a search for %j finds %s', (query, ids) => {
  const options = [
    ...CURRENCY_CODES.map((code) => currencyOption(code, ENGLISH)),
    ...UNIT_IDS.map((id) => unitOption(id, ENGLISH)),
  ];
  expect(
    search(options, query)
      .map(({ id }) => id)
      .join(' '),
  ).toBe(ids);
});
