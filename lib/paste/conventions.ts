import { CURRENCIES } from '@/constants/currencies';
import { marksOf, type Lexeme } from './lexemes';
import { isMoney, type Mark } from './marks';
import type { Surroundings } from './pasted';
import { isGroupedBy, SEPARATED_DIGITS } from './separators';

/** A number as it is written, with what bears on how to read it. */
export interface Numeral {
  text: string;
  /** Its own currency or unit. */
  mark?: Mark;
  /** The lexeme that it follows with no space between. */
  touches?: Lexeme;
}

/** What a number's only dot or comma does when it could be grouping; undefined if that cannot be told. */
export type LoneMarks = Record<'.' | ',', 'groups' | 'point' | undefined>;

const DIGITS = new RegExp(SEPARATED_DIGITS);
/** A round price, as it is written where dots group: `1.299,-`. */
const COMMA_DASH = /[,:][-–]$/;

const writes = (mark: Mark | undefined, prices: 'comma' | 'whole'): boolean =>
  mark?.currencies.some((code) => CURRENCIES[code].prices === prices) ?? false;

/** Nothing is known of how prices are written with a sign that the app lacks. */
const isOtherSign = ({ text, currencies, units }: Mark): boolean =>
  text.length === 1 && currencies.length + units.length === 0;

/** In a price that has no fraction, a dot can only group. */
const isWholePrice = ({ text, mark }: Numeral): boolean => writes(mark, 'whole') || COMMA_DASH.test(text);

/** Whether a number shows that its writer's decimal mark is the comma. */
function showsDecimalComma(numeral: Numeral): boolean {
  const digits = DIGITS.exec(numeral.text)?.[0] ?? '';
  if (isGroupedBy(digits, '.')) return isWholePrice(numeral) || digits.split('.').length > 2;
  return (COMMA_DASH.test(numeral.text) || /,\d+$/.test(digits)) && !isGroupedBy(digits, ',');
}

/**
 * Decides the lone marks in the numbers of one text. A dot is a point and a comma groups, unless
 * a currency, the phone or another of the numbers casts doubt on that.
 */
export function conventionOf(
  numerals: readonly Numeral[],
  { currency, decimalComma }: Surroundings,
): (numeral: Numeral) => LoneMarks {
  const marks = marksOf(numerals);
  const isShown = numerals.some(showsDecimalComma);
  const isCommaCurrency = marks.some((mark) => writes(mark, 'comma') || isOtherSign(mark));
  const isWholeCurrency =
    marks.length > 0
      ? marks.some((mark) => writes(mark, 'whole'))
      : currency && CURRENCIES[currency].prices === 'whole';
  // Only English puts the euro sign straight before the digits.
  const isEnglish = !decimalComma && numerals.some(({ touches }) => touches?.text === '€');

  return (numeral) => {
    const isPrice = isMoney(numeral.mark) || /[-–]$/.test(numeral.text);
    const isInDoubt = isShown || (decimalComma && !isPrice);
    const dot = isInDoubt || isPrice || isCommaCurrency || isWholeCurrency ? undefined : 'point';
    return {
      '.': isWholePrice(numeral) ? 'groups' : dot,
      ',': isInDoubt || (isCommaCurrency && !isEnglish) ? undefined : 'groups',
    };
  };
}
