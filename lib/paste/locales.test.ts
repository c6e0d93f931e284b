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
    const amount = fc
      .tuple(fc.integer(), fc.nat(9))
      .map(([cents, cut]) => Math.trunc(cents / 10 ** cut) / 100);
    fc.assert(
      fc.property(fc.constantFrom(...formats), amount, (format, value) => {
        const { tokens, mark, reason } = readPasted(format.format(value), DECIMAL);
        const { maximumFractionDigits } = format.resolvedOptions();
        if (reason) return void expect([reason, maximumFractionDigits]).toEqual(['ambiguous', 0]);
        const written = Number(value.toLocaleString('en-US', { maximumFractionDigits, useGrouping: false }));
        expect(Number(tokens.join('').replace('−', '-'))).toBe(written);
        expect(mark.currencies).toContain(currency);
      }),
      { numRuns: 300 },
    );
  },
);

test('a short date of any of those locales is refused', () => {
  const formats = Object.values(HOMES)
    .join(' ')
    .split(' ')
    .flatMap((locale) => [{}, { dateStyle: 'short' }].map((style) => new Intl.DateTimeFormat(locale, style)));
  const date = fc.noBias(fc.date({ min: new Date(1990, 0), max: new Date(2060, 0), noInvalidDate: true }));
  fc.assert(
    fc.property(
      fc.tuple(fc.constantFrom(...formats), date).map(([format, day]) => format.format(day)),
      (text) => 'reason' in readPasted(text, DECIMAL),
    ),
    { numRuns: 3000 },
  );
});
