import * as v from 'valibot';
import type { Amount } from '@/lib/expression/amount';
import { decimalSchema, expressionSchema } from '@/lib/expression/schema';
import { mergeHistory, withCalculation, type History, type HistoryEntry } from '@/lib/history';
import { addHistoryDrifts, makeZerosExact } from '@/lib/migrations';
import { tell } from './readout';
import { createRecord } from './record';
import { showMessage } from './messages';
import { currentWords } from './words';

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
  migrations: [addHistoryDrifts, makeZerosExact],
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

/** The deletions that can still be undone, oldest first. Each holds only while history is as it left it. */
let deletions: { before: History; after: History }[] = [];

export const forgetDeletions = (): void => void (deletions = []);

/** Brings back the entry that has just been deleted. Tells whether there was one. */
export function undoDeletion(): boolean {
  const last = deletions.pop();
  if (last?.after !== history.getState()) return false;
  history.set(last.before);
  tell(({ language }) => language.words.entryRestored);
  return true;
}

export function deleteCalculation(entry: HistoryEntry): void {
  const before = history.getState();
  const after = before.filter(({ id }) => id !== entry.id);
  history.set(after);
  deletions.push({ before, after });
  tell(({ language }) => language.words.entryDeleted);
  showMessage(currentWords().history.deleted, { isRead: true, onUndo: undoDeletion });
}

export function clearHistory(): void {
  history.set([]);
  tell(({ language }) => language.words.historyCleared);
}
