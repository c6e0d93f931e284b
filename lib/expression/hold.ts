import type { Edit } from './line';
import { isNumberPart, isPiece, tokenize } from './tokens';

/** A held backspace's edit, with all that the hold has removed so far. */
export const withEarlierRemovals = (edit: Edit, { event }: Edit): Edit =>
  edit.event.type === 'removed' && event.type === 'removed'
    ? { ...edit, event: { ...edit.event, tokens: [...edit.event.tokens, ...event.tokens] } }
    : edit;

/** Whether an edit removed the last of a number. */
export function endsNumber({ line, event }: Edit): boolean {
  if (event.type !== 'removed') return false;
  const [token] = event.tokens;
  return isPiece(token) || (isNumberPart(token) && !isNumberPart(tokenize(line.input)[line.cursor - 1]));
}
