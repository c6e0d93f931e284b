import * as v from 'valibot';
import { FIRST_PALETTE } from '@/constants/tokens';
import { DECIMAL_PATTERN, readUnmarked, storedDrift } from './expression/amount';
import { calculate } from './expression/decimal';
import { toPiece, withAllDigits } from './expression/pieces';
import { decimalSchema, expressionSchema } from './expression/schema';
import { tokenize } from './expression/tokens';
import type { Migration } from './recordFormat';

/** Version 1 had no drifts. It wrote a rounded value with all 34 digits instead. */
const withDrifts = (input: string): string =>
  input.replace(new RegExp(String.raw`\[(${DECIMAL_PATTERN})\]`, 'g'), (_piece, value: string) =>
    toPiece(readUnmarked(value)),
  );

export const addLineDrifts: Migration = (data) => {
  const line = v.parse(v.looseObject({ input: v.optional(v.string(), '') }), data);
  return { ...line, input: withDrifts(line.input) };
};

/** An entry's drift is found by doing its sum again. A damaged entry is left for the schema to find. */
export const addHistoryDrifts: Migration = (data) =>
  v.parse(v.array(v.unknown()), data).map((entry) => {
    if (!v.is(v.object({ expression: expressionSchema, result: decimalSchema }), entry)) return entry;
    const expression = withDrifts(entry.expression);
    const again = calculate(tokenize(expression)).value;
    return {
      ...entry,
      expression,
      drift: storedDrift(
        again?.value.eq(entry.result) || again?.value.isZero() ? again : readUnmarked(entry.result),
      ),
    };
  });

/** A 0 could have a drift, and one so large that it could not be read back. */
const withExactZeros = (input: string): string => input.replace(/\[0~[^\]@]*/g, '[0');

/** A line had two flags. `carried` needs no successor, as a whole line is selected when it is read. */
export const addPhase: Migration = (data) => {
  const flagged = v.looseObject({ input: v.optional(v.string(), ''), evaluated: v.optional(v.boolean()) });
  const { evaluated, ...line } = v.parse(flagged, data);
  const input = withExactZeros(line.input);
  return {
    ...line,
    input: tokenize(input).length > 1 ? withAllDigits(input) : input,
    phase: evaluated ? 'evaluated' : 'editing',
  };
};

export const makeZerosExact: Migration = (data) =>
  v.parse(v.array(v.unknown()), data).map((entry) =>
    v.is(v.object({ expression: v.string(), result: v.string() }), entry)
      ? {
          ...entry,
          expression: withExactZeros(entry.expression),
          ...(entry.result === '0' && { drift: undefined }),
        }
      : entry,
  );

/** Version 1 showed one notice for any language. Nearly every device has an English voice. */
export const addNoticeLanguages: Migration = (data) => ({
  shownFor: v.parse(v.object({ shown: v.optional(v.boolean()) }), data).shown ? ['zh'] : [],
});

/** Version 1 held all five colours. Those that differ from its first palette count as set. */
export const keepSetColours: Migration = (data) => {
  const setting = v.parse(v.looseObject({ custom: v.optional(v.record(v.string(), v.string()), {}) }), data);
  const first: Record<string, string> = FIRST_PALETTE;
  const set = Object.entries(setting.custom).filter(
    ([field, colour]) => colour.toUpperCase() !== first[field],
  );
  return { ...setting, custom: Object.fromEntries(set) };
};
