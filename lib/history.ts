import { HISTORY_SIZE } from '@/constants/limits';
import { tokenLabels } from './expression/labels';
import { DECIMAL } from './expression/notation';
import { tokenize } from './expression/tokens';

export interface HistoryEntry {
  id: string;
  expression: string;
  result: string;
  createdAt: string;
}

/** Newest first. */
export type History = readonly HistoryEntry[];

/** Adds a calculation on top, unless it repeats the newest one. */
export function withCalculation(history: History, expression: string, result: string): History {
  if (history[0]?.expression === expression) return history;
  const now = new Date();
  const id = `${now.getTime().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
  return mergeHistory([{ id, expression, result, createdAt: now.toISOString() }], history);
}

/** The newer entries, then the older ones, each once and no more than history holds. */
export function mergeHistory(newer: History, older: History): History {
  const byId = new Map([...newer, ...older].map((entry) => [entry.id, entry]));
  return [...byId.values()].slice(0, HISTORY_SIZE);
}

export const expressionText = ({ expression }: HistoryEntry): string =>
  tokenLabels(tokenize(expression), DECIMAL).join('');
