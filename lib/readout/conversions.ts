import type { CurrencyCode } from '@/constants/currencies';
import type { UnitId } from '@/constants/units';
import type { Outcome } from '@/lib/expression/evaluate';
import type { Figure } from '@/lib/expression/figure';
import { INTEGER, type Radix } from '@/lib/expression/notation';
import type { Money } from '@/lib/money';
import { writeInteger, type IntegerResult } from '@/lib/radix';
import { expressionWords } from './expressions';
import { figureWords } from './numbers';
import { join, withPauses, type SpeechStyle } from './style';

/** `money` is null for a currency with no rate. */
export function moneyWords(style: SpeechStyle, code: CurrencyCode, money: Outcome<Money> | null): string {
  const { words, reasons, currency } = style.language;
  if (!money) return reasons.noRate;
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
