import type { CurrencyCode } from '@/constants/currencies';
import { SHOWN_DIGITS } from '@/constants/limits';
import { Decimal, scale } from './expression/decimal';
import type { Outcome } from './expression/evaluate';
import { figureFrom, figurePlain, figureText, toFigure, valuePlain, type Figure } from './expression/figure';
import type { RateSnapshot } from './rates';

export interface Money {
  /** Unrounded. */
  value: string;
  figure: Figure;
  /** Whether the value would round to zero, so that `figure` is the smallest amount that shows. */
  tiny: boolean;
}

/** `amount` in another currency, or null if either has no rate. */
export function exchange(
  amount: Outcome<string>,
  from: CurrencyCode,
  to: CurrencyCode,
  snapshot: RateSnapshot | null,
): Outcome<string> | null {
  if (from === to) return amount;
  const fromRate = snapshot?.rates[from];
  const toRate = snapshot?.rates[to];
  if (!fromRate || !toRate) return null;
  return amount.fault ? amount : scale(amount.value, toRate, fromRate);
}

export function toMoney(value: string, decimals: number): Money {
  const exact = new Decimal(value);
  let shown = exact.toDecimalPlaces(decimals);
  if (shown.e >= SHOWN_DIGITS) return { value, figure: toFigure(value), tiny: false };
  const tiny = shown.isZero() && !exact.isZero();
  if (tiny) shown = exact.toDecimalPlaces(decimals, Decimal.ROUND_UP);
  return { value, figure: figureFrom(exact, shown, shown.toFixed(decimals)), tiny };
}

export const moneyText = ({ figure, tiny }: Money): string =>
  (tiny ? (figure.negative ? '> ' : '< ') : '') + figureText(figure);

/** "< 0.01" is not a number, so a tiny amount is copied as its value. */
export const moneyPlain = ({ value, figure, tiny }: Money): string =>
  tiny ? valuePlain(value) : figurePlain(figure);
