import { clamp } from '@/lib/clamp';
import { readAmount } from '@/lib/expression/amount';
import { inRange } from '@/lib/expression/decimal';
import { refusal } from '@/lib/expression/refusals';
import { DECIMAL } from '@/lib/expression/notation';
import { toPiece } from '@/lib/expression/pieces';
import { DOT_CURRENCY, DOT_GROUPING_AFTER, DOT_GROUPING_BEFORE } from './currencySigns';
import { cannotPaste, matchAt, type NumberScanner } from './scanner';
import { isGroupedBy, withoutGrouping } from './separators';

const WRITTEN = String.raw`(?:[.,]?\d+(?:[., ']\d+)*)`;
/** The dash that ends a round price, as in `100,-` or `500/-`. Before an operand it is a minus. */
const PRICE_DASH = String.raw`[.,:/]-(?=$|[+*/x×÷)]| (?![\d.(]))`;
const NUMBER = new RegExp(
  String.raw`(${WRITTEN}(?:(?!${PRICE_DASH})\.)?)(?:e([+-]?\d+)|(${PRICE_DASH}))?`,
  'iy',
);
const SEVERAL_DOTS = /\d\.\d+\.\d/;
const OTHER_BASE = /0(?:x[\da-f]+|b[01]+|o[0-7]+)/iy;
/** How far from a number its currency sign can start or end. */
const SIGN_REACH = 6;

const hasDecimalComma = (written: string): boolean => /,\d+$/.test(written) && !isGroupedBy(written, ',');

export function decimalScanner(text: string): NumberScanner {
  const commasAreDecimal = (text.match(new RegExp(WRITTEN, 'g')) ?? []).some(hasDecimalComma);
  const dotsMayGroup =
    commasAreDecimal || text.includes(',-') || SEVERAL_DOTS.test(text) || DOT_CURRENCY.test(text);

  return (position) => {
    const prefixed = matchAt(OTHER_BASE, text, position);
    if (prefixed) return cannotPaste(prefixed[0], 'otherBase');
    const match = matchAt(NUMBER, text, position);
    if (!match) return null;

    const [{ length }, written = '', exponent, dash] = match;
    const end = position + length;
    const dotsGroup =
      dash === ',-' ||
      dash === ':-' ||
      DOT_GROUPING_BEFORE.test(text.slice(Math.max(0, position - SIGN_REACH), position)) ||
      DOT_GROUPING_AFTER.test(text.slice(end, end + SIGN_REACH));
    const marks = written.replace(/\d/g, '');
    const isUnsure = marks === '.' ? dotsMayGroup && !dotsGroup : marks === ',' && commasAreDecimal;
    if (isUnsure && isGroupedBy(written, marks)) {
      return cannotPaste(written, 'ambiguous', 'thousands or a fraction');
    }

    const number = withoutGrouping(written, dotsGroup)?.replace(/\.$/, '');
    if (!number) {
      return cannotPaste(written, marks.includes(' ') ? 'severalNumbers' : 'separators');
    }
    if (number.replace('.', '').length > DECIMAL.maxDigits) return refusal('tooManyDigits');
    if (exponent === undefined) return { tokens: [...number], length };

    // Past decimal.js's own range, a tiny value would silently be 0.
    const power = clamp(Number(exponent), -1e6, 1e6);
    const { value, fault } = inRange(readAmount(`${number}e${power}`));
    return fault ? refusal(fault) : { tokens: [toPiece(value)], length };
  };
}
