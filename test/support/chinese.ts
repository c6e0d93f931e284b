import { CURRENCY_CODES } from '@/constants/currencies';
import { RATES_CREDIT } from '@/constants/provider';

const STAYS = [
  ...CURRENCY_CODES,
  ...'AC BIN OCT DEC HEX A B C D E F mm cm m km in ft yd mi s h mph mg g kg t oz lb mL L ha'.split(' '),
];

/** The words in Latin letters that a Chinese interface should not have. */
export const englishIn = (text) =>
  (
    text
      .replace(RATES_CREDIT.text, '')
      .replace(/#[\dA-F]+|0x/g, '')
      .match(/[A-Za-z]+/g) ?? []
  ).filter((word) => !STAYS.includes(word));
