import * as v from 'valibot';
import { DECIMAL_PATTERN, readAmount } from './amount';
import { inRange, outcomeOf } from './decimal';
import { PHASES, type Line } from './line';
import { allows, DECIMAL, type Notation } from './notation';
import { tokenize } from './tokens';

export const lineEntries = {
  input: v.string(),
  cursor: v.pipe(v.number(), v.integer(), v.minValue(0)),
  phase: v.picklist(PHASES),
};

const isExpression = (input: string, notation: Notation): boolean =>
  tokenize(input).every((token) => allows(notation, token));

export const expressionSchema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.check((input) => isExpression(input, DECIMAL)),
);

export const decimalSchema = v.pipe(
  v.string(),
  v.check((text) => new RegExp(`^${DECIMAL_PATTERN}$`).test(text) && !inRange(readAmount(text)).fault),
);

/** Whether a stored line is one that the editor can work on. */
export function isLine({ input, cursor, phase }: Line, notation: Notation = DECIMAL): boolean {
  const tokens = tokenize(input);
  if (!isExpression(input, notation) || cursor > tokens.length) return false;
  return phase !== 'evaluated' || (!notation.integer && tokens.length > 0 && !outcomeOf(input).fault);
}
