import * as v from 'valibot';
import { outcomeOf } from './decimal';
import type { Line } from './line';
import { allows, DECIMAL, type Notation } from './notation';
import { tokenize } from './tokens';

export const lineEntries = {
  input: v.string(),
  cursor: v.pipe(v.number(), v.integer(), v.minValue(0)),
  evaluated: v.boolean(),
};

export const isExpression = (input: string, notation: Notation): boolean =>
  tokenize(input).every((token) => allows(notation, token));

/** Whether a stored line is one that the editor can work on. */
export function isLine({ input, cursor, evaluated }: Line, notation: Notation = DECIMAL): boolean {
  const tokens = tokenize(input);
  if (!isExpression(input, notation) || cursor > tokens.length) return false;
  return !evaluated || (!notation.integer && tokens.length > 0 && !outcomeOf(input).fault);
}
