import type { CurrencyCode } from '@/constants/currencies';
import type { UnitId } from '@/constants/units';
import type { Outcome } from '@/lib/expression/evaluate';
import type { Figure } from '@/lib/expression/figure';
import type { Choice, Counted } from '@/lib/expression/line';
import { INTEGER, type Radix } from '@/lib/expression/notation';
import type { Money, NoRate } from '@/lib/money';
import { writeInteger, type IntegerResult } from '@/lib/radix';
import { expressionWords } from './expressions';
import { digitWord, figureWords } from './numbers';
import { fill, join, withPauses, type SpeechStyle } from './style';

const phraseFor = (
  { language }: SpeechStyle,
  { currency, unit }: Counted,
  one: boolean,
): string | undefined => (currency ? language.currency(currency, one) : unit && language.unit(unit, one));

/** The name of a currency, a unit, a category or a base. */
export function choiceWords(style: SpeechStyle, choice: Choice): string {
  const { categories, radixes, nameIn } = style.language;
  if (choice.category) return categories[choice.category];
  return choice.radix ? radixes[choice.radix] : nameIn(phraseFor(style, choice, false) ?? '');
}

/** An amount's words, with the currency, unit or base that it counts. */
export function countedWords(style: SpeechStyle, amount: string, counted: Counted): string {
  const phrase = phraseFor(style, counted, amount === digitWord(style, '1'));
  return phrase
    ? fill(style, phrase, amount || digitWord(style, '0'))
    : withPauses(style, choiceWords(style, counted), amount);
}

export function moneyWords(style: SpeechStyle, code: CurrencyCode, money: Outcome<Money> | NoRate): string {
  const { words, phrases, reasons, currency } = style.language;
  if (money.fault === 'noRate')
    return fill(style, phrases.noRateFor, choiceWords(style, { currency: money.lacking }));
  if (money.fault) return reasons[money.fault];
  const { figure, tiny } = money.value;
  const bound = figure.negative ? words.greaterThan : words.lessThan;
  return join(
    style,
    tiny && bound,
    figureWords(style, figure, (one) => currency(code, one)),
  );
}

export function measureWords(style: SpeechStyle, id: UnitId, { value, fault }: Outcome<Figure>): string {
  const { reasons, unit } = style.language;
  return fault ? reasons[fault] : figureWords(style, value, (one) => unit(id, one));
}

export function integerWords(
  style: SpeechStyle,
  radix: Radix,
  { value, fault }: Outcome<IntegerResult>,
): string {
  const { reasons, radixes, words } = style.language;
  if (fault) return reasons[fault];
  const written = writeInteger(value.integer, radix);
  // A letter needs a pause before it, after the sign too.
  const parts = /^−[A-F]/.test(written) ? ['−', written.slice(1)] : [written];
  return withPauses(
    style,
    radix !== 10 && radixes[radix],
    ...parts.map((part) => expressionWords(style, [...part], INTEGER[radix])),
    value.truncated && words.integerDivision,
  );
}
