import { HISTORY_SIZE } from '@/constants/limits';
import { Decimal, EXACT, storedDrift, withDrift, type Amount } from './expression/amount';
import { valuePlain } from './expression/figure';
import { tokensText } from './expression/labels';
import { isPiece, tokenize } from './expression/tokens';

export interface HistoryEntry {
  id: string;
  expression: string;
  result: string;
  /** The result's, if it was rounded. */
  drift?: number;
  createdAt: string;
}

/** Newest first. */
export type History = readonly HistoryEntry[];

export const expressionText = ({ expression }: HistoryEntry): string => tokensText(tokenize(expression));

export const resultOf = ({ result, drift = EXACT }: HistoryEntry): Amount =>
  withDrift(new Decimal(result), drift);

/** The expression with its total, written as a copied value is: `1200-85=1115`. */
export const sumPlain = (entry: HistoryEntry): string =>
  `${expressionText(entry).replaceAll(',', '').replaceAll('−', '-')}=${valuePlain(resultOf(entry))}`;

/** A number is the same whether it was typed or reused, and so is a `×`. */
const isSameSum = (one: HistoryEntry, other: HistoryEntry): boolean =>
  new Decimal(one.result).eq(other.result) && expressionText(one) === expressionText(other);

/** Puts a calculation on top, or moves it there. A result of its own, reused alone, is no calculation. */
export function withCalculation(history: History, expression: string, result: Amount): History {
  const [first, ...others] = tokenize(expression);
  if (isPiece(first) && others.length === 0 && history.some((entry) => result.value.eq(entry.result)))
    return history;

  const now = new Date();
  const entry: HistoryEntry = {
    id: `${now.getTime().toString(36)}-${Math.random().toString(36).slice(2, 10)}`,
    expression,
    result: result.value.toString(),
    drift: storedDrift(result),
    createdAt: now.toISOString(),
  };
  return mergeHistory(
    [entry],
    history.filter((older) => !isSameSum(older, entry)),
  );
}

/** The newer entries, then the older ones, each once and no more than history holds. */
export function mergeHistory(newer: History, older: History): History {
  const byId = new Map([...newer, ...older].map((entry) => [entry.id, entry]));
  return [...byId.values()].slice(0, HISTORY_SIZE);
}
