import { CURRENCY_CODES } from '@/constants/currencies';

/** Prices in these are whole, so a dot beside the sign can only group thousands. */
const DOT_GROUPING = String.raw`Rp\.?|₫|đ|VNĐ|IDR|VND`;
/** With these, some people write 1.234 for a thousand and some for a fraction. */
const DOT_UNSURE = String.raw`€|EUR|R\$|BRL|kr\.?|DKK|NOK|SEK|₺|[歐欧]元`;
const OTHER = [
  String.raw`(?:NT|US|HK|NZ|SG|AU|CA|MX|Mex|S|A|C)?\$|(?:JP|CN)?¥|[£₩₱₹฿₽₪]`,
  String.raw`NTD?|RMB?|Rs\.?|Fr\.?|R(?= ?\d)|${CURRENCY_CODES.join('|')}`,
  '新?[台臺]幣|人民[幣币]|港[幣币元]|美[元金]|日[圓元幣]|韓[元圓]|英鎊|元整?|[圓円塊块원]',
].join('|');

/** Sticky. A sign stands clear of any letter after it, `x` for times apart. */
export const CURRENCY_SIGN = new RegExp(`(?:${DOT_GROUPING}|${DOT_UNSURE}|${OTHER})(?![a-wyz])`, 'iy');

export const DOT_GROUPING_BEFORE = new RegExp(`(?:${DOT_GROUPING}) ?-?$`, 'i');
export const DOT_GROUPING_AFTER = new RegExp(`^ ?(?:${DOT_GROUPING})`, 'i');

/** Finds a currency whose users group with dots. */
export const DOT_CURRENCY = new RegExp(`${DOT_GROUPING}|${DOT_UNSURE}`, 'i');
