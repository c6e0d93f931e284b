import type DecimalJs from 'decimal.js';
import { Decimal } from '@/lib/expression/amount';

/** Largest first. */
const POWERS = Object.entries({ 億: 8, 亿: 8, 萬: 4, 万: 4, 千: 3, 百: 2 });

export const SCALE_SIGN = new RegExp(`[${POWERS.map(([sign]) => sign).join('')}]`);

/** `above` is the power of the sign that this text follows. */
function valueOf(text: string, above?: number): DecimalJs | undefined {
  const scale = POWERS.find(([sign]) => text.includes(sign));
  if (!scale) {
    if (!text) return undefined;
    if (above === undefined) return new Decimal(text);
    // 3萬5 is 35,000 and 3萬500 is 30,500, but people mean either 12,500 or 10,025 by 1萬25.
    if (text.length === 1) return new Decimal(`${text}e${above - 1}`);
    return /^\d+$/.test(text) && text.length >= (above === 4 ? 3 : above) ? new Decimal(text) : undefined;
  }

  const [sign, power] = scale;
  // By 1億5千 people mostly mean 1億5千萬.
  if (above === 8 && power < 4) return undefined;
  const split = text.indexOf(sign);
  const head = valueOf(text.slice(0, split));
  if (!head) return undefined;
  const tail = split === text.length - 1 ? new Decimal(0) : valueOf(text.slice(split + 1), power);
  if (!head.isInteger() && !tail?.isZero()) return undefined;
  return tail?.lt(`1e${power}`) ? head.times(`1e${power}`).plus(tail) : undefined;
}

/** Writes out a number such as `1.2萬` or `1億2千萬`; undefined if it has no one meaning. */
export const withoutScales = (number: string): string | undefined =>
  /^[\d.]+$/.test(number) ? number : valueOf(number.replaceAll(' ', ''))?.toFixed();
