import * as v from 'valibot';
import { showToast } from '@/device/toast';
import type { Amount } from '@/lib/expression/amount';
import { decimalSchema, expressionSchema } from '@/lib/expression/schema';
import { mergeHistory, withCalculation, withRestored, type History, type HistoryEntry } from '@/lib/history';
import { addHistoryDrifts } from '@/lib/migrations';
import { tell } from './readout';
import { createRecord } from './record';

const entrySchema = v.object({
  id: v.string(),
  expression: expressionSchema,
  result: decimalSchema,
  drift: v.optional(v.pipe(v.number(), v.minValue(-1e6), v.maxValue(1e6))),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});

export const history = createRecord<History>('history', {
  schema: v.pipe(
    v.array(entrySchema),
    v.transform((entries) => mergeHistory(entries, [])),
  ),
  defaults: [],
  migrations: [addHistoryDrifts],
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

export function saveCalculation(expression: string, result: Amount): void {
  history.set(withCalculation(history.getState(), expression, result));
}

export function deleteCalculation(entry: HistoryEntry): void {
  const before = history.getState();
  const older = before.slice(before.findIndex(({ id }) => id === entry.id));
  history.set(before.filter(({ id }) => id !== entry.id));
  tell(({ language }) => language.words.entryDeleted);
  showToast('Entry deleted', {
    isRead: true,
    onUndo() {
      history.set(withRestored(history.getState(), entry, older));
      tell(({ language }) => language.words.entryRestored);
    },
  });
}

export function clearHistory(): void {
  history.set([]);
  tell(({ language }) => language.words.historyCleared);
}
