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

/** A damaged entry costs only itself. */
const historySchema = v.pipe(
  v.array(v.fallback(v.nullable(entrySchema), null)),
  v.transform((entries) =>
    mergeHistory(
      entries.filter((entry) => entry !== null),
      [],
    ),
  ),
);

export const history = createRecord<History>('history', historySchema, [], mergeHistory);

export function saveCalculation(expression: string, result: string): void {
  history.setState((entries) => withCalculation(entries, expression, result), true);
}

export function deleteCalculation(id: string): void {
  history.setState((entries) => entries.filter((entry) => entry.id !== id), true);
}
