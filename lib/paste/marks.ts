import { CURRENCIES, CURRENCY_CODES, type CurrencyCode } from '@/constants/currencies';
import { UNIT_IDS, UNITS, type UnitId } from '@/constants/units';
import { memoizeLast } from '@/lib/memoize';
import { fold, spellingsOf } from '@/lib/names';

/** What pasted text says that its numbers count, with all that this could mean here. */
export interface Mark {
  text: string;
  currencies: readonly CurrencyCode[];
  units: readonly UnitId[];
}

const LONGEST_MARK = 24;
/** Signs of currencies that the app lacks. */
const OTHER_SIGN = /[\u20A0-\u20BF]/;
/** Chinese counts any money in these, as in 美金100元. */
export const COUNTER = /^[元圓塊块]$/;

const meanings = memoizeLast(() => {
  const known = new Map<string, { currencies: CurrencyCode[]; units: UnitId[] }>();
  const meaningsOf = (spellings: string[]): { currencies: CurrencyCode[]; units: UnitId[] }[] =>
    [...new Set(spellings.map(fold))].map((key) => {
      const meaning = known.get(key) ?? { currencies: [], units: [] };
      known.set(key, meaning);
      return meaning;
    });
  for (const code of CURRENCY_CODES)
    for (const { currencies } of meaningsOf([code, ...spellingsOf(CURRENCIES[code])])) currencies.push(code);
  for (const id of UNIT_IDS)
    for (const { units } of meaningsOf([UNITS[id].label, ...spellingsOf(UNITS[id])])) units.push(id);
  return known;
});

/** The longest mark that starts at a position. */
export function markAt(text: string, position: number): Mark | undefined {
  // Only a unit's power, as in m2, is a digit.
  const reach = /^\D*[23]?/.exec(text.slice(position, position + LONGEST_MARK))?.[0].length ?? 0;
  for (let end = position + reach; end > position; end--) {
    const written = text.slice(position, end);
    const meaning = meanings().get(fold(written));
    // It does not end within a word or a number, though `x` may follow for times. 5M is no length.
    if (meaning && !/^([a-z][a-wyz]|\d\d)/i.test(text.slice(end - 1, end + 1)) && !/^[MGT]$/.test(written))
      return { text: written, ...meaning };
  }
  const sign = text.charAt(position);
  return OTHER_SIGN.test(sign) ? { text: sign, currencies: [], units: [] } : undefined;
}

/** What several marks mean together, as in `$25 CAD`; undefined if they disagree. */
export function agreed(marks: readonly Mark[]): Mark | undefined {
  const [first, ...others] = marks;
  if (!first || others.every(({ text }) => text === first.text)) return first;
  const currencies = first.currencies.filter((code) =>
    others.every((other) => other.currencies.includes(code)),
  );
  if (currencies.length > 0)
    return { text: currencies.length === 1 ? currencies.join() : first.text, currencies, units: [] };
  const named = marks.filter(({ text }) => !COUNTER.test(text));
  const rest = named.length < marks.length ? agreed(named) : undefined;
  return rest?.currencies.length ? rest : undefined;
}
