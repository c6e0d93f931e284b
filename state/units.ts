import * as v from 'valibot';
import {
  CATEGORIES,
  FIRST_UNITS,
  UNIT_IDS,
  UNITS,
  type Category,
  type UnitId,
  type UnitPair,
} from '@/constants/units';
import { subtotalOf } from '@/lib/expression/decimal';
import type { Outcome } from '@/lib/expression/evaluate';
import { figurePlain, figureText, type Figure } from '@/lib/expression/figure';
import { EMPTY_LINE } from '@/lib/expression/line';
import type { Words } from '@/constants/words/en';
import { isLine, lineEntries } from '@/lib/expression/schema';
import { memoizeLast } from '@/lib/memoize';
import { addLineDrifts, addPhase } from '@/lib/migrations';
import { measureWords } from '@/lib/readout/conversions';
import { withSoFar } from '@/lib/readout/readBack';
import type { Phrasing } from '@/lib/readout/style';
import { convertUnit, withCategory, withUnit } from '@/lib/units';
import { createLineEditor } from './lineEditor';
import { createLineRecord } from './lineRecord';
import { readValue } from './readout';
import { outcomeText } from './words';

const pairEntries = { fromUnit: v.picklist(UNIT_IDS), toUnit: v.picklist(UNIT_IDS) };
const isPairOf = (category: string, { fromUnit, toUnit }: UnitPair): boolean =>
  UNITS[fromUnit].category === category && UNITS[toUnit].category === category;

const unitsSchema = v.pipe(
  v.object({
    category: v.picklist(CATEGORIES),
    ...pairEntries,
    pairs: v.record(v.picklist(CATEGORIES), v.object(pairEntries)),
    ...lineEntries,
  }),
  v.check(
    (state) =>
      isLine(state) &&
      isPairOf(state.category, state) &&
      Object.entries(state.pairs).every((pair) => isPairOf(...pair)),
  ),
);

type UnitState = v.InferOutput<typeof unitsSchema>;

export const units = createLineRecord<UnitState>('units', {
  schema: unitsSchema,
  defaults: { category: 'length', ...FIRST_UNITS.length, pairs: {}, ...EMPTY_LINE },
  migrations: [addLineDrifts, addPhase],
  counts: ['category', 'fromUnit', 'toUnit'],
});

const measureIn = (id: UnitId, { input, fromUnit }: UnitState): Outcome<Figure> =>
  convertUnit(subtotalOf(input), fromUnit, id);

/** The value in the chosen unit, which the display and the readout share. */
export const resultOf = memoizeLast((state: UnitState) => measureIn(state.toUnit, state));

export const textInUnit = (id: UnitId, state: UnitState, words: Words): string =>
  outcomeText(id === state.toUnit ? resultOf(state) : measureIn(id, state), figureText, words);

export function plainInUnit(id: UnitId, state: UnitState): string | undefined {
  const { value } = measureIn(id, state);
  return value && figurePlain(value);
}

const resultWords =
  (state: UnitState): Phrasing =>
  (style) =>
    measureWords(style, state.toUnit, resultOf(state));

export function readMeasure(inOtherMode: boolean): void {
  const state = units.getState();
  readValue({ words: withSoFar(state.input, resultWords(state)) }, inOtherMode);
}

export const unitsEditor = createLineEditor({
  record: units,
  result: resultWords,
  plain: (state) => plainInUnit(state.toUnit, state),
  counted: ({ fromUnit }) => ({ unit: fromUnit }),
  counting(state, { unit }) {
    const choice = unit && withCategory(state, UNITS[unit].category);
    return choice && { ...choice, ...withUnit(choice, 'fromUnit', unit) };
  },
});

export const chooseCategory = (category: Category): void =>
  unitsEditor.convert(withCategory(units.getState(), category), { category });

export const chooseUnit = (side: keyof UnitPair, id: UnitId): void =>
  unitsEditor.convert(withUnit(units.getState(), side, id), { unit: id });

export const swapUnits = (): void => chooseUnit('fromUnit', units.getState().toUnit);
