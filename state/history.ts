import * as v from 'valibot';
import { Decimal, toResult } from '@/lib/expression/decimal';
import { DECIMAL } from '@/lib/expression/notation';
import { isExpression } from '@/lib/expression/schema';
import { VALUE_PATTERN } from '@/lib/expression/tokens';
import { mergeHistory, withCalculation, type History } from '@/lib/history';
import { createRecord } from './record';

const VALUE = new RegExp(`^${VALUE_PATTERN}$`);

const entrySchema = v.object({
  id: v.string(),
  expression: v.pipe(
    v.string(),
    v.nonEmpty(),
    v.check((expression) => isExpression(expression, DECIMAL)),
  ),
  result: v.pipe(
    v.string(),
    v.check((result) => VALUE.test(result) && !toResult(new Decimal(result)).fault),
  ),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});

export const history = createRecord<History>('history', {
  schema: v.pipe(
    v.array(entrySchema),
    v.transform((entries) => mergeHistory(entries, [])),
  ),
  defaults: [],
  // A damaged entry costs only itself.
  salvage: (data) =>
    Array.isArray(data)
      ? mergeHistory(
          data.filter((entry) => v.is(entrySchema, entry)),
          [],
        )
      : [],
  merge: (stored, current) => mergeHistory(current, stored),
});

export function saveCalculation(expression: string, result: string): void {
  history.set(withCalculation(history.getState(), expression, result));
}

export function deleteCalculation(id: string): void {
  history.set(history.getState().filter((entry) => entry.id !== id));
}
