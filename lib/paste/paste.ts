import type { CurrencyCode } from '@/constants/currencies';
import type { UnitId } from '@/constants/units';
import { refuse } from '@/lib/expression/editor';
import type { Counted, Edit, Line } from '@/lib/expression/line';
import type { Notation } from '@/lib/expression/notation';
import { isRefusal, type Refusal } from '@/lib/expression/refusals';
import { tokenize } from '@/lib/expression/tokens';
import { cannotPaste } from './cannotPaste';
import { isMoney, type Mark } from './marks';
import type { Pasted, Surroundings } from './pasted';
import { pasteTokens, replacesLine } from './placement';
import { readPasted } from './read';

/** A sign that several currencies share means the primary, or else the one other row that it can. */
function currencyOf(
  mark: Mark,
  primary: CurrencyCode,
  { secondaries }: Surroundings,
  replaces: boolean,
): Counted | Refusal {
  const { text, currencies } = mark;
  if (currencies.includes(primary)) return { currency: primary };
  if (currencies.length === 0) return cannotPaste(text, isMoney(mark) ? 'unknownCurrency' : 'notACurrency');
  if (!replaces) return cannotPaste(text, 'otherCurrency', primary);
  const meant = currencies.length > 1 ? currencies.filter((code) => secondaries?.includes(code)) : currencies;
  return meant.length === 1 ? { currency: meant[0] } : cannotPaste(text, 'sharedCurrency');
}

function unitOf({ text, units }: Mark, current: UnitId, replaces: boolean): Counted | Refusal {
  if (units.includes(current)) return { unit: current };
  if (units.length === 0) return cannotPaste(text, 'notAUnit');
  if (!replaces) return cannotPaste(text, 'otherUnit');
  return units.length === 1 ? { unit: units[0] } : cannotPaste(text, 'sharedUnit');
}

/** What a converter takes a paste in. It changes its currency or unit only for one that replaces its line. */
function takenIn({ tokens, mark }: Pasted, line: Line, surroundings: Surroundings): Counted | Refusal {
  const { currency, unit } = surroundings;
  const replaces = replacesLine(line, tokens);
  if (mark && currency) return currencyOf(mark, currency, surroundings, replaces);
  if (mark && unit) return unitOf(mark, unit, replaces);
  const isFactor = [tokenize(line.input)[line.cursor - 1], tokens[0]].some(
    (token) => token === '×' || token === '÷',
  );
  return isFactor ? {} : { currency, unit };
}

/** Puts copied text into the line, or refuses it whole. */
export function paste(line: Line, text: string, notation: Notation, surroundings: Surroundings = {}): Edit {
  const pasted = readPasted(text, notation, surroundings);
  if (isRefusal(pasted)) return refuse(line, pasted);
  const counted = takenIn(pasted, line, surroundings);
  if (isRefusal(counted)) return refuse(line, counted);
  const edit = pasteTokens(line, pasted.tokens, notation);
  return edit.event.type === 'inserted'
    ? { line: edit.line, event: { ...edit.event, ...counted, count: pasted.count } }
    : edit;
}
