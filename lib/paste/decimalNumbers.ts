import { CURRENCIES, type CurrencyCode } from '@/constants/currencies';
import { clamp } from '@/lib/clamp';
import { readAmount } from '@/lib/expression/amount';
import { inRange } from '@/lib/expression/decimal';
import { DECIMAL } from '@/lib/expression/notation';
import { toPiece } from '@/lib/expression/pieces';
import { refusal, type Refusal } from '@/lib/expression/refusals';
import { cannotPaste } from './cannotPaste';
import type { NumberReader } from './lexemes';
import type { Mark } from './marks';
import { SCALE_SIGNS, withoutScales } from './scales';
import { isGroupedBy, withoutGrouping } from './separators';

const DIGITS = String.raw`(?:[.,]?\d+(?:[., ']\d+)*)`;
/** 千克 and 千米 are units. */
const SCALE = ` ?[${SCALE_SIGNS}](?![克米])`;
/** The dash that ends a round price, as in `100,-` or `500/-`. Before an operand it is a minus. */
const PRICE_DASH = String.raw`[.,:/][-–](?=$|[+*/x×÷)]| (?![\d.(]))`;
const OTHER_BASE = String.raw`0(?:x[\da-f]+|b[01]+|o[0-7]+)`;

/** Sticky. */
export const DECIMAL_NUMBER = new RegExp(
  String.raw`${OTHER_BASE}|${DIGITS}(?:(?:${SCALE}${DIGITS}?)+|${PRICE_DASH}|\.?(?:e[-−+]?\d+)?)`,
  'iy',
);
const ANY_DIGITS = new RegExp(DIGITS, 'g');

const hasDecimalComma = (written: string): boolean => /,\d+$/.test(written) && !isGroupedBy(written, ',');

/**
 * Reads the numbers of one text. A lone mark before three digits is a fraction if it is a dot, and
 * thousands if it is a comma, unless the text or its currency shows that the writer does otherwise.
 */
export function decimalReader(text: string, mark?: Mark, currency?: CurrencyCode): NumberReader {
  const prices = mark?.currencies.map((code) => CURRENCIES[code].prices) ?? [];
  const isUnknownCurrency = mark?.currencies.length === 0 && mark.units.length === 0;
  const isCommaCurrency = prices.includes('comma') || isUnknownCurrency;
  const isWhole = mark ? prices.includes('whole') : currency && CURRENCIES[currency].prices === 'whole';
  const showsDecimalComma = (text.match(ANY_DIGITS) ?? []).some(hasDecimalComma);
  const mayBeEither: Record<string, boolean> = {
    // Only English puts the euro sign straight before the digits.
    ',': showsDecimalComma || (isCommaCurrency && !/€\d/.test(text)),
    '.': showsDecimalComma || isCommaCurrency || isWhole || /,[-–]|\d\.\d+\.\d/.test(text),
  };

  function plainDigits(digits: string, dotsGroup: boolean): string | Refusal {
    const marks = digits.replace(/\d/g, '');
    if (mayBeEither[marks] && !(marks === '.' && dotsGroup) && isGroupedBy(digits, marks)) {
      return cannotPaste(digits, 'ambiguous', 'thousands or a fraction');
    }
    return (
      withoutGrouping(digits, dotsGroup) ??
      cannotPaste(digits, marks.includes(' ') ? 'severalNumbers' : 'separators')
    );
  }

  return ({ text: written, isMarked }) => {
    if (/^0[xbo]/i.test(written)) return cannotPaste(written, 'otherBase');
    // The dot of NTD.500 may end the abbreviation.
    if (written.startsWith('.') && /[a-z]\.\d/i.test(text))
      return cannotPaste(text, 'ambiguous', 'whole or a fraction');
    const [mantissa = '', exponent] = written.split(/e/i);
    // In a price that has no fraction, a dot can only group.
    const dotsGroup = (isMarked && isWhole) || /[,:][-–]$/.test(written);

    let refused: Refusal | undefined;
    const ungrouped = mantissa.replace(/[.,:/][-–]$|\.$/, '').replace(ANY_DIGITS, (digits) => {
      const plain = plainDigits(digits, dotsGroup);
      if (typeof plain === 'string') return plain;
      refused ??= plain;
      return '';
    });
    if (refused) return refused;
    if (ungrouped.replace(/\D/g, '').length > DECIMAL.maxDigits) return refusal('tooManyDigits');
    const number = withoutScales(ungrouped);
    if (!number) return cannotPaste(written, 'ambiguous', 'more than one amount');
    if (number.replace('.', '').length > DECIMAL.maxDigits) return refusal('tooManyDigits');
    if (exponent === undefined) return [...number];

    // Past decimal.js's own range, a tiny value would silently be 0.
    const power = clamp(Number(exponent.replace('−', '-')), -1e6, 1e6);
    const { value, fault } = inRange(readAmount(`${number}e${power}`));
    return fault ? refusal(fault) : [toPiece(value)];
  };
}
