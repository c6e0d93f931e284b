import type { CurrencyCode } from '@/constants/currencies';
import { Decimal, inProportion, readAmount, toAmount, type Amount } from './expression/amount';
import { inRange } from './expression/decimal';
import type { Outcome } from './expression/evaluate';
import {
  figurePlain,
  figureText,
  toFigure,
  toFixedFigure,
  valuePlain,
  type Figure,
} from './expression/figure';
import { memoizeEach } from './memoize';
import type { RateSnapshot } from './rates';

export interface Money {
  /** Unrounded. */
  amount: Amount;
  figure: Figure;
  /** Whether the amount would round to zero, so that `figure` is the smallest one that shows. */
  tiny: boolean;
}

/** An exchange that cannot be made, and the currency at fault. */
export interface NoRate {
  value?: undefined;
  fault: 'noRate';
  lacking: CurrencyCode;
}

const readRate = memoizeEach(readAmount);

/** `amount` in another currency. */
export function exchange(
  amount: Outcome<Amount>,
  from: CurrencyCode,
  to: CurrencyCode,
  snapshot: RateSnapshot | null,
): Outcome<Amount> | NoRate {
  if (from === to) return amount;
  const fromRate = snapshot?.rates[from];
  const toRate = snapshot?.rates[to];
  if (!fromRate || !toRate) return { fault: 'noRate', lacking: snapshot && !fromRate ? from : to };
  return amount.fault ? amount : inRange(inProportion(amount.value, readRate(toRate), readRate(fromRate)));
}

const RATE_DIGITS = 4;

/** What 1 of a currency is worth in another. */
export function unitRate(
  from: CurrencyCode,
  to: CurrencyCode,
  snapshot: RateSnapshot | null,
): Figure | undefined {
  const { value } = exchange({ value: readRate('1') }, from, to, snapshot);
  return value && toFigure(value, RATE_DIGITS);
}

export function toMoney(amount: Amount, decimals: number): Money {
  const figure = toFixedFigure(amount, decimals);
  if (amount.value.isZero() || /[1-9]/.test(figure.whole + figure.fraction))
    return { amount, figure, tiny: false };
  const least = toAmount(amount.value.toDecimalPlaces(decimals, Decimal.ROUND_UP));
  return { amount, figure: toFixedFigure(least, decimals), tiny: true };
}

export const moneyText = ({ figure, tiny }: Money): string =>
  (tiny ? (figure.negative ? '> ' : '< ') : '') + figureText(figure);

/** "< 0.01" is not a number, so a tiny amount is copied as its value. */
export const moneyPlain = ({ amount, figure, tiny }: Money): string =>
  tiny ? valuePlain(amount) : figurePlain(figure);
