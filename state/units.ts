import * as v from 'valibot';
import { CATEGORIES, FIRST_UNITS, UNIT_IDS, UNITS, type Category, type UnitId } from '@/constants/units';
import { subtotalOf } from '@/lib/expression/decimal';
import type { Outcome } from '@/lib/expression/evaluate';
import { figurePlain, figureText, type Figure } from '@/lib/expression/figure';
import { EMPTY_LINE } from '@/lib/expression/line';
import { outcomeText } from '@/lib/expression/faults';
import { isLine, lineEntries } from '@/lib/expression/schema';
import { memoizeLast } from '@/lib/memoize';
import { addLineDrifts } from '@/lib/migrations';
import { measureWords } from '@/lib/readout/conversions';
import { convertUnit } from '@/lib/units';
import { createLineEditor } from './lineEditor';
import { createRecord } from './record';

const unitsSchema = v.pipe(
  v.object({
    category: v.picklist(CATEGORIES),
    fromUnit: v.picklist(UNIT_IDS),
    toUnit: v.picklist(UNIT_IDS),
    ...lineEntries,
  }),
  v.check(
    (state) =>
      isLine(state) && [state.fromUnit, state.toUnit].every((id) => UNITS[id].category === state.category),
  ),
);

type UnitState = v.InferOutput<typeof unitsSchema>;

export const units = createRecord<UnitState>('units', {
  schema: unitsSchema,
  defaults: { category: 'length', ...FIRST_UNITS.length, ...EMPTY_LINE },
  migrations: [addLineDrifts],
  merge: (_stored, current) => current,
});

const measureIn = (id: UnitId, { input, fromUnit }: UnitState): Outcome<Figure> =>
  convertUnit(subtotalOf(input), fromUnit, id);

/** The value in the chosen unit, which the display and the readout share. */
export const resultOf = memoizeLast((state: UnitState) => measureIn(state.toUnit, state));

export const textInUnit = (id: UnitId, state: UnitState): string =>
  outcomeText(measureIn(id, state), figureText);

export function plainInUnit(id: UnitId, state: UnitState): string | undefined {
  const { value } = measureIn(id, state);
  return value && figurePlain(value);
}

export const unitsEditor = createLineEditor({
  record: units,
  result: (state) => (style) => measureWords(style, state.toUnit, resultOf(state)),
  plain: (state) => plainInUnit(state.toUnit, state),
});

export function chooseCategory(category: Category): void {
  unitsEditor.convert({ category, ...FIRST_UNITS[category] });
}

export function swapUnits(): void {
  const { fromUnit, toUnit } = units.getState();
  unitsEditor.convert({ fromUnit: toUnit, toUnit: fromUnit });
}
