import { CURRENCY_CODES } from '@/constants/currencies';
import { DECIMAL } from '@/lib/expression/notation';
import { fc } from '@/test/support/editing';
import { readPasted } from './read';

const HOMES = {
  AUD: 'en-AU',
  BRL: 'pt-BR',
  CAD: 'en-CA fr-CA',
  CHF: 'de-CH fr-CH',
  CNY: 'zh-CN',
  DKK: 'da-DK',
  EUR: 'de-DE fr-FR nl-NL es-ES it-IT en-IE',
  GBP: 'en-GB',
  HKD: 'zh-HK',
  IDR: 'id-ID',
  INR: 'en-IN hi-IN',
  JPY: 'ja-JP',
  KRW: 'ko-KR',
  MXN: 'es-MX',
  MYR: 'ms-MY',
  NOK: 'nb-NO',
  NZD: 'en-NZ',
  PHP: 'en-PH',
  SEK: 'sv-SE',
  SGD: 'en-SG',
  THB: 'th-TH',
  TWD: 'zh-TW',
  USD: 'en-US',
  VND: 'vi-VN',
  ZAR: 'en-ZA',
};

const HOME_LOCALES = Object.values(HOMES).join(' ').split(' ');
const OTHER_LOCALES =
  'ar-AE ar-EG bg-BG cs-CZ de-AT el-GR es-AR es-CL fa-IR fi-FI he-IL hu-HU pl-PL pt-PT ro-RO ru-RU sw-KE ta-IN tr-TR uk-UA'.split(
    ' ',
  );

const amount = fc.tuple(fc.integer(), fc.nat(9)).map(([cents, cut]) => Math.trunc(cents / 10 ** cut) / 100);
const numberOf = (tokens) => Number(tokens.join('').replace('−', '-'));

function asWritten(value, format) {
  const { maximumFractionDigits } = format.resolvedOptions();
  return Number(value.toLocaleString('en-US', { maximumFractionDigits, useGrouping: false }));
}

test.each(CURRENCY_CODES)(
  '%s, as Intl writes it at home and in the US, is read as itself or refused as ambiguous',
  (currency) => {
    const formats = [...HOMES[currency].split(' '), 'en-US'].flatMap((locale) =>
      ['standard', 'accounting'].flatMap((currencySign) =>
        [{}, { maximumFractionDigits: 0 }].map(
          (digits) => new Intl.NumberFormat(locale, { style: 'currency', currency, currencySign, ...digits }),
        ),
      ),
    );
    fc.assert(
      fc.property(fc.constantFrom(...formats), amount, (format, value) => {
        const { tokens, mark, reason } = readPasted(format.format(value), DECIMAL);
        const { maximumFractionDigits } = format.resolvedOptions();
        if (reason) return void expect([reason, maximumFractionDigits]).toEqual(['thousandsOrFraction', 0]);
        expect(numberOf(tokens)).toBe(asWritten(value, format));
        expect(mark.currencies).toContain(currency);
      }),
      { numRuns: 100 },
    );
  },
);

test('a price in any locale and style is read as itself, in no other currency, or refused', () => {
  /** Two digits survive the rounding of compact notation. */
  const round = fc
    .tuple(fc.integer({ min: -99, max: 99 }), fc.nat(12))
    .map(([lead, power]) => lead * 10 ** power);
  const price = fc.oneof(
    fc.tuple(fc.constantFrom({}, { maximumFractionDigits: 0 }, { minimumFractionDigits: 2 }), amount),
    fc.tuple(fc.constant({ notation: 'compact' }), round),
  );
  const style = fc.record({
    currency: fc.constantFrom(...CURRENCY_CODES),
    currencyDisplay: fc.constantFrom('symbol', 'narrowSymbol', 'code', 'name'),
    currencySign: fc.constantFrom('standard', 'accounting'),
  });
  const locale = fc.constantFrom(...HOME_LOCALES, ...OTHER_LOCALES);
  const numRuns = 3000;
  let taken = 0;
  fc.assert(
    fc.property(fc.noBias(fc.tuple(locale, style, price)), ([tag, options, [precision, value]]) => {
      const format = new Intl.NumberFormat(tag, { style: 'currency', ...options, ...precision });
      const text = format.format(value);
      const { tokens, mark, reason } = readPasted(text, DECIMAL);
      if (reason) return;
      taken++;
      const isItsCurrency =
        mark.currencies.includes(options.currency) || mark.currencies.length + mark.units.length === 0;
      expect([text, numberOf(tokens), isItsCurrency]).toEqual([text, asWritten(value, format), true]);
    }),
    { numRuns },
  );
  expect(taken).toBeGreaterThan(numRuns / 3);
});

test('a short date of any currency’s home is refused', () => {
  const formats = HOME_LOCALES.flatMap((locale) =>
    [{}, { dateStyle: 'short' }].map((style) => new Intl.DateTimeFormat(locale, style)),
  );
  const date = fc.noBias(fc.date({ min: new Date(1990, 0), max: new Date(2060, 0), noInvalidDate: true }));
  fc.assert(
    fc.property(
      fc.tuple(fc.constantFrom(...formats), date).map(([format, day]) => format.format(day)),
      (text) => 'reason' in readPasted(text, DECIMAL),
    ),
    { numRuns: 3000 },
  );
});
