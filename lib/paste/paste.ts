import { UNITS } from '@/constants/units';
import { refuse } from '@/lib/expression/editor';
import type { Counted, Edit, Line } from '@/lib/expression/line';
import type { Notation } from '@/lib/expression/notation';
import { isRefusal, type Refusal } from '@/lib/expression/refusals';
import { cannotPaste } from './cannotPaste';
import type { Mark } from './marks';
import { pasteTokens, replacesLine } from './placement';
import { readPasted } from './read';

/**
 * What a converter's line must change to for a pasted mark: nothing, if the mark can mean what it
 * counts now. It changes only for a mark with one meaning, and only if the paste `replaces` it.
 */
function adopt(
  { text, currencies, units }: Mark,
  { currency, unit }: Counted,
  replaces: boolean,
): Counted | Refusal {
  const current = currency ?? (unit && UNITS[unit].label);
  const meanings = currency ? currencies : units.map((id) => UNITS[id].label);
  if (!current || meanings.some((meaning) => meaning === current)) return {};
  if (!replaces || meanings.length === 0) return cannotPaste(text, 'otherMark', current);
  if (meanings.length === 1) return currency ? { currency: currencies[0] } : { unit: units[0] };
  return cannotPaste(text, 'sharedMark', meanings.length > 3 ? 'one of several' : meanings.join(' or '));
}

/** Puts copied text into the line, or refuses it whole. The event tells if the line now counts something else. */
export function paste(line: Line, text: string, notation: Notation, counted: Counted = {}): Edit {
  const pasted = readPasted(text, notation, counted.currency);
  if (isRefusal(pasted)) return refuse(line, pasted);
  const adopted = pasted.mark ? adopt(pasted.mark, counted, replacesLine(line, pasted.tokens)) : {};
  if (isRefusal(adopted)) return refuse(line, adopted);
  const edit = pasteTokens(line, pasted.tokens, notation);
  return edit.event.type === 'inserted' ? { line: edit.line, event: { ...edit.event, ...adopted } } : edit;
}
