import * as v from 'valibot';
import { DOUBLE_TAP_MS } from '@/constants/tokens';
import { outcomeOf } from '@/lib/expression/decimal';
import { insert, load } from '@/lib/expression/editor';
import { valuePlain, valueText } from '@/lib/expression/figure';
import { EMPTY_LINE, type Line } from '@/lib/expression/line';
import { outcomeText } from '@/lib/expression/faults';
import { isLine, lineEntries } from '@/lib/expression/schema';
import { toPiece } from '@/lib/expression/pieces';
import { resultOf, type HistoryEntry } from '@/lib/history';
import { memoizeLast } from '@/lib/memoize';
import { addLineDrifts, addPhase } from '@/lib/migrations';
import { readBack, totalPassage } from '@/lib/readout/readBack';
import { createLineEditor } from './lineEditor';
import { forgetDeletions, saveCalculation, undoDeletion } from './history';
import { readTotal } from './readout';
import { createLineRecord } from './lineRecord';
import { say } from './speech';
import { ERRAND_MS } from './visits';

export const calculator = createLineRecord<Line>('calculator', {
  schema: v.pipe(
    v.object(lineEntries),
    v.check((line) => isLine(line)),
  ),
  defaults: EMPTY_LINE,
  migrations: [addLineDrifts, addPhase],
});

/** The result line. A malformed expression has no preview. */
export const resultText = memoizeLast(({ input }: Line): string => {
  const outcome = outcomeOf(input);
  return outcome.fault === 'malformed' ? '' : outcomeText(outcome, valueText);
});

export const calculatorEditor = createLineEditor({
  record: calculator,
  result: ({ input }) => totalPassage(input).words,
  passages: ({ input }) => readBack(input),
  plain({ input }) {
    const { value } = outcomeOf(input);
    return value && valuePlain(value);
  },
  errandMs: ERRAND_MS,
  onEdit({ line, event }, isChange) {
    if (isChange) forgetDeletions();
    if (event.type === 'result' && !event.repeated) saveCalculation(line.input, event.value);
  },
  undoBeside: undoDeletion,
});

/** The last tap on an entry, and the line that it left. */
let lastReuse: { time: number; line: Line } | undefined;

/** Whether a tap on the history is the second half of one on an entry. The rows may have moved under it. */
export const isSecondTap = (): boolean =>
  lastReuse?.line === calculator.getState() && performance.now() - lastReuse.time < DOUBLE_TAP_MS;

export function reuseResult(entry: HistoryEntry): void {
  if (!isSecondTap())
    calculatorEditor.edit((line, notation) => insert(line, [toPiece(resultOf(entry))], notation));
  lastReuse = { time: performance.now(), line: calculator.getState() };
}

export function reuseExpression({ expression }: HistoryEntry): void {
  calculatorEditor.edit(() => load(expression));
}

export function readAloud(entry: HistoryEntry): void {
  // The entry is not on the display, so there is nothing to highlight.
  const passages = readBack(entry.expression, { value: resultOf(entry) }).map(({ words }) => ({ words }));
  say(passages, { owner: calculatorEditor, asked: true });
}

export const readResult = (inOtherMode: boolean): void =>
  readTotal(totalPassage(calculator.getState().input), inOtherMode);
