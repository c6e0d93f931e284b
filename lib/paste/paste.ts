import { refuse } from '@/lib/expression/editor';
import type { Counted, Edit, Line } from '@/lib/expression/line';
import type { Notation } from '@/lib/expression/notation';
import { isRefusal, type Refusal } from '@/lib/expression/refusals';
import type { Mark } from './marks';
import { pasteTokens, replacesLine } from './placement';
import { readPasted } from './read';
import { cannotPaste } from './cannotPaste';

/** What a converter's line counts now, to hold a pasted mark against. */
export type Adopter = (mark: Mark, replaces: boolean) => Counted | Refusal;

/**
 * Which of the currencies or units that a mark can mean the line must change to: none if it is in
 * one of them. It changes only for a mark with one meaning, and only if the paste is the whole line.
 */
export function meaningToAdopt<Id extends string>(
  { text }: Mark,
  meanings: readonly Id[],
  current: Id,
  replaces: boolean,
  labelOf: (id: Id) => string,
): { id?: Id } | Refusal {
  if (meanings.includes(current)) return {};
  const [id, ...others] = meanings;
  if (id && replaces)
    return others.length === 0
      ? { id }
      : cannotPaste(
          text,
          'sharedMark',
          others.length > 2 ? 'one of several' : meanings.map(labelOf).join(' or '),
        );
  return cannotPaste(text, 'otherMark', labelOf(current));
}

/** Puts copied text into the line, or refuses it whole. The event tells if the line now counts something else. */
export function paste(line: Line, text: string, notation: Notation, adopt?: Adopter): Edit {
  const pasted = readPasted(text, notation);
  if (isRefusal(pasted)) return refuse(line, pasted);
  const counted = pasted.mark && adopt?.(pasted.mark, replacesLine(line, pasted.tokens));
  if (counted && isRefusal(counted)) return refuse(line, counted);
  const edit = pasteTokens(line, pasted.tokens, notation);
  return edit.event.type === 'inserted' ? { line: edit.line, event: { ...edit.event, ...counted } } : edit;
}
