import type DecimalJs from 'decimal.js';
import { SHOWN_DIGITS } from '@/constants/limits';
import { settled, type Amount } from './amount';

/** A number as the display shows it. Text, copy and speech all start from this, so they agree. */
export interface Figure {
  negative: boolean;
  whole: string;
  fraction: string;
  /** The power of ten, in scientific form. */
  exponent?: number;
  /** Whether the display dropped digits of the value. */
  rounded: boolean;
}

/** A value below 10 to this power is scientific when the decimal places cannot hold it. */
const SMALLEST_PLAIN_EXPONENT = -6;

/** Splits `shown`, written out as `text`, into a figure of `value`. */
function figureFrom(value: DecimalJs, shown: DecimalJs, text: string): Figure {
  const [mantissa = '', exponent] = text.replace(/^-/, '').split('e');
  const [whole = '', fraction = ''] = mantissa.split('.');
  return {
    negative: shown.isNegative() && !shown.isZero(),
    whole,
    fraction,
    exponent: exponent === undefined ? undefined : Number(exponent),
    rounded: !shown.eq(value),
  };
}

/** Rounds an amount for display, to `digits` significant digits or all its whole ones. */
export function toFigure(amount: Amount, digits: number = SHOWN_DIGITS): Figure {
  const value = settled(amount);
  let shown = value.toSignificantDigits(value.e < SHOWN_DIGITS ? Math.max(digits, value.e + 1) : digits);
  const overflows = shown.decimalPlaces() > SHOWN_DIGITS;
  if (shown.e >= SHOWN_DIGITS || (overflows && shown.e < SMALLEST_PLAIN_EXPONENT)) {
    return figureFrom(value, shown, shown.toExponential());
  }
  if (overflows) shown = value.toDecimalPlaces(SHOWN_DIGITS);
  return figureFrom(value, shown, shown.toFixed());
}

/** Rounds an amount as money is shown: to `places` decimals, zeros too. */
export function toFixedFigure(amount: Amount, places: number): Figure {
  const value = settled(amount);
  const shown = value.toDecimalPlaces(places);
  return shown.e >= SHOWN_DIGITS ? toFigure(amount) : figureFrom(value, shown, shown.toFixed(places));
}

/** Splits digits into groups of `size`, counting from the right. */
export function groupDigits(digits: string, size: number): string[] {
  const groups: string[] = [];
  for (let end = digits.length % size || size; end <= digits.length; end += size) {
    groups.push(digits.slice(Math.max(0, end - size), end));
  }
  return groups;
}

function write({ negative, whole, fraction, exponent }: Figure, minus: string, separator: string): string {
  return (
    (negative ? minus : '') +
    groupDigits(whole, 3).join(separator) +
    (fraction && `.${fraction}`) +
    (exponent === undefined ? '' : `e${exponent < 0 ? '' : '+'}${exponent}`)
  );
}

/** As the eye reads it: `−1,234.5`. */
export const figureText = (figure: Figure): string => write(figure, '−', ',');

/** As a spreadsheet takes it: `-1234.5`. */
export const figurePlain = (figure: Figure): string => write(figure, '-', '');

export const valueText = (amount: Amount): string => figureText(toFigure(amount));
export const valuePlain = (amount: Amount): string => figurePlain(toFigure(amount));
