import { CURRENCIES, CURRENCY_CODES, LOOKALIKE_CURRENCIES, type CurrencyCode } from '@/constants/currencies';
import { UNIT_IDS, UNITS, type UnitId } from '@/constants/units';
import type { Refusal } from '@/lib/expression/refusals';
import { memoizeEach, memoizeLast } from '@/lib/memoize';
import { fold, spellingsOf } from '@/lib/names';
import { cannotPaste } from './cannotPaste';
import { LETTER } from './letters';
import { matchAt } from './matchAt';

/**
 * What pasted text says that its numbers count, with all that this could mean here.
 * A currency that the app lacks has no meanings.
 */
export interface Mark {
  text: string;
  currencies: readonly CurrencyCode[];
  units: readonly UnitId[];
}

/**
 * A country's letters apart from its dollar sign, or after it: `US $`, and the French `$ US`.
 * A single letter after a word belongs to that, as in `Vitamin C $5`.
 */
const COUNTRY_DOLLAR = /(?:[A-Z]|(?<![A-Za-z] ))[A-Z] \$|\$ ?[A-Z]{2}(?![A-Za-z])/y;
/** A currency that the app lacks: by its sign, by its name, or by a country's letters on a sign, as in `AR$`. */
const OTHER_CURRENCY = new RegExp(
  [
    String.raw`[\u058F\u060B\u09F3\u17DB\u20A0-\u20C1\uFDFC]`,
    `(?:${LOOKALIKE_CURRENCIES.join('|')})(?![A-Za-z])(?: ?[$£])?`,
    String.raw`(?![KM][$£])[A-Z]{1,3}[$£](?= ?-?\d)`,
  ].join('|'),
  'y',
);
/** A word of a unit's name that may take a dot: `sq. ft`. */
const SHORTENED = /\b(sq|fl) /;
/** Chinese counts any money in these, as in 美金100元. */
const COUNTER = /^[元圓圆塊块]$/;

/** Each spelling's meanings. Every start of a spelling is a key too, so that a search knows when to stop. */
const spellings = memoizeLast(() => {
  const known = new Map<string, { currencies: CurrencyCode[]; units: UnitId[] } | undefined>();
  const meaningsOf = (names: string[]): { currencies: CurrencyCode[]; units: UnitId[] }[] =>
    [...new Set(names.map(fold))].map((key) => {
      for (let end = key.length - 1; end > 0 && !known.has(key.slice(0, end)); end--)
        known.set(key.slice(0, end), undefined);
      const meaning = known.get(key) ?? { currencies: [], units: [] };
      known.set(key, meaning);
      return meaning;
    });
  const withDots = (name: string): string[] =>
    SHORTENED.test(name) ? ['$1 ', '$1.', '$1. '].map((short) => name.replace(SHORTENED, short)) : [name];

  for (const code of CURRENCY_CODES)
    for (const { currencies } of meaningsOf([code, ...spellingsOf(CURRENCIES[code])])) currencies.push(code);
  for (const id of UNIT_IDS)
    for (const { units } of meaningsOf([UNITS[id].label, ...spellingsOf(UNITS[id])].flatMap(withDots)))
      units.push(id);
  return known;
});

/** Whether a position is within a word or a number. An `x` may follow a mark, for times. */
function isWithinRun(text: string, position: number): boolean {
  const [last, next] = [text.charAt(position - 1), text.charAt(position)];
  if (/\d/.test(last)) return /\d/.test(next);
  return LETTER.test(last) && LETTER.test(/x/i.test(next) ? text.charAt(position + 1) : next);
}

const foldCharacter = memoizeEach(fold);

function longestSpelling(text: string, position: number): Mark | undefined {
  const known = spellings();
  let mark: Mark | undefined;
  let key = '';
  for (let end = position + 1; end <= text.length; end++) {
    key += foldCharacter(text.charAt(end - 1));
    if (!known.has(key)) break;
    const written = text.slice(position, end);
    const meaning = known.get(key);
    // 5M is no length.
    if (meaning && !isWithinRun(text, end) && !/^[MGT]$/.test(written)) mark = { text: written, ...meaning };
  }
  return mark;
}

export const otherCurrency = (text: string): Mark => ({ text, currencies: [], units: [] });

/** The mark that starts at a position. `unit` is the one that a bare number would be taken in. */
export function markAt(text: string, position: number, unit?: UnitId): Mark | undefined {
  const dollar = matchAt(COUNTRY_DOLLAR, text, position);
  const country = dollar && spellings().get(fold(`${dollar.replace(/[ $]/g, '')}$`));
  if (country) return { text: dollar, ...country };

  const mark = longestSpelling(text, position);
  // Hong Kong measures floors in 呎, and means square feet.
  if (mark?.text === '呎' && unit && UNITS[unit].category === 'area') return { ...mark, units: ['ft2'] };
  const other = mark ? undefined : matchAt(OTHER_CURRENCY, text, position);
  return other ? otherCurrency(other) : mark;
}

/** Whether a mark can be a currency, if only one that the app lacks. */
export const isMoney = (mark?: Mark): boolean =>
  mark !== undefined && (mark.currencies.length > 0 || mark.units.length === 0);

/** What several marks can all mean, as `$` and `CAD` can. */
export function commonMark(marks: readonly Mark[]): { mark?: Mark } | Refusal {
  let [mark] = marks;
  for (const other of marks) {
    if (!mark || other.text === mark.text) continue;
    const currencies = mark.currencies.filter((code) => other.currencies.includes(code));
    const units = mark.units.filter((id) => other.units.includes(id));
    if (currencies.length + units.length === 0) return cannotPaste(mark.text, 'mixedMarks', other.text);
    const isNarrower =
      other.currencies.length + other.units.length < mark.currencies.length + mark.units.length;
    mark = { text: isNarrower ? other.text : mark.text, currencies, units };
  }
  return { mark };
}

/** What the marks of one amount mean together. A counter gives way to a currency that it cannot be. */
export function ownMark(marks: readonly Mark[]): { mark?: Mark } | Refusal {
  const common = commonMark(marks);
  if ('mark' in common || !marks.every(isMoney)) return common;
  return commonMark(marks.filter(({ text }) => !COUNTER.test(text)));
}
