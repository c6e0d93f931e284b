import { clamp } from '@/lib/clamp';
import { readAmount } from '@/lib/expression/amount';
import { inRange } from '@/lib/expression/decimal';
import { DECIMAL } from '@/lib/expression/notation';
import { toPiece } from '@/lib/expression/pieces';
import { refusal, type Refusal } from '@/lib/expression/refusals';
import type { Tokens } from '@/lib/expression/tokens';
import { cannotPaste } from './cannotPaste';
import type { LoneMarks, Numeral } from './conventions';
import { SCALE_SIGN, withoutScales } from './scales';
import { isGroupedBy, SEPARATED_DIGITS, withoutGrouping } from './separators';

const ANY_DIGITS = new RegExp(SEPARATED_DIGITS, 'g');
/** Six or more digits in groups that could each be a number: `120 350 800`. */
const LOOSE_GROUPS = /^(?=.{7})\d{2,3}(?: [1-9]\d\d)+\.?$/;
/** What a number may touch if it starts with its point. After anything else, as in `NTD.500`, that may be punctuation. */
const BEFORE_POINT = /(?:^[-−–+*x×/÷(:]|[$£€¥])$/i;

function plainDigits(written: string, loneMarks: LoneMarks): string | Refusal {
  const digits = written.replaceAll('\u00A0', ' ');
  const marks = digits.replace(/\d/g, '');
  if ((marks === '.' || marks === ',') && !loneMarks[marks] && isGroupedBy(digits, marks))
    return cannotPaste(digits, 'thousandsOrFraction');
  return (
    withoutGrouping(digits, loneMarks['.'] === 'groups') ??
    cannotPaste(digits, marks.includes(' ') ? 'severalNumbers' : 'separators')
  );
}

function withExponent(number: string, exponent: string): Tokens | Refusal {
  // Past decimal.js's own range, a tiny value would silently be 0.
  const power = clamp(Number(exponent.replace('−', '-')), -1e6, 1e6);
  const { value, fault } = inRange(readAmount(`${number}e${power}`));
  return fault ? refusal(fault) : [toPiece(value)];
}

const hasTooManyDigits = (number: string): boolean => number.replace(/\D/g, '').length > DECIMAL.maxDigits;

/** A number's digits and point, or one piece if it has an exponent. */
export function readDecimal({ text, mark, touches }: Numeral, loneMarks: LoneMarks): Tokens | Refusal {
  if (/^0[xbo]/i.test(text)) return cannotPaste(text, 'otherBase');
  if (/^[.,]/.test(text) && touches && !BEFORE_POINT.test(touches.text))
    return cannotPaste(touches.text + text, 'wholeOrFraction');
  if (!mark && LOOSE_GROUPS.test(text)) return cannotPaste(text, 'severalNumbers');

  const [mantissa = '', exponent] = text.split(/e/i);
  // Nobody groups with a dot before an exponent or a 萬.
  const dot = exponent || SCALE_SIGN.test(text) ? 'point' : loneMarks['.'];
  let refused: Refusal | undefined;
  const ungrouped = mantissa.replace(/[.,:/][-–]$|\.$/, '').replace(ANY_DIGITS, (digits) => {
    const plain = plainDigits(digits, { ...loneMarks, '.': dot });
    if (typeof plain === 'string') return plain;
    refused ??= plain;
    return '';
  });
  if (refused) return refused;
  if (hasTooManyDigits(ungrouped)) return refusal('tooManyDigits');
  const number = withoutScales(ungrouped);
  if (!number) return cannotPaste(text, 'unclearScale');
  if (hasTooManyDigits(number)) return refusal('tooManyDigits');
  return exponent ? withExponent(number, exponent) : [...number];
}
