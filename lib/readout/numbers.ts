import { SHOWN_DIGITS } from '@/constants/limits';
import { Decimal } from '@/lib/expression/amount';
import { groupDigits, type Figure } from '@/lib/expression/figure';
import { fill, join, type SpeechStyle } from './style';

/** A rounded figure with more fraction digits than this is read to `SHORT_FRACTION` of them. */
const LONG_FRACTION = 8;
const SHORT_FRACTION = 4;

export const digitWord = ({ language }: SpeechStyle, digit: string): string =>
  language.digits[Number(digit)] ?? digit;

/** Each digit as a word, with a pause between groups and around every letter. */
export function spellGroups(style: SpeechStyle, groups: readonly string[]): string {
  const runs = groups.flatMap((group) => group.match(/\d+|\D/g) ?? []);
  return runs
    .map((run) => [...run].map((digit) => digitWord(style, digit)).join(' '))
    .join(style.language.pause);
}

/** Digits and points as typed, however many of each. */
function byCharacter(style: SpeechStyle, number: string): string {
  const parts = number
    .split('.')
    .map((part, index) =>
      spellGroups(style, index === 0 ? groupDigits(part, 3) : (part.match(/.{1,3}/g) ?? [])),
    );
  return parts.join(` ${style.language.symbols['.']} `).trim();
}

const FLUENT_NUMBER = new RegExp(String.raw`^(0|[1-9]\d{0,${SHOWN_DIGITS - 1}})(\.\d*)?$`);

/** An unsigned number. One that cannot be said as a whole, such as `007`, is read by character. */
export function numberWords(style: SpeechStyle, number: string, counting = false): string {
  if (style.mode === 'char' || !FLUENT_NUMBER.test(number)) return byCharacter(style, number);
  const { language } = style;
  const [whole = '', fraction] = number.split('.');
  if (fraction === undefined) return language.spellWhole(whole, counting);
  const decimals = [...fraction].map((digit) => digitWord(style, digit));
  return join(style, language.spellWhole(whole, false), language.symbols['.'], ...decimals);
}

const mantissaOf = ({ whole, fraction }: Figure): string => whole + (fraction && `.${fraction}`);

/** The figure cut to a length that the ear can take, or null if it is to be read in full. */
function shortened(figure: Figure): Figure | null {
  const leadingZeros = figure.whole === '0' ? figure.fraction.search(/[1-9]/) : 0;
  if (!figure.rounded || figure.fraction.length - leadingZeros <= LONG_FRACTION) return null;
  const short = new Decimal(mantissaOf(figure)).toDecimalPlaces(leadingZeros + SHORT_FRACTION).toFixed();
  const [whole = '', fraction = ''] = short.split('.');
  return figure.exponent !== undefined && whole === '10'
    ? { ...figure, whole: '1', fraction: '', exponent: figure.exponent + 1 }
    : { ...figure, whole, fraction };
}

/** A shown number. `phraseFor` names what it counts, given whether it is exactly one. */
export function figureWords(style: SpeechStyle, shown: Figure, phraseFor?: (one: boolean) => string): string {
  const { words, phrases } = style.language;
  const isFluent = style.mode === 'fluent';
  const short = isFluent ? shortened(shown) : null;
  const figure = short ?? (isFluent ? { ...shown, fraction: shown.fraction.replace(/0+$/, '') } : shown);
  const { negative, exponent } = figure;
  const mantissa = mantissaOf(figure);

  const isPlain = exponent === undefined;
  const number = join(
    style,
    negative && words.negative,
    numberWords(style, mantissa, isPlain && phraseFor !== undefined),
    !isPlain &&
      fill(
        style,
        phrases.power,
        join(style, exponent < 0 && words.negative, numberWords(style, `${Math.abs(exponent)}`)),
      ),
  );
  const counted = phraseFor ? fill(style, phraseFor(isPlain && mantissa === '1'), number) : number;
  return join(style, short !== null && words.about, counted);
}
